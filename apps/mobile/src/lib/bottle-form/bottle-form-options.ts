import { formOptions, revalidateLogic } from "@tanstack/react-form";
import { createFormValues, parseFormValues, type BottleFormValues } from "./bottle-form-values";

/** Shared by the form and its sections. `defaultValues` only gives the sections their types. */
export const BOTTLE_FORM_OPTIONS = formOptions({
  defaultValues: createFormValues({}, ""),
  onSubmitMeta: { scansNext: false },
  validationLogic: revalidateLogic(),
  validators: {
    onDynamic({ value }: { value: BottleFormValues }) {
      const { errors } = parseFormValues(value);
      return errors ? { fields: errors } : undefined;
    },
  },
});
