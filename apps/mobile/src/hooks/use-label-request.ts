import { useEffect, useRef, useState } from "react";
import { useApi } from "@/contexts/AccountProvider";
import type { ApiClient } from "@/lib/api/client";
import { uploadLabelPhoto } from "@/lib/api/labels";

export interface LabelPhoto {
  photoUri: string;
  /** Absent until the photo has been uploaded. */
  labelImageKey?: string;
}

export type LabelRequestStage = "idle" | "uploading" | "reading";

export type LabelOutcome<Result> = { photo: LabelPhoto } & (
  | { status: "success"; result: Result }
  | { status: "error"; error: unknown }
  | { status: "cancelled" }
);

export interface LabelRequest<Result> {
  stage: LabelRequestStage;
  /** Uploads `photo` unless it has a key, then sends the request. Never rejects or retries. */
  sendPhoto(photo: LabelPhoto): Promise<LabelOutcome<Result>>;
  /** Also called on unmount. The backend refunds the turn of an aborted request. */
  cancelRequest(): void;
}

export function useLabelRequest<Result>(
  sendRequest: (api: ApiClient, labelImageKey: string, signal: AbortSignal) => Promise<Result>,
): LabelRequest<Result> {
  const api = useApi();
  const [stage, setStage] = useState<LabelRequestStage>("idle");
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelRequest(): void {
    controllerRef.current?.abort();
    setStage("idle");
  }

  async function sendPhoto(initialPhoto: LabelPhoto): Promise<LabelOutcome<Result>> {
    cancelRequest();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const photo = { ...initialPhoto };
    try {
      setStage("uploading");
      photo.labelImageKey ??= await uploadLabelPhoto(api, photo.photoUri, signal);
      setStage("reading");
      const result = await sendRequest(api, photo.labelImageKey, signal);
      return { status: "success", photo, result };
    } catch (error) {
      return signal.aborted ? { status: "cancelled", photo } : { status: "error", photo, error };
    } finally {
      if (!signal.aborted) setStage("idle");
    }
  }

  return { stage, sendPhoto, cancelRequest };
}
