import type { Page } from "@playwright/test";

export const CELLAR_CSV = `Our wine;;;;;
Producer;Wine;Vintage;Quantity;Location;Price
Vietti;Barolo Castiglione;2016;3;Basement;52,00
William Fèvre;Chablis;2022;6;Fridge;24,50
Pol Roger;Champagne Brut Réserve;N.V.;2;Fridge;a gift
Uncle Bo;Garden Batch;2023;1;Basement;
Ridge;Geyserville;2019;0;Basement;55
Catena;Malbec;2021;2 cases;Basement;15
`;

export async function chooseImportFile(page: Page, content: string) {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /Choose (a|another) file/ }).click();
  await (
    await fileChooser
  ).setFiles({ name: "our-wine.csv", mimeType: "text/csv", buffer: Buffer.from(content) });
}
