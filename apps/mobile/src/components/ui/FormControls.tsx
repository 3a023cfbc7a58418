import { createFormHookContexts, useStore } from "@tanstack/react-form";
import type { ReactNode } from "react";
import { Button, type ButtonProps } from "./Button";
import { TextField, type TextFieldProps } from "./TextField";

export const { fieldContext, formContext, useFieldContext, useFormContext } =
  createFormHookContexts();

export interface FormTextFieldProps extends Omit<TextFieldProps, "value"> {
  /** Replaces the validator's message, for a shared schema whose messages are technical. */
  invalidMessage?: string;
}

export function FormTextField({
  invalidMessage,
  error,
  onChangeText,
  onBlur,
  ...textFieldProps
}: FormTextFieldProps): ReactNode {
  const field = useFieldContext<string>();
  const value = useStore(field.store, (state) => state.value);
  const validationMessage = useStore(field.store, (state): string | undefined => {
    const [issue] = state.meta.errors;
    return typeof issue === "string" ? issue : issue?.message;
  });
  return (
    <TextField
      value={value}
      error={validationMessage ? (invalidMessage ?? validationMessage) : error}
      onChangeText={(text) => {
        field.handleChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        field.handleBlur();
        onBlur?.(event);
      }}
      {...textFieldProps}
    />
  );
}

export function FormSubmitButton({
  loading,
  ...buttonProps
}: Omit<ButtonProps, "onPress">): ReactNode {
  const form = useFormContext();
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  return (
    <Button
      loading={loading || isSubmitting}
      onPress={() => form.handleSubmit()}
      {...buttonProps}
    />
  );
}
