import { createLazyGetter } from "@corkwell/domain/memoize";
import type { CellarMatch, LabelScan } from "@corkwell/schemas/scan";
import { PRODUCERS } from "@corkwell/sommelier/knowledge/producers/index";
import { draftBottle } from "@corkwell/sommelier/label/draft-bottle";
import { createProducerIndex } from "@corkwell/sommelier/label/known-producers";
import { matchCellar, type CellarIndex } from "@corkwell/sommelier/label/match-cellar";
import { readLabel, type LabelReading } from "@corkwell/sommelier/label/read-label";
import type { TextLine } from "@corkwell/sommelier/label/text-line";
import { LRUCache } from "lru-cache";
import { createPaddleTextRecognizer } from "./ocr/paddle-text-recognizer";
import type { TextRecognizer } from "./ocr/text-recognizer";

export interface LabelRequest {
  labelImageKey: string;
  image: Buffer;
  currentYear: number;
  signal: AbortSignal;
}

export interface LabelService {
  /** Returns null if the photo shows no wine label. */
  scanLabel(request: LabelRequest): Promise<LabelScan | null>;
  searchCellar(request: LabelRequest, cellarIndex: CellarIndex): Promise<CellarMatch>;
  close(): Promise<void>;
}

/** The build bundles this module into dist/ and emits the worker at its source path below it. */
const BUILT_WORKER_URL = new URL("./services/ai/ocr/ocr.worker.js", import.meta.url);
const MAX_CACHED_PHOTO_COUNT = 200;

const getProducerIndex = createLazyGetter(() => createProducerIndex(PRODUCERS));

export function createLabelService(
  recognizer: TextRecognizer = createPaddleTextRecognizer({ workerUrl: BUILT_WORKER_URL }),
): LabelService {
  // A camera search without a match is usually followed by a scan of the same photo.
  const linesByImageKey = new LRUCache<string, TextLine[]>({ max: MAX_CACHED_PHOTO_COUNT });

  async function readPhoto({
    labelImageKey,
    image,
    currentYear,
    signal,
  }: LabelRequest): Promise<LabelReading> {
    const lines =
      linesByImageKey.get(labelImageKey) ?? (await recognizer.recognizeText(image, signal));
    linesByImageKey.set(labelImageKey, lines);
    return readLabel(lines, getProducerIndex(), currentYear);
  }

  return {
    scanLabel: async (request) => draftBottle(await readPhoto(request), request.currentYear),
    searchCellar: async (request, cellarIndex) =>
      matchCellar(await readPhoto(request), cellarIndex),
    close: () => recognizer.close(),
  };
}
