import { expect, type Page } from "@playwright/test";
import { captureScreen } from "../support/capture-screen";

/** Captures the screen once `text` is displayed, scrolling to it if needed. */
export async function captureAtText(page: Page, text: string | RegExp, name: string) {
  const locator = page.getByText(text).filter({ visible: true }).first();
  await expect(locator).toBeVisible();
  await locator.scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

/** Captures the screen with `heading` scrolled to the top. */
export async function captureSection(page: Page, heading: string, name: string) {
  await page
    .getByRole("heading", { name: heading })
    .evaluate((element) => element.scrollIntoView());
  await captureScreen(page, name);
}
