import { normalizeJoinCode } from "@corkwell/domain/join-codes";
import { TASTING_CODE_LENGTH } from "@corkwell/domain/tastings/limits";
import { parseTastingCode } from "@corkwell/domain/tastings/tasting-code";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { TextInput } from "@/components/ui/TextInput";
import { mergeClassNames } from "@/lib/class-names";

interface CodeInputProps {
  value: string;
  hasError: boolean;
  onChange(code: string): void;
  onSubmit(): void;
}

/** One box per character, under a transparent input that also accepts a pasted link. */
export function CodeInput({ value, hasError, onChange, onSubmit }: CodeInputProps): ReactNode {
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: TASTING_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={mergeClassNames(
              "h-16 flex-1 items-center justify-center rounded-xl border border-outline bg-surface",
              index === value.length && "border-2 border-primary",
              hasError && "border-error",
            )}
          >
            <Text variant="title">{value.charAt(index)}</Text>
          </View>
        ))}
      </View>
      <TextInput
        accessibilityLabel="Tasting code"
        value={value}
        onChangeText={(text) =>
          onChange(parseTastingCode(text) ?? normalizeJoinCode(text).slice(0, TASTING_CODE_LENGTH))
        }
        onSubmitEditing={onSubmit}
        autoFocus={value === ""}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        caretHidden
        returnKeyType="join"
        // iOS ignores touches on a view whose opacity is below 0.01.
        className="absolute inset-0 opacity-[0.011]"
      />
    </View>
  );
}
