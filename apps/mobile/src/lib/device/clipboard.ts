import { getStringAsync, setStringAsync } from "expo-clipboard";

export interface ClipboardService {
  copyText(text: string): Promise<void>;
  readText(): Promise<string>;
}

export function createClipboardService(): ClipboardService {
  return {
    async copyText(text) {
      await setStringAsync(text);
    },
    readText: () => getStringAsync(),
  };
}
