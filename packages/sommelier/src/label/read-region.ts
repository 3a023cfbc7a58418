import { distance } from "fastest-levenshtein";
import { REGIONS } from "../knowledge/regions/index";
import type { Region } from "../knowledge/types";
import { getRegionPath, isWithinRegion } from "../wine/lookup";
import { compactText } from "./label-text";
import { areNeighbours } from "./layout";
import { CONFIDENCE, rankBy, sumBy, weighFeatures, type Reading } from "./scoring";
import { hasKind, type LabelToken } from "./tokenize-label";

const WEIGHTS = {
  baseline: 1,
  prominence: 1.5,
  nameLength: 0.06,
  /** The share of its line that is vocabulary. A place among unknown words is part of a name. */
  vocabularyShare: 1.5,
  isBesideAppellation: 1.5,
  isCorroborated: 1,
  isInCountry: 1,
  isOutsideCountry: -3.5,
  isInAddress: -1.6,
  isAmbiguousName: -2.6,
  isPeripheral: -2,
  editCost: -1,
};
const MIN_SCORE = 1.5;
const MIN_CLEAR_SCORE = 3;
const MAX_MISREAD_CONFIDENCE = 0.98;

/** Their labels state an appellation, and name other places only as a vineyard or an address. */
export const APPELLATION_COUNTRIES = ["FR", "IT", "ES", "PT", "DE", "AT"];

interface RegionCandidate {
  region: Region;
  token: LabelToken;
  score: number;
  isInAddress: boolean;
}

export interface RegionReading extends Reading<Region> {
  token: LabelToken;
  /** A vineyard or village within the region, which belongs in the wine's name. */
  siteToken: LabelToken | null;
}

export function areRegionsRelated(first: Region, second: Region): boolean {
  return isWithinRegion(first, second.name) || isWithinRegion(second, first.name);
}

function countCharacters(tokens: readonly LabelToken[]): number {
  return sumBy(tokens, ({ start, end }) => end - start);
}

function listRegionCandidates(
  tokens: readonly LabelToken[],
  country: string | null,
): RegionCandidate[] {
  return tokens.flatMap((token, index) => {
    const { region, line } = token;
    if (!region) return [];
    const lineTokens = tokens.filter((other) => other.line === line);
    const isInAddress =
      /\b\d{5}\b/.test(line.text) ||
      lineTokens.some((other) => hasKind(other, "bottling", "company")) ||
      (APPELLATION_COUNTRIES.includes(region.country) &&
        line.prominence < 0.55 &&
        !lineTokens.some(({ kind }) => kind === "appellation") &&
        lineTokens.some((other) => hasKind(other, "country", "word")));
    const score = weighFeatures(WEIGHTS, {
      baseline: 1,
      prominence: line.prominence,
      nameLength: Math.min(countCharacters([token]), 12),
      vocabularyShare:
        countCharacters(lineTokens.filter(({ kind }) => kind !== "word")) /
        countCharacters(lineTokens),
      isBesideAppellation: [tokens[index - 1], tokens[index + 1]].some(
        (other) => other?.kind === "appellation" && areNeighbours(other.line, line),
      ),
      isCorroborated: tokens.some(
        (other) => other !== token && other.region && areRegionsRelated(region, other.region),
      ),
      isInCountry: region.country === country,
      isOutsideCountry: country !== null && region.country !== country,
      isInAddress,
      isAmbiguousName: region.isAmbiguousName && token.text === region.name,
      isPeripheral: line.isPeripheral,
      editCost: token.cost,
    });
    return score >= MIN_SCORE ? [{ region, token, score, isInAddress }] : [];
  });
}

/** Finds a region one edit away from a poorly read word, if the country or a grape supports it. */
function recoverRegion(
  tokens: readonly LabelToken[],
  country: string | null,
): RegionReading | null {
  const grapeNames = tokens.flatMap(({ grape }) => grape?.name ?? []);
  const plausibleRegions = REGIONS.filter((region) =>
    country
      ? region.country === country
      : Object.values(region.wines).some(({ grapes }) => grapeNames.includes(grapes[0] ?? "")),
  );
  for (const token of tokens) {
    if (
      token.kind !== "word" ||
      token.text.length < 4 ||
      token.line.confidence > MAX_MISREAD_CONFIDENCE
    )
      continue;
    const key = compactText(token.text);
    const region = plausibleRegions.find(({ name }) => distance(key, compactText(name)) <= 1);
    if (region)
      return {
        value: region,
        token: { ...token, text: region.name },
        siteToken: null,
        confidence: CONFIDENCE.doubtful,
      };
  }
  return null;
}

/** True if `candidate` is a vineyard or village of a printed appellation, as Cannubi is of Barolo. */
function isSite({ region, token }: RegionCandidate, candidates: RegionCandidate[]): boolean {
  return candidates.some((ancestor) => {
    if (ancestor.region === region || !isWithinRegion(region, ancestor.region.name)) return false;
    const isMinor =
      region.description === null && token.line.prominence <= ancestor.token.line.prominence;
    return region.country === "DE" || (APPELLATION_COUNTRIES.includes(region.country) && isMinor);
  });
}

/** Returns the most specific printed region on the path of the best-supported one. */
export function readRegion(
  tokens: readonly LabelToken[],
  country: string | null,
): RegionReading | null {
  const candidates = rankBy(listRegionCandidates(tokens, country), ({ score }) => score);
  const [best] = candidates;
  if (!best) return recoverRegion(tokens, country);

  const pathCandidates = rankBy(
    candidates.filter(
      (candidate) =>
        candidate === best ||
        (candidate.score >= MIN_CLEAR_SCORE &&
          !candidate.isInAddress &&
          areRegionsRelated(candidate.region, best.region)),
    ),
    ({ region }) => getRegionPath(region).length,
  );
  const { region, token } =
    pathCandidates.find((candidate) => !isSite(candidate, pathCandidates)) ?? best;
  const [deepest = best] = pathCandidates;
  const hasRival = candidates.some(
    (other) => other.score > best.score - 1 && !areRegionsRelated(other.region, region),
  );
  return {
    value: region,
    token,
    siteToken: deepest.region === region ? null : deepest.token,
    confidence:
      best.score >= MIN_CLEAR_SCORE && !hasRival ? CONFIDENCE.certain : CONFIDENCE.doubtful,
  };
}
