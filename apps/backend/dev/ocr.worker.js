// tsx compiles only the main thread's imports, so a worker registers it again.
import { register } from "tsx/esm/api";

register();

export const { detectBands, readBand } = await import("../src/services/ai/ocr/ocr.worker.ts");
