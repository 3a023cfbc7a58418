import { listCharacters, type LabelCharacter } from "./label-text";
import { arrangeLines, type LabelLine } from "./layout";
import { findNamePhrases, type NamePhrase } from "./name-phrases";
import type { TextLine } from "./text-line";
import { tokenizeLabel, type LabelToken } from "./tokenize-label";

/** The text of a label at four levels, each in reading order. */
export interface ParsedLabel {
  lines: LabelLine[];
  characters: LabelCharacter[];
  tokens: LabelToken[];
  phrases: NamePhrase[];
}

export function parseLabel(textLines: readonly TextLine[]): ParsedLabel {
  const lines = arrangeLines(textLines);
  const characters = listCharacters(lines);
  const tokens = tokenizeLabel(characters);
  return { lines, characters, tokens, phrases: findNamePhrases(tokens) };
}

/** Tokenizes a stored field as a line that was read without error, to compare it with a label. */
export function parseTypedText(text: string): LabelToken[] {
  const characterConfidences = new Array<number>(text.length).fill(1);
  const line = {
    text,
    confidence: 1,
    characterConfidences,
    centerX: 0,
    centerY: 0,
    width: 1,
    height: 1,
    angle: 0,
  };
  return tokenizeLabel(listCharacters(arrangeLines([line])));
}
