import { availableParallelism } from "node:os";
import { Piscina } from "piscina";
import { decodeRaster } from "./raster";
import { recognizeLines } from "./recognition-pipeline";
import { RecognizerBusyError, type TextRecognizer } from "./text-recognizer";

/** A worker holds both models and their buffers, about 400 MB. */
const MAX_WORKER_COUNT = 2;
/** At about 1 s an image, the last one in the queue is still read within the app's 30 s timeout. */
const MAX_PENDING_IMAGE_COUNT = 16;

export interface PaddleOptions {
  /** A JavaScript module with the exports of ocr.worker.ts. */
  workerUrl: URL;
  workerCount?: number;
  maxPendingImageCount?: number;
}

/** PP-OCRv4 in worker threads. They start on demand, which also replaces one that has crashed. */
export function createPaddleTextRecognizer({
  workerUrl,
  workerCount = Math.min(availableParallelism(), MAX_WORKER_COUNT),
  maxPendingImageCount = MAX_PENDING_IMAGE_COUNT,
}: PaddleOptions): TextRecognizer {
  const pool = new Piscina({
    filename: workerUrl.href,
    minThreads: 0,
    maxThreads: workerCount,
    idleTimeout: Infinity,
  });
  let pendingImageCount = 0;

  return {
    async recognizeText(encodedImage, signal) {
      if (pendingImageCount >= maxPendingImageCount) {
        throw new RecognizerBusyError(`pendingImageCount has reached ${maxPendingImageCount}`);
      }
      // Piscina cancels a running task by terminating its worker, so it is not given `signal`.
      const runTask = async <Result>(name: string, task: object): Promise<Result> => {
        signal?.throwIfAborted();
        return pool.run(task, { name });
      };
      pendingImageCount++;
      try {
        return await recognizeLines(
          {
            detectBands: (task) => runTask("detectBands", task),
            readBand: (task) => runTask("readBand", task),
          },
          await decodeRaster(encodedImage),
        );
      } finally {
        pendingImageCount--;
      }
    },
    close: () => pool.destroy(),
  };
}
