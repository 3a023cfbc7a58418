import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface SelectFieldProps extends FieldProps {
  /** The text of the current choice. */
  value: string | null | undefined;
  placeholder?: string;
  onPress(): void;
}

/** A field that opens a picker. */
export function SelectField({
  value,
  placeholder = "Choose",
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  const text = value || placeholder;
  return (
    <FieldFrame {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}, ${text}`}
        onPress={() => onPress()}
        className="-mr-1 flex-1 flex-row items-center self-stretch active:opacity-60"
      >
        <Text numberOfLines={1} className={value ? "flex-1" : "flex-1 text-muted"}>
          {text}
        </Text>
        <Icon name="menu-down" />
      </Pressable>
    </FieldFrame>
  );
}
