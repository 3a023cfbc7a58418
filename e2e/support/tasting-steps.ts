import type { NewTasting, Tasting } from "@corkwell/schemas/tastings";
import type { Page } from "@playwright/test";
import type { ApiClient } from "../../apps/backend/dev/api-client";

const SLIDER_THUMB_SIZE = 28;

export async function setScore(page: Page, score: number): Promise<void> {
  const slider = page.getByRole("slider", { name: "Your score" });
  const { width } = (await slider.boundingBox())!;
  const x = SLIDER_THUMB_SIZE / 2 + ((width - SLIDER_THUMB_SIZE) * score) / 5;
  await slider.click({ position: { x, y: 20 } });
}

export async function addTypedWine(page: Page, name: string, vintage: string): Promise<void> {
  await page.getByRole("button", { name: "Type it in" }).click();
  await page.getByLabel("Wine name").fill(name);
  await page.getByLabel("Vintage").fill(vintage);
  await page.getByRole("button", { name: "Add to flight" }).click();
}

/** Creates a tasting through the API, joins `guests` and starts it. */
export async function createLiveTasting(
  host: ApiClient,
  guests: ApiClient[],
  fields: Partial<NewTasting> = {},
): Promise<Tasting> {
  const { id, code } = await host.fetchBody("POST", "/tastings", {
    name: "Piedmont night",
    startsAt: new Date().toISOString(),
    wines: [
      { producer: "La Scolca", name: "Gavi", vintage: 2023 },
      { producer: "Vietti", name: "Barolo", vintage: 2016 },
    ],
    ...fields,
  });
  for (const guest of guests) await guest.fetchBody("POST", "/tastings/join", { code });
  return host.fetchBody("POST", `/tastings/${id}/start`);
}
