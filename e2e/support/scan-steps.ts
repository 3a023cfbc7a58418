import type { Page } from "@playwright/test";
import { renderLabelPhoto, type PrintedLine } from "../../apps/backend/dev/render-label";

/** Presses the shutter, which opens a file chooser in the browser, and supplies a drawn label. */
export async function photographLabel(page: Page, lines?: readonly PrintedLine[]): Promise<void> {
  const buffer = await renderLabelPhoto(lines);
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Take photo" }).click();
  await (await fileChooser).setFiles({ name: "label.jpg", mimeType: "image/jpeg", buffer });
}
