import { useState, type ReactNode } from "react";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { IconButton } from "./IconButton";
import { TextInput } from "./TextInput";

interface StepperProps extends FieldProps {
  value: number;
  onChange(value: number): void;
  min?: number;
  max?: number;
}

/** An integer field with decrement and increment buttons. The number can also be typed. */
export function Stepper({
  value,
  onChange,
  min = 0,
  max = 999,
  ...fieldProps
}: StepperProps): ReactNode {
  const [isCleared, setIsCleared] = useState(false);
  const fieldName = fieldProps.label.toLowerCase();

  function changeValue(newValue: number): void {
    setIsCleared(false);
    onChange(Math.min(max, Math.max(min, newValue)));
  }

  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, "");
    if (digits) changeValue(Number(digits));
    else setIsCleared(true);
  }

  return (
    <FieldFrame {...fieldProps}>
      <IconButton
        icon="minus-circle-outline"
        label={`Decrease ${fieldName}`}
        color="primary"
        disabled={value <= min}
        onPress={() => changeValue(value - 1)}
        className="-ml-3"
      />
      <TextInput
        accessibilityLabel={fieldProps.label}
        inputMode="numeric"
        selectTextOnFocus
        value={isCleared ? "" : String(value)}
        placeholder={String(value)}
        onChangeText={handleChangeText}
        onBlur={() => setIsCleared(false)}
        className="self-stretch font-semibold"
        style={{ textAlign: "center" }}
      />
      <IconButton
        icon="plus-circle-outline"
        label={`Increase ${fieldName}`}
        color="primary"
        disabled={value >= max}
        onPress={() => changeValue(value + 1)}
        className="-mr-3"
      />
    </FieldFrame>
  );
}
