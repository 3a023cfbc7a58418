import { tokenizeText } from "@corkwell/domain/text";

/** A trie whose edges are normalized tokens. */
export interface PhraseIndex<Value> {
  children?: Map<string, PhraseIndex<Value>>;
  match?: { value: Value; phrase: string };
}

export interface Mention<Value> {
  value: Value;
  /** The name or alias that matched, in its proper spelling. */
  phrase: string;
  /** Token indexes; `end` is exclusive. */
  start: number;
  end: number;
}

const ABBREVIATIONS = new Map([
  ["st", "saint"],
  ["ste", "sainte"],
  ["sta", "santa"],
  ["mt", "mount"],
  ["mtn", "mountain"],
  ["ch", "chateau"],
  ["1er", "premier"],
]);

/** Spellings that `tokenizeText` does not unify: "Spaetlese", "Taylors", "Moët et Chandon". */
const SPELLING_VARIANTS: readonly (readonly [pattern: RegExp, replacement: string])[] = [
  [/[äöü]/gi, "$&e"],
  [/['’]/g, ""],
  [/&/g, " and "],
  [/&/g, " et "],
  [/ (et|and) /g, " "],
];

export function expandAbbreviation(token: string): string {
  return ABBREVIATIONS.get(token) ?? token;
}

function listSpellings(phrase: string): Set<string> {
  const variants = SPELLING_VARIANTS.map(([pattern, replacement]) =>
    phrase.replace(pattern, replacement),
  );
  return new Set([phrase, ...variants]);
}

function insertTokens<Value>(
  index: PhraseIndex<Value>,
  tokens: readonly string[],
): PhraseIndex<Value> {
  let node = index;
  for (const token of tokens.map(expandAbbreviation)) {
    node.children ??= new Map();
    const child = node.children.get(token) ?? {};
    node.children.set(token, child);
    node = child;
  }
  return node;
}

/** If several values share a phrase, the first one in `values` keeps it. */
export function createPhraseIndex<Value>(
  values: readonly Value[],
  getPhrases: (value: Value) => readonly string[],
): PhraseIndex<Value> {
  const index: PhraseIndex<Value> = {};
  for (const value of values) {
    for (const phrase of getPhrases(value)) {
      for (const spelling of listSpellings(phrase)) {
        insertTokens(index, tokenizeText(spelling)).match ??= { value, phrase };
      }
    }
  }
  return index;
}

/** Returns the longest phrase that begins at token index `start`. */
export function findMentionAt<Value>(
  index: PhraseIndex<Value>,
  tokens: readonly string[],
  start: number,
): Mention<Value> | null {
  let mention: Mention<Value> | null = null;
  let node: PhraseIndex<Value> | undefined = index;
  for (let position = start; node && position < tokens.length; position++) {
    node = node.children?.get(expandAbbreviation(tokens[position] ?? ""));
    if (node?.match) {
      mention = { value: node.match.value, phrase: node.match.phrase, start, end: position + 1 };
    }
  }
  return mention;
}

/** Returns the leftmost-longest, non-overlapping matches in `tokens`, in text order. */
export function findMentions<Value>(
  index: PhraseIndex<Value>,
  tokens: readonly string[],
): Mention<Value>[] {
  const mentions: Mention<Value>[] = [];
  let start = 0;
  while (start < tokens.length) {
    const mention = findMentionAt(index, tokens, start);
    if (mention) mentions.push(mention);
    start = mention?.end ?? start + 1;
  }
  return mentions;
}

/** Returns the value whose phrase is all of `tokens`. */
export function findExactMatch<Value>(
  index: PhraseIndex<Value>,
  tokens: readonly string[],
): Value | null {
  const mention = findMentionAt(index, tokens, 0);
  return mention?.end === tokens.length ? mention.value : null;
}
