import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { TextInput } from "@/components/ui/TextInput";

interface MessageInputProps {
  value: string;
  placeholder: string;
  onChangeText(text: string): void;
}

/** An invisible copy of `value` sets the height, so the field also resizes when code sets the text. */
export function MessageInput(inputProps: MessageInputProps): ReactNode {
  return (
    <View className="max-h-36 flex-1 overflow-hidden rounded-3xl bg-surface-variant">
      <Text aria-hidden className="px-4 py-[13px] opacity-0">{`${inputProps.value} `}</Text>
      <TextInput
        multiline
        accessibilityLabel="Message"
        textAlignVertical="top"
        className="absolute inset-0 px-4 py-[13px] leading-[22px]"
        {...inputProps}
      />
    </View>
  );
}
