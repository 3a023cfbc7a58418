import type { TextLine } from "@corkwell/sommelier/label/text-line";

export interface TextRecognizer {
  /** Rejects with `RecognizerBusyError` when the queue is full, and when `signal` aborts. */
  recognizeText(encodedImage: Buffer, signal?: AbortSignal): Promise<TextLine[]>;
  close(): Promise<void>;
}

export class RecognizerBusyError extends Error {}
