import type { Page } from "@playwright/test";
import { fileURLToPath } from "node:url";

/** Bounds the wait on a screen with a continuous animation. */
const MAX_CAPTURE_COUNT = 5;

/** Writes screenshots/<name>-<width>-<light|dark>.png once two consecutive captures are identical. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    const fileName = `${name}-${page.viewportSize()?.width}-${colorScheme}.png`;
    const path = fileURLToPath(new URL(`../../screenshots/${fileName}`, import.meta.url));
    let previousImage: Buffer | undefined;
    for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
      const image = await page.screenshot({ path, animations: "disabled" });
      if (previousImage?.equals(image)) break;
      previousImage = image;
    }
  }
}
