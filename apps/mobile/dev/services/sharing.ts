import type { SharingService } from "@/lib/device/sharing";

function downloadFile(uri: string, name: string): void {
  Object.assign(document.createElement("a"), { href: uri, download: name }).click();
}

/** Copies shared text to the clipboard and downloads shared files. */
export function createDevSharingService(): SharingService {
  return {
    shareText: (text) => navigator.clipboard.writeText(text),
    shareFile: async ({ uri }) => downloadFile(uri, "corkwell"),
    shareTextFile: async ({ name, text, mimeType }) =>
      downloadFile(URL.createObjectURL(new Blob([text], { type: mimeType })), name),
  };
}
