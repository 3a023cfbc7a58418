import { suggestGrapes } from "@corkwell/sommelier/wine/suggestions";
import { useState, type ReactNode } from "react";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { FieldFrame, type FieldProps } from "@/components/ui/FieldFrame";
import { TextInput } from "@/components/ui/TextInput";
import { appendGrapes } from "@/lib/bottle-form/bottle-form-values";
import { SuggestionChips } from "./SuggestionChips";

interface GrapesFieldProps extends FieldProps {
  grapes: readonly string[];
  typedText: string;
  onChangeGrapes(grapes: string[]): void;
  onChangeText(text: string): void;
}

export function GrapesField({
  grapes,
  typedText,
  onChangeGrapes,
  onChangeText,
  ...fieldProps
}: GrapesFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);

  function addGrapes(text: string): void {
    onChangeGrapes(appendGrapes(grapes, text));
    onChangeText("");
  }

  return (
    <>
      <FieldFrame isFocused={isFocused} {...fieldProps}>
        <ChipRow className="flex-1 items-center py-1">
          {grapes.map((grape) => (
            <Chip
              key={grape}
              selected
              label={grape}
              accessibilityLabel={`Remove ${grape}`}
              trailingIcon="close"
              onPress={() => onChangeGrapes(grapes.filter((other) => other !== grape))}
            />
          ))}
          <TextInput
            accessibilityLabel={fieldProps.label}
            value={typedText}
            placeholder={grapes.length === 0 ? "Add a grape" : undefined}
            autoCapitalize="words"
            autoCorrect={false}
            submitBehavior="submit"
            onChangeText={(text) => (text.endsWith(",") ? addGrapes(text) : onChangeText(text))}
            onSubmitEditing={() => addGrapes(typedText)}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            className="min-w-20"
          />
        </ChipRow>
      </FieldFrame>
      <SuggestionChips query={typedText} suggestNames={suggestGrapes} onSelect={addGrapes} />
    </>
  );
}
