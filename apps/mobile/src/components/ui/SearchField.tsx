import type { ReactNode } from "react";
import { View } from "react-native";
import { mergeClassNames } from "@/lib/class-names";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { TextInput, type TextInputProps } from "./TextInput";

interface SearchFieldProps extends TextInputProps {
  value: string;
  onChangeText(text: string): void;
  /** Also the name that screen readers announce. */
  placeholder: string;
  trailing?: ReactNode;
}

export function SearchField({ trailing, className, ...inputProps }: SearchFieldProps): ReactNode {
  return (
    <View
      className={mergeClassNames(
        "min-h-12 flex-row items-center rounded-full bg-surface-variant pl-4 pr-1",
        className,
      )}
    >
      <Icon name="magnify" size={22} color="muted" />
      <TextInput
        role="searchbox"
        accessibilityLabel={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        className="ml-2 self-stretch"
        {...inputProps}
      />
      {inputProps.value !== "" && (
        <IconButton
          icon="close"
          label="Clear search"
          color="muted"
          onPress={() => inputProps.onChangeText("")}
        />
      )}
      {trailing}
    </View>
  );
}
