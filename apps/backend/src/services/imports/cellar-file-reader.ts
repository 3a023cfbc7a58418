import type { CellarFile, CellarFileOptions } from "@corkwell/spreadsheets/cellar/read-cellar-file";
import { Piscina } from "piscina";
import { ApiError } from "../../http/api-error";
import type { ReadResult, ReadTask } from "./cellar-file.worker";

/** The build bundles this module into dist/ and emits the worker at its source path below it. */
const BUILT_WORKER_URL = new URL("./services/imports/cellar-file.worker.js", import.meta.url);
const MAX_WORKER_COUNT = 2;
const MAX_PENDING_FILE_COUNT = 16;
const MAX_HEAP_MEGABYTES = 1024;
const READ_TIMEOUT_MS = 60_000;
/** Keeps the worker of a preview alive until the user confirms the import. */
const IDLE_TIMEOUT_MS = 300_000;
const BUSY_RETRY_AFTER_SECONDS = 10;

export interface CellarFileReader {
  /** Throws a 4xx that names the cause if `bytes` is not a readable table. */
  readFile(bytes: Uint8Array, options: CellarFileOptions): Promise<CellarFile>;
  close(): Promise<void>;
}

function throwWorkerError(error: NodeJS.ErrnoException): never {
  if (error.name !== "AbortError" && error.code !== "ERR_WORKER_OUT_OF_MEMORY") throw error;
  throw new ApiError(413, "too_many_rows", "Reading file exceeds the time or memory limit");
}

/** Reads in worker threads, because a file within the size limit can take tens of seconds. */
export function createCellarFileReader(
  workerUrl = BUILT_WORKER_URL,
  timeoutMs = READ_TIMEOUT_MS,
): CellarFileReader {
  const pool = new Piscina<ReadTask, ReadResult>({
    filename: workerUrl.href,
    minThreads: 0,
    maxThreads: MAX_WORKER_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
  });
  let pendingFileCount = 0;

  return {
    async readFile(bytes, options) {
      if (pendingFileCount >= MAX_PENDING_FILE_COUNT) {
        throw new ApiError(
          429,
          "rate_limited",
          `pendingFileCount has reached ${MAX_PENDING_FILE_COUNT}`,
          { retryAfterSeconds: BUSY_RETRY_AFTER_SECONDS },
        );
      }
      pendingFileCount += 1;
      const result = await pool
        .run({ bytes, options }, { signal: AbortSignal.timeout(timeoutMs) })
        .catch(throwWorkerError)
        .finally(() => (pendingFileCount -= 1));
      if ("file" in result) return result.file;
      throw new ApiError(result.code === "too_many_rows" ? 413 : 422, result.code, result.message);
    },
    close: () => pool.destroy(),
  };
}
