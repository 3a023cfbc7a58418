import type { LabelImage } from "@corkwell/schemas/media";
import type { CellarMatch, LabelScan } from "@corkwell/schemas/scan";
import type { ApiClient } from "./client";

export async function uploadLabelPhoto(
  api: ApiClient,
  photoUri: string,
  signal?: AbortSignal,
): Promise<string> {
  const file = { uri: photoUri, name: "label.jpg", mimeType: "image/jpeg" };
  const { labelImageKey } = await api.upload<LabelImage>({ path: "/media", file, signal });
  return labelImageKey;
}

export function scanLabel(
  api: ApiClient,
  labelImageKey: string,
  signal: AbortSignal,
): Promise<LabelScan> {
  return api.request({ method: "POST", path: "/ai/scan", body: { labelImageKey }, signal });
}

export function searchCellarByLabel(
  api: ApiClient,
  labelImageKey: string,
  signal: AbortSignal,
): Promise<CellarMatch> {
  return api.request({
    method: "POST",
    path: "/ai/camera-search",
    body: { labelImageKey },
    signal,
  });
}
