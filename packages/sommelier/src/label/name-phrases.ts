import { compactText, type Span } from "./label-text";
import { areNeighbours, isSameRow, type LabelLine } from "./layout";
import { findMaxBy } from "./scoring";
import { hasKind, type LabelToken } from "./tokenize-label";

/** Consecutive tokens that form a proper name, possibly over several lines. */
export interface NamePhrase extends Span {
  tokens: LabelToken[];
  /** The tokens that identify the name: all but titles and particles. */
  coreTokens: LabelToken[];
  /** The tallest line of `coreTokens`. */
  line: LabelLine;
}

const CLAUSE_SEPARATOR = /[,:/(·]| -|- /;
const PREPOSITION = /^(d|de|dei|degli|del|dell[ae]?|des|di|d[ao]s?|du|v[ao]n|et|y)$/;
/** Introduces an address in small print, as in "Domaine Roux à Meursault". */
export const LOCATIVE = /^([aà]|en|em|in)$/i;
const MIN_HEADLINE_PROMINENCE = 0.9;
const MAX_SMALL_PRINT_PROMINENCE = 0.5;
const MAX_STACKED_HEIGHT_RATIO = 1.25;

function isCoreToken(token: LabelToken): boolean {
  return !hasKind(token, "prefix", "suffix", "particle");
}

function isJoined(first: LabelToken | undefined, second: LabelToken | undefined): boolean {
  const separators = first?.kind === "term" ? [""] : ["", "-"];
  return first?.line === second?.line && separators.includes(second?.separator ?? " ");
}

/** True for "Vega Sicilia" and "Kumeu River", but not for an appellation followed by its cuvée. */
function isPlaceInHeadline(token: LabelToken, tokens: readonly LabelToken[]): boolean {
  if (!hasKind(token, "region", "country") || token.line.prominence < MIN_HEADLINE_PROMINENCE)
    return false;
  const otherTokens = tokens.filter((other) => other.line === token.line && other !== token);
  const isLeadingAppellation =
    token.offset === 0 && ["FR", "IT"].includes(token.region?.country ?? "");
  return (
    [1, 2].includes(otherTokens.length) &&
    otherTokens.every(({ kind, text }) => kind === "word" && text.length > 3) &&
    !isLeadingAppellation
  );
}

/** Vocabulary is part of a name in "Château Margaux", "Barossa Valley Estate" and "Red Knot". */
function isNameToken(
  tokens: readonly LabelToken[],
  index: number,
  openPhrase: LabelToken[],
): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (hasKind(token, "word", "particle", "prefix", "suffix", "cuvee")) return true;
  if (hasKind(token, "number"))
    return (
      previous?.kind === "cuvee" && previous.line === token?.line && /^\d{1,3}$/.test(token.text)
    );
  if (token && isPlaceInHeadline(token, tokens)) return true;
  if (!token || !hasKind(token, "term", "region", "grape", "description", "otherProduct"))
    return false;

  const isLineStart = previous?.line !== token.line;
  const hasTitle = openPhrase[0]?.kind === "prefix";
  const precedesWord = next?.kind === "word" && next.line === token.line;
  if (hasKind(token, "grape", "description")) {
    return (
      (precedesWord && isJoined(token, next)) ||
      (hasTitle && !isLineStart && token.kind === "description" && previous?.kind === "particle")
    );
  }
  return (
    (hasTitle && (!isLineStart || !openPhrase.some(isCoreToken))) ||
    (previous?.kind === "particle" && !isLineStart && openPhrase.some(isCoreToken)) ||
    (next?.kind === "suffix" && next.line === token.line) ||
    (previous?.kind === "word" && isJoined(previous, token)) ||
    (precedesWord &&
      (isJoined(token, next) || ["red", "white", "rose"].includes(token.term?.colour ?? "")))
  );
}

function continuesOnNextLine(openPhrase: LabelToken[], lineTokens: LabelToken[]): boolean {
  const last = openPhrase.at(-1);
  const [first] = lineTokens;
  if (!last || !first || last.line.isPeripheral !== first.line.isPeripheral) return false;
  if (!areNeighbours(last.line, first.line) || first.kind === "prefix") return false;
  const heightRatio =
    Math.max(last.line.height, first.line.height) / Math.min(last.line.height, first.line.height);
  const coreCount = openPhrase.filter(isCoreToken).length;

  if (coreCount === 0 || PREPOSITION.test(compactText(last.text))) return last.kind !== "suffix";
  if (!lineTokens.some(isCoreToken)) return true;
  if (
    last.kind === "suffix" ||
    !lineTokens.every((token) => hasKind(token, "word", "particle", "suffix"))
  )
    return false;
  if (PREPOSITION.test(compactText(first.text)) || first.separator.includes("&"))
    return heightRatio < 2;
  if (isSameRow(last.line, first.line)) return heightRatio < 1.5;
  return (
    coreCount === 1 &&
    lineTokens.filter(isCoreToken).length === 1 &&
    heightRatio <= MAX_STACKED_HEIGHT_RATIO
  );
}

function continuesPhrase(
  tokens: readonly LabelToken[],
  token: LabelToken,
  openPhrase: LabelToken[],
): boolean {
  const last = openPhrase.at(-1);
  if (last?.line !== token.line) {
    return continuesOnNextLine(
      openPhrase,
      tokens.filter(({ line }) => line === token.line),
    );
  }
  if (CLAUSE_SEPARATOR.test(token.separator) && token.line.prominence < MAX_SMALL_PRINT_PROMINENCE)
    return false;
  if (token.kind === "prefix") {
    // A title that ends a line is a surname, as in "Paul Mas".
    const endsLine = tokens.findLast(({ line }) => line === token.line) === token;
    return (
      !openPhrase.some(isCoreToken) ||
      (endsLine && token.line.prominence >= MAX_SMALL_PRINT_PROMINENCE)
    );
  }
  if (LOCATIVE.test(token.text) && token.line.prominence < MAX_SMALL_PRINT_PROMINENCE) return false;
  return last.kind !== "suffix" || token.kind === "suffix";
}

function createPhrase(runTokens: LabelToken[]): NamePhrase | null {
  const tokens = runTokens.slice(
    runTokens.findIndex((token) => !PREPOSITION.test(token.text)),
    runTokens.findLastIndex((token) => token.kind !== "particle") + 1,
  );
  const coreTokens = tokens.filter(isCoreToken);
  const [first, last] = [tokens[0], tokens.at(-1)];
  const line = findMaxBy(coreTokens, (token) => token.line.height)?.line;
  return first && last && line
    ? { tokens, coreTokens, line, start: first.start, end: last.end }
    : null;
}

export function findNamePhrases(tokens: readonly LabelToken[]): NamePhrase[] {
  const runs: LabelToken[][] = [[]];
  tokens.forEach((token, index) => {
    const openPhrase = runs.at(-1) ?? [];
    if (!isNameToken(tokens, index, openPhrase)) runs.push([]);
    else if (continuesPhrase(tokens, token, openPhrase)) openPhrase.push(token);
    else runs.push([token]);
  });
  return runs.flatMap((run) => createPhrase(run) ?? []);
}
