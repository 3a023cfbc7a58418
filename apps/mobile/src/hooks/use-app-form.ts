import { createFormHook } from "@tanstack/react-form";
import {
  fieldContext,
  formContext,
  FormSubmitButton,
  FormTextField,
} from "@/components/ui/FormControls";

/** TanStack's `useForm`, with `field.TextField` and `form.SubmitButton` bound to the form state. */
export const { useAppForm, withForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { TextField: FormTextField },
  formComponents: { SubmitButton: FormSubmitButton },
});
