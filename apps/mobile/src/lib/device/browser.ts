import { openBrowserAsync } from "expo-web-browser";

export interface BrowserService {
  openUrl(url: string): Promise<void>;
}

export function createBrowserService(): BrowserService {
  return {
    async openUrl(url) {
      await openBrowserAsync(url);
    },
  };
}
