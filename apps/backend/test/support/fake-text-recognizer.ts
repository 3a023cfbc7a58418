import { vi } from "vitest";
import { createLabelLines } from "../../../../packages/sommelier/test/label/create-label-lines";

/** Reads the same Barolo label in every image, unless a test mocks another result. */
export function createFakeTextRecognizer() {
  return {
    recognizeText: vi.fn(async () => createLabelLines("##CASCINA GALLARETO | #BAROLO | #2016")),
    close: async () => {},
  };
}
