import type { WineColour } from "@corkwell/domain/wine";
import type { LabelDraft, LabelScan } from "@corkwell/schemas/scan";
import { compactText } from "@corkwell/sommelier/label/label-text";
import { findGrape } from "@corkwell/sommelier/wine/lookup";
import { distance } from "fastest-levenshtein";
import { createHash } from "node:crypto";

/** A line of labels.jsonl. `producer` and `region` list the accepted answers; null is not scored. */
export interface LabelRow {
  file: string;
  kind: "phone" | "clean" | "negative";
  wineId: string | null;
  producer: string[] | null;
  name: string | null;
  vintage: number | "NV" | null;
  region: string[] | null;
  country: string | null;
  colour: WineColour | null;
  grapes: string[];
}

export interface ScannedPhoto {
  row: LabelRow;
  labelImageKey: string;
  /** Null for a 422. */
  scan: LabelScan | null;
}

/** One scored observation. A figure is the share of a measure's outcomes that are true. */
export interface Outcome {
  row: LabelRow;
  measure: string;
  isTrue: boolean;
}

const MIN_SIMILARITY = 0.85;

/** About a third of the wines. Their photos and errors are not inspected during development. */
export function isHeldOut({ wineId, file }: LabelRow): boolean {
  return (
    createHash("sha256")
      .update(wineId ?? file)
      .digest()
      .readUInt8() %
      3 ===
    0
  );
}

export function getExpectedVintage({ vintage }: LabelRow): number | null {
  return vintage === "NV" ? null : vintage;
}

function isAccepted(text: string | null | undefined, acceptedTexts: string[]): boolean {
  const key = compactText(text ?? "");
  return acceptedTexts
    .map(compactText)
    .some(
      (accepted) =>
        1 - distance(key, accepted) / Math.max(key.length, accepted.length) >= MIN_SIMILARITY,
    );
}

function getGrapeKey(grapes: string[]): string {
  return grapes
    .map((grape) => findGrape(grape)?.name ?? grape)
    .sort()
    .join();
}

/** Returns whether each field that `row` scores is right in `draft`. */
export function checkDraft(
  row: LabelRow,
  draft: LabelDraft | undefined,
): [keyof LabelDraft, boolean][] {
  const results = {
    vintage: (draft?.vintage ?? null) === getExpectedVintage(row),
    region: row.region && isAccepted(draft?.region, row.region),
    producer: row.producer && isAccepted(draft?.producer, row.producer),
    colour: row.colour && draft?.colour === row.colour,
    country: row.country && draft?.country === row.country,
    grapes:
      row.grapes.length > 0 ? getGrapeKey(draft?.grapes ?? []) === getGrapeKey(row.grapes) : null,
    // `row.name` is the cuvée alone, and a draft's name adds the appellation or grape.
    name: row.name && compactText(draft?.name ?? "").includes(compactText(row.name)),
  };
  return Object.entries(results).filter(([, isRight]) => isRight !== null) as [
    keyof LabelDraft,
    boolean,
  ][];
}
