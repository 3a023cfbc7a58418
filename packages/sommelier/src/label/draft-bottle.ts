import type { LabelScan } from "@corkwell/schemas/scan";
import { suggestDrinkingWindow } from "../wine/drinking-window";
import { identifyWine } from "../wine/identify-wine";
import { composeName } from "./compose-name";
import {
  describeReading,
  inferColour,
  inferCountry,
  inferGrapes,
  inferRegion,
  inferVintage,
} from "./infer-fields";
import type { LabelReading } from "./read-label";
import { CONFIDENCE } from "./scoring";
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

/** Which words make up a name is a judgement, unless the producer is the label's only name. */
function rateName({ phrases, cuvee, termTokens, producer }: LabelReading): number {
  const hasOtherNames = phrases.length > 1 || cuvee !== null || termTokens.length > 0;
  return hasOtherNames || !producer
    ? CONFIDENCE.doubtful
    : Math.min(producer.confidence, CONFIDENCE.likely);
}

/** Completes `reading` with what follows from it. Returns null if it is not a wine label. */
export function draftBottle(reading: LabelReading, currentYear: number): LabelScan | null {
  if (!isWineLabel(reading)) return null;
  const { producer } = reading;
  const description = describeReading(reading);
  const identity = identifyWine(description);
  const name = composeName(reading);
  const vintage = inferVintage(reading, identity);
  const region = inferRegion(reading, identity);
  const country = inferCountry(reading, identity);
  const colour = inferColour(reading, identity);
  const grapes = inferGrapes(reading, identity);
  const window = suggestDrinkingWindow({ ...description, colour: colour.value }, currentYear);
  const windowConfidence = window
    ? Math.min(vintage?.confidence ?? CONFIDENCE.guessed, colour.confidence, CONFIDENCE.likely)
    : 0;

  return {
    draft: {
      name,
      producer: producer?.value ?? null,
      vintage: vintage?.value ?? null,
      region: region?.value ?? null,
      country: country?.value ?? null,
      colour: colour.value,
      grapes: grapes?.value ?? null,
      windowFrom: window?.windowFrom ?? null,
      windowTo: window?.windowTo ?? null,
    },
    confidences: {
      name: name ? rateName(reading) : 0,
      producer: producer?.confidence ?? 0,
      vintage: vintage?.confidence ?? 0,
      region: region?.confidence ?? 0,
      country: country?.confidence ?? 0,
      colour: colour.confidence,
      grapes: grapes?.confidence ?? 0,
      windowFrom: windowConfidence,
      windowTo: windowConfidence,
    },
    windowReason: window?.reason ?? null,
  };
}
