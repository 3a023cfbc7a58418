import { useState, type ReactNode } from "react";
import type { FieldProps } from "@/components/ui/FieldFrame";
import { PickerSheet, type PickerOption } from "@/components/ui/PickerSheet";
import { SelectField } from "@/components/ui/SelectField";

interface OptionFieldProps<Value> extends FieldProps {
  options: readonly PickerOption<Value>[];
  value: Value;
  /** Describes `value`, which after an import may not be among `options`. */
  valueText: string;
  onChange(value: NoInfer<Value>): void;
}

export function OptionField<Value extends string | number>({
  options,
  value,
  valueText,
  onChange,
  ...fieldProps
}: OptionFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField value={valueText} onPress={() => setIsOpen(true)} {...fieldProps} />
      <PickerSheet
        visible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
