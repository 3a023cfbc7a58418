import type { WineColour } from "@corkwell/domain/wine";
import type { LabelScan } from "@corkwell/schemas/scan";
import { COUNTRY_WORDING } from "../knowledge/label-wording";
import type { WineIdentity } from "../knowledge/types";
import { getDrinkingWindow } from "../wine/drinking-window";
import { identifyWine } from "../wine/identify-wine";
import { composeName } from "./compose-name";
import type { LabelReading } from "./read-label";
import { CONFIDENCE, type Reading } from "./scoring";
import { spellName } from "./spelling";
import { hasKind } from "./tokenize-label";

/** Weighs the signs of wine against the words of other products, such as "stout" or "vinegar". */
function isWineLabel(reading: LabelReading): boolean {
  const { tokens, producer, region, vintage, grapeTokens, termTokens } = reading;
  const signCount = [
    region,
    grapeTokens.length > 0,
    vintage && producer,
    producer && producer.confidence >= CONFIDENCE.likely,
    termTokens.some(
      ({ term }) => term?.styleId ?? term?.qualityLevel ?? term?.colour === "sparkling",
    ),
    tokens.some(({ text }) => /\b(wine|vin|vinh?o)\b|wein$/i.test(text)),
  ].filter(Boolean).length;
  const isOtherProduct = tokens.some(
    (token) =>
      hasKind(token, "otherProduct") &&
      token.cost < 0.5 &&
      token.line.confidence > 0.85 &&
      !token.line.isPeripheral,
  );
  return signCount >= (isOtherProduct ? 3 : 1);
}

function rateColour(
  colour: WineColour | null,
  { region, grapeTokens, termTokens }: LabelReading,
): number {
  if (!colour) return CONFIDENCE.guessed;
  const regionColours = region?.confidence === CONFIDENCE.certain ? region.value.colours : [];
  if (regionColours.length === 1 && regionColours[0] === colour) return CONFIDENCE.certain;
  if (termTokens.some(({ term }) => term?.colour === colour)) return CONFIDENCE.certain;
  const followsFromGrapes =
    grapeTokens.length > 0 && grapeTokens.every(({ grape }) => grape?.colour === colour);
  return followsFromGrapes ? CONFIDENCE.likely : CONFIDENCE.doubtful;
}

function rateCountry({ country, region, producer }: LabelReading): number {
  if (country) return CONFIDENCE.certain;
  if (region) return region.confidence;
  return producer?.knownProducer?.country
    ? Math.min(producer.confidence, CONFIDENCE.likely)
    : CONFIDENCE.doubtful;
}

function inferCountryFromWording({ tokens }: LabelReading): string | null {
  const text = tokens.map((token) => token.text).join(" ");
  return Object.entries(COUNTRY_WORDING).find(([, wording]) => wording.test(text))?.[0] ?? null;
}

function identifyReading(reading: LabelReading): WineIdentity {
  const { producer, cuvee, region, vintage, country, grapeTokens, termTokens } = reading;
  return identifyWine({
    name: [
      spellName(cuvee?.tokens ?? []),
      ...[...grapeTokens, ...termTokens].map(({ text }) => text),
    ].join(" "),
    producer: producer?.knownProducer?.name,
    vintage: vintage?.value,
    region: (region?.siteToken?.region ?? region?.value)?.name,
    country: region?.value.country ?? country,
  });
}

export function readColour(reading: LabelReading): Reading<WineColour> | null {
  const { colour } = identifyReading(reading);
  return colour && { value: colour, confidence: rateColour(colour, reading) };
}

/** Completes `reading` with what follows from it. Returns null if it is not a wine label. */
export function draftBottle(reading: LabelReading, currentYear: number): LabelScan | null {
  if (!isWineLabel(reading)) return null;
  const { producer, vintage, region, cuvee, grapeTokens, termTokens } = reading;
  const identity = identifyReading(reading);
  const name = composeName(reading);
  const regionName = (region?.value ?? identity.region)?.name ?? null;
  const grapes =
    grapeTokens.length > 0 ? grapeTokens.map(({ text }) => text) : [...identity.grapes];
  const country = identity.country ?? inferCountryFromWording(reading);
  // Without any sign, the commonest colour is a better default for the form than none.
  const colour = identity.colour ?? region?.value.colours[0] ?? "red";
  const window = getDrinkingWindow(identity, currentYear);

  const isNonVintageStyle =
    identity.style?.nonVintageYears !== undefined &&
    ["sparkling", "fortified"].includes(identity.style.colour);
  const vintageConfidence = vintage?.confidence ?? (isNonVintageStyle ? CONFIDENCE.likely : 0);
  const colourConfidence = rateColour(identity.colour, reading);
  const windowConfidence = window
    ? Math.min(vintageConfidence, colourConfidence, CONFIDENCE.likely)
    : 0;
  const hasOtherNames = reading.phrases.length > 1 || cuvee !== null || termTokens.length > 0;
  const nameConfidence = hasOtherNames
    ? CONFIDENCE.doubtful
    : Math.min(producer?.confidence ?? 0, CONFIDENCE.likely);
  const grapeConfidence = grapeTokens.length > 0 ? CONFIDENCE.certain : CONFIDENCE.doubtful;
  return {
    draft: {
      name,
      producer: producer?.value ?? null,
      vintage: vintage?.value ?? null,
      region: regionName,
      country,
      colour,
      grapes: grapes.length > 0 ? grapes : null,
      windowFrom: window?.windowFrom ?? null,
      windowTo: window?.windowTo ?? null,
    },
    confidences: {
      name: name ? nameConfidence : 0,
      producer: producer?.confidence ?? 0,
      vintage: vintageConfidence,
      region: regionName ? (region?.confidence ?? CONFIDENCE.doubtful) : 0,
      country: country ? rateCountry(reading) : 0,
      colour: colourConfidence,
      grapes: grapes.length > 0 ? grapeConfidence : 0,
      windowFrom: windowConfidence,
      windowTo: windowConfidence,
    },
    windowReason: window?.reason ?? null,
  };
}
