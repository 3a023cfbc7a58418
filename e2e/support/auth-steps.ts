import type { Page } from "@playwright/test";

export async function submitAgeGate(page: Page, birthYear: number): Promise<void> {
  await page.getByRole("textbox", { name: "Day" }).fill("1");
  await page.getByRole("textbox", { name: "Month" }).fill("1");
  await page.getByRole("textbox", { name: "Year" }).fill(String(birthYear));
  await page.getByRole("button", { name: "Continue" }).click();
}

export async function pasteEmailLink(page: Page, link: string): Promise<void> {
  await page.getByRole("button", { name: "Paste a link" }).click();
  await page.getByRole("textbox", { name: "Link" }).fill(link);
  await page.getByRole("button", { name: "Continue" }).click();
}
