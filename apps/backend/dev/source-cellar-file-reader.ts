import {
  createCellarFileReader,
  type CellarFileReader,
} from "../src/services/imports/cellar-file-reader";

/** The real reader, with workers that run the TypeScript source instead of the build. */
export function createSourceCellarFileReader(timeoutMs?: number): CellarFileReader {
  return createCellarFileReader(new URL("./cellar-file.worker.js", import.meta.url), timeoutMs);
}
