const PHRASE_SEPARATOR = ", ";

function splitPhrases(draft: string): string[] {
  return draft.trim().split(PHRASE_SEPARATOR).filter(Boolean);
}

function isSamePhrase(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/** Returns the one of `options` that is a comma-separated part of `draft`. */
export function findSelectedPhrase(draft: string, options: readonly string[]): string | undefined {
  const phrases = splitPhrases(draft);
  return options.find((option) => phrases.some((phrase) => isSamePhrase(phrase, option)));
}

/** Appends `option` to `draft` in place of any other of `options`, or removes it if present. */
export function togglePhrase(draft: string, options: readonly string[], option: string): string {
  const selectedOption = findSelectedPhrase(draft, options) ?? "";
  const phrases = splitPhrases(draft).filter((phrase) => !isSamePhrase(phrase, selectedOption));
  if (option !== selectedOption) {
    phrases.push(phrases.length === 0 ? option : option.charAt(0).toLowerCase() + option.slice(1));
  }
  return phrases.join(PHRASE_SEPARATOR);
}
