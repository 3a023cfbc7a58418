import { useState, type ReactNode } from "react";
import { mergeClassNames } from "@/lib/class-names";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { IconButton } from "./IconButton";
import { TextInput, type TextInputProps } from "./TextInput";

export interface TextFieldProps extends FieldProps, TextInputProps {
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  needsReview,
  className,
  trailing,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FieldFrame {...{ label, error, hint, needsReview, isFocused, className }}>
      <TextInput
        accessibilityLabel={label}
        accessibilityHint={error ?? (needsReview ? "Please check" : hint)}
        secureTextEntry={secureTextEntry && !isRevealed}
        textAlignVertical={inputProps.multiline ? "top" : "center"}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={mergeClassNames("self-stretch", inputProps.multiline && "min-h-24 py-4")}
        {...inputProps}
      />
      {secureTextEntry && (
        <IconButton
          icon={isRevealed ? "eye-off-outline" : "eye-outline"}
          label={isRevealed ? "Hide characters" : "Show characters"}
          color="muted"
          onPress={() => setIsRevealed(!isRevealed)}
          className="-mr-3"
        />
      )}
      {trailing}
    </FieldFrame>
  );
}
