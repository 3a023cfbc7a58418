import { revalidateLogic } from "@tanstack/react-form";
import type { ReactNode } from "react";
import type { ZodString } from "zod";
import type { FormTextFieldProps } from "@/components/ui/FormControls";
import { useAppForm } from "@/hooks/use-app-form";
import { AuthScreen } from "./AuthScreen";

interface SingleFieldStepProps {
  title: string;
  description: string;
  fieldProps: FormTextFieldProps;
  schema: ZodString;
  submitLabel: string;
  submission: { isPending: boolean; error: unknown };
  onSubmit(text: string): void;
}

export function SingleFieldStep({
  title,
  description,
  fieldProps,
  schema,
  submitLabel,
  submission,
  onSubmit,
}: SingleFieldStepProps): ReactNode {
  const form = useAppForm({
    defaultValues: { text: "" },
    validationLogic: revalidateLogic(),
    onSubmit: ({ value }) => onSubmit(schema.parse(value.text)),
  });
  return (
    <form.AppForm>
      <AuthScreen
        title={title}
        description={description}
        error={submission.error}
        footer={
          <form.SubmitButton
            label={submitLabel}
            loading={submission.isPending}
            className="flex-1"
          />
        }
      >
        <form.AppField name="text" validators={{ onDynamic: schema }}>
          {(field) => (
            <field.TextField {...fieldProps} onSubmitEditing={() => form.handleSubmit()} />
          )}
        </form.AppField>
      </AuthScreen>
    </form.AppForm>
  );
}
