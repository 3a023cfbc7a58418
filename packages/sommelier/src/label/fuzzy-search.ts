import { groupItems } from "@corkwell/domain/collections";
import { overlapsSpan, type LabelCharacter, type Span } from "./label-text";
import { rankBy } from "./scoring";

export interface FuzzyPattern {
  /** The phrase as `compactText` returns it. */
  key: string;
  /** The distinctive part of `key`, by which candidates are found. Defaults to all of it. */
  anchor?: string;
  maxCost: number;
}

export interface FuzzyMatch<Pattern> extends Span {
  pattern: Pattern;
  /** Weighted edit distance; 0 is an exact match of whole words. */
  cost: number;
}

export type FuzzyIndex<Pattern> = Map<string, { pattern: Pattern; offset: number }[]>;

const SIMILAR_GLYPH_GROUPS = ["il1", "o0", "uv", "s5", "cg", "ce", "oq", "od", "it", "ij"];
const SIMILAR_GLYPH_PAIRS = new Set(
  SIMILAR_GLYPH_GROUPS.flatMap((group) =>
    [...group].flatMap((first) => [...group].map((second) => first + second)),
  ),
);
const SIMILAR_GLYPH_FACTOR = 0.4;
/** The curve of a bottle or the edge of the photo hides the ends of a line at least this wide. */
const MIN_CLIPPED_LINE_WIDTH = 0.5;
const CLIPPED_CHARACTER_COST = 0.55;
const MISSING_SPACE_COST = 0.55;
const MIN_SHARED_TRIGRAM_RATIO = 0.34;

/** Returns the edit cost up to which a phrase of `characterCount` characters is still distinct. */
export function getMaxCost(characterCount: number): number {
  return characterCount < 5 ? 0 : (characterCount - 3.5) * 0.23;
}

function listSubstrings(text: string, length: number): string[] {
  const count = Math.max(text.length - length + 1, 1);
  return Array.from({ length: count }, (_, index) => text.slice(index, index + length));
}

export function createFuzzyIndex<Pattern extends FuzzyPattern>(
  patterns: readonly Pattern[],
): FuzzyIndex<Pattern> {
  const postings = patterns.flatMap((pattern) => {
    const { key, anchor = key } = pattern;
    return listSubstrings(anchor, 3).map((trigram, index) => ({
      trigram,
      offset: key.lastIndexOf(anchor) + index,
      pattern,
    }));
  });
  return groupItems(postings, ({ trigram }) => trigram);
}

/** Overruling a character that OCR is sure of is expensive, so similar names stay distinct. */
function getOverrideCost({ confidence }: LabelCharacter): number {
  return 0.5 + 2 * confidence ** 20;
}

function getEdgeCost(nextCharacter: LabelCharacter | undefined): number {
  return nextCharacter?.boundary === "none" ? MISSING_SPACE_COST : 0;
}

/** Returns the cost of a character that is missing between `character` and `neighbour`. */
function getOmissionCost({ line }: LabelCharacter, neighbour: LabelCharacter | undefined): number {
  const mayBeClipped = neighbour?.line !== line && line.width >= MIN_CLIPPED_LINE_WIDTH;
  return CLIPPED_CHARACTER_COST + (mayBeClipped ? 0 : 0.8 * line.confidence ** 20);
}

/** Returns the cheapest alignment of `pattern` that begins at `start`, or null above `maxCost`. */
function alignPattern<Pattern extends FuzzyPattern>(
  pattern: Pattern,
  characters: readonly LabelCharacter[],
  start: number,
): FuzzyMatch<Pattern> | null {
  const { key, maxCost } = pattern;
  const firstCharacter = characters[start];
  if (!firstCharacter) return null;
  // costs[length] aligns the first `length` characters of `key` with the characters read so far.
  let costs = [getEdgeCost(firstCharacter)];
  for (let length = 0; length < key.length; length++) {
    costs.push((costs[length] ?? 0) + getOmissionCost(firstCharacter, characters[start - 1]));
  }

  // A match that starts inside a word stays on its line.
  const barriers = firstCharacter.boundary === "none" ? ["line", "block"] : ["block"];
  let best: FuzzyMatch<Pattern> | null = null;
  for (let index = start; Math.min(...costs) <= maxCost; index++) {
    const character = characters[index];
    if (!character || (index > start && barriers.includes(character.boundary))) break;
    const overrideCost = getOverrideCost(character);
    const omissionCost = getOmissionCost(character, characters[index + 1]);
    const nextCosts = [Infinity];
    for (let length = 0; length < key.length; length++) {
      const glyphFactor = SIMILAR_GLYPH_PAIRS.has(key[length] + character.value)
        ? SIMILAR_GLYPH_FACTOR
        : 1;
      nextCosts.push(
        Math.min(
          (costs[length] ?? 0) + (key[length] === character.value ? 0 : glyphFactor * overrideCost),
          (costs[length + 1] ?? 0) + overrideCost,
          (nextCosts[length] ?? 0) + omissionCost,
        ),
      );
    }
    costs = nextCosts;
    const cost = (costs[key.length] ?? 0) + getEdgeCost(characters[index + 1]);
    if (cost <= (best?.cost ?? maxCost)) best = { pattern, start, end: index + 1, cost };
  }
  return best;
}

/** Of overlapping matches, keeps the one that explains the most characters at the least cost. */
export function selectDisjointMatches<Pattern>(
  matches: FuzzyMatch<Pattern>[],
): FuzzyMatch<Pattern>[] {
  const selectedMatches: FuzzyMatch<Pattern>[] = [];
  for (const match of rankBy(matches, ({ start, end, cost }) => end - start - 2.5 * cost)) {
    if (!selectedMatches.some((other) => overlapsSpan(match, other))) selectedMatches.push(match);
  }
  return selectedMatches;
}

/** Returns the approximate occurrences of the indexed patterns. Different patterns may overlap. */
export function findFuzzyMatches<Pattern extends FuzzyPattern>(
  index: FuzzyIndex<Pattern>,
  characters: readonly LabelCharacter[],
): FuzzyMatch<Pattern>[] {
  const text = characters.map(({ value }) => value).join("");
  // A key of one or two characters is indexed as itself, so those lengths are looked up too.
  const hits = [1, 2, 3].flatMap((length) =>
    listSubstrings(text, length).flatMap((substring, position) =>
      (index.get(substring) ?? []).map(({ pattern, offset }) => ({
        pattern,
        start: position - offset,
      })),
    ),
  );

  return [...groupItems(hits, ({ pattern }) => pattern)].flatMap(([pattern, patternHits]) => {
    const minHitCount = MIN_SHARED_TRIGRAM_RATIO * ((pattern.anchor ?? pattern.key).length - 2);
    if (patternHits.length < minHitCount) return [];
    const maxShift = Math.floor(pattern.maxCost / CLIPPED_CHARACTER_COST);
    const starts = new Set<number>();
    for (const { start } of patternHits) {
      const nearbyHits = patternHits.filter((hit) => Math.abs(hit.start - start) <= maxShift);
      if (nearbyHits.length < minHitCount) continue;
      for (let shift = -maxShift; shift <= maxShift; shift++) starts.add(start + shift);
    }
    return selectDisjointMatches(
      [...starts].flatMap((start) => alignPattern(pattern, characters, start) ?? []),
    );
  });
}
