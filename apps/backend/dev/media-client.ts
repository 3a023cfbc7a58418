import type { LabelImage } from "@corkwell/schemas/media";
import type { ApiClient } from "./api-client";

export function createImageForm(image: Buffer): FormData {
  const form = new FormData();
  form.set("file", new Blob([new Uint8Array(image)], { type: "image/jpeg" }), "label.jpg");
  return form;
}

export function uploadImage(client: ApiClient, image: Buffer): Promise<LabelImage> {
  return client.fetchBody("POST", "/media", createImageForm(image));
}
