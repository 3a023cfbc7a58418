import type { ReactNode } from "react";
import { Chip, ChipRow } from "@/components/ui/Chip";

const MIN_QUERY_LENGTH = 2;

interface SuggestionChipsProps {
  query: string;
  suggestNames(query: string): readonly string[];
  onSelect(name: string): void;
}

export function SuggestionChips({
  query,
  suggestNames,
  onSelect,
}: SuggestionChipsProps): ReactNode {
  const names = query.trim().length < MIN_QUERY_LENGTH ? [] : suggestNames(query);
  if (names.length === 0) return null;
  return (
    <ChipRow scroll className="-my-2">
      {[...new Set(names)].map((name) => (
        <Chip
          key={name}
          label={name}
          accessibilityLabel={`Use ${name}`}
          icon="arrow-top-left"
          onPress={() => onSelect(name)}
        />
      ))}
    </ChipRow>
  );
}
