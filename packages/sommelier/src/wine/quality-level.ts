import { createLazyGetter } from "@corkwell/domain/memoize";
import { TOP_PRODUCER_NAMES } from "../knowledge/named-wines";
import { QUALITY_LEVELS, type QualityLevel, type Region, type WineTerm } from "../knowledge/types";
import type { WineEvidence } from "./collect-evidence";
import { findProducer, findRegion, isWithinRegion } from "./lookup";

const DESCENDING_QUALITY_LEVELS = [...QUALITY_LEVELS].reverse();

const getTopProducers = createLazyGetter(() => new Set(TOP_PRODUCER_NAMES.map(findProducer)));

function isRankedTerm({ unrankedIn }: WineTerm, { country, region }: WineEvidence): boolean {
  return !unrankedIn?.some(
    (origin) => origin === country || (region && isWithinRegion(region, origin)),
  );
}

function isMainWineOfTopProducer({ producer }: WineEvidence, region: Region | null): boolean {
  if (!producer?.region || !getTopProducers().has(producer)) return false;
  return findRegion(producer.region) === region;
}

/** Returns the highest level that a term, `region` or the producer implies. */
export function inferQualityLevel(evidence: WineEvidence, region: Region | null): QualityLevel {
  if (evidence.namedWine) return evidence.namedWine.qualityLevel;
  if (isMainWineOfTopProducer(evidence, region)) return "top";
  const qualityLevel = DESCENDING_QUALITY_LEVELS.find(
    (level) =>
      level === region?.qualityLevel ||
      evidence.terms.some((term) => term.qualityLevel === level && isRankedTerm(term, evidence)),
  );
  return qualityLevel ?? "standard";
}
