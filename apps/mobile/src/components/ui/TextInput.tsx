import { useEffect, useState, type ReactNode, type Ref } from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";
import { mergeClassNames } from "@/lib/class-names";
import { useColors } from "@/theme/ThemeScope";

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A themed text input without an outline. */
export function TextInput({
  value,
  onChangeText,
  className,
  ...inputProps
}: TextInputProps): ReactNode {
  const colors = useColors();

  // Inside a portal `value` arrives one commit after the keystroke. Showing the typed text for
  // that commit prevents React Native from reverting it, which would move the cursor.
  const [typedText, setTypedText] = useState<string | null>(null);
  useEffect(() => setTypedText(null), [typedText]);

  return (
    <NativeTextInput
      value={value === undefined ? undefined : (typedText ?? value)}
      onChangeText={(text) => {
        setTypedText(text);
        onChangeText?.(text);
      }}
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={2}
      className={mergeClassNames(
        "relative min-w-0 flex-1 px-0 py-3 font-sans text-[15px] text-foreground outline-none",
        className,
      )}
      {...inputProps}
    />
  );
}
