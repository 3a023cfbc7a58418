/** Letters that Unicode normalization does not decompose into a base letter and a mark. */
const LETTER_TRANSLITERATIONS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
};

/** Returns the comparison form of `text`: lower case, no accents, punctuation as single spaces. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[ßæœøłđı]/g, (letter) => LETTER_TRANSLITERATIONS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim();
}

/** Returns the words of `normalizeText(text)`. */
export function tokenizeText(text: string): string[] {
  const normalizedText = normalizeText(text);
  return normalizedText === "" ? [] : normalizedText.split(" ");
}
