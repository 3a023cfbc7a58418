import type { WineDescription } from "@corkwell/domain/wine";
import { LABEL_COLORS, type LabelColors } from "@/theme/tokens";

const TARGET_LINE_LENGTH = 9;
const MAX_WORD_LENGTH = 16;
const MAX_LINE_COUNT = 4;

function getLabelText(wine: WineDescription): string {
  return (wine.producer || wine.name).trim().toUpperCase();
}

/** Wraps the producer, or the name of a wine without one, into short upper-case lines. */
export function getLabelLines(wine: WineDescription): string[] {
  const lines: string[] = [];
  for (const word of getLabelText(wine).split(/[\s-]+/)) {
    const lastLine = lines.at(-1);
    if (lastLine && lastLine.length + word.length < TARGET_LINE_LENGTH - 1) {
      lines[lines.length - 1] = `${lastLine} ${word}`;
    } else {
      lines.push(word.slice(0, MAX_WORD_LENGTH));
    }
  }
  return lines.slice(0, MAX_LINE_COUNT);
}

/** Wines of the same colour and producer always get the same colors. */
export function getLabelColors(wine: WineDescription): LabelColors {
  const candidates = LABEL_COLORS[wine.colour ?? "red"];
  const checksum = Array.from(getLabelText(wine)).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return candidates[checksum % candidates.length] ?? candidates[0];
}
