import {
  createPaddleTextRecognizer,
  type PaddleOptions,
} from "../src/services/ai/ocr/paddle-text-recognizer";
import type { TextRecognizer } from "../src/services/ai/ocr/text-recognizer";

/** The real recognizer, with workers that run the TypeScript source instead of the build. */
export function createSourceTextRecognizer(options: Partial<PaddleOptions> = {}): TextRecognizer {
  return createPaddleTextRecognizer({
    workerUrl: new URL("./ocr.worker.js", import.meta.url),
    ...options,
  });
}
