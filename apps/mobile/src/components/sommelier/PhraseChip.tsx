import { useState, type ReactNode } from "react";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { Text } from "@/components/ui/Text";
import { useIsCompactWindow } from "@/hooks/use-is-compact-window";
import { findSelectedPhrase, togglePhrase } from "@/lib/sommelier/draft-phrases";
import type { PhraseCategory } from "@/lib/sommelier/prompts";

interface PhraseChipProps {
  category: PhraseCategory;
  draft: string;
  onChangeDraft(draft: string): void;
}

/** Opens a sheet of phrases, and writes the selected one into the draft. */
export function PhraseChip({ category, draft, onChangeDraft }: PhraseChipProps): ReactNode {
  const { label, icon, title, hint, options } = category;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isCompact = useIsCompactWindow();
  const selectedOption = findSelectedPhrase(draft, options);

  function selectOption(option: string): void {
    setIsSheetVisible(false);
    onChangeDraft(togglePhrase(draft, options, option));
  }

  return (
    <>
      <Chip
        label={label}
        icon={isCompact ? undefined : icon}
        selected={selectedOption !== undefined}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet visible={isSheetVisible} title={title} onClose={() => setIsSheetVisible(false)}>
        <Text variant="secondary">{hint}</Text>
        <ChipRow>
          {options.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={option}
              selected={option === selectedOption}
              onPress={() => selectOption(option)}
            />
          ))}
        </ChipRow>
      </BottomSheet>
    </>
  );
}
