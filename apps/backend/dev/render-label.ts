import { createRequire } from "node:module";
import sharp from "sharp";

const FONT_PATH = createRequire(import.meta.url).resolve(
  "@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf",
);
const IMAGE_WIDTH = 900;
const BOTTLE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_WIDTH}" height="1200">
  <rect width="900" height="1200" fill="#6f5444"/>
  <rect x="120" y="-60" width="660" height="1500" rx="260" fill="#151c17"/>
  <rect x="140" y="250" width="620" height="760" rx="10" fill="#f4ebd7"/>
  <rect x="164" y="274" width="572" height="712" fill="none" stroke="#b08d57" stroke-width="3"/>
</svg>`;

export type PrintedLine = readonly [text: string, fontSize: number];

/** An invented producer, so that reading it does not depend on the producer list. */
export const CHABLIS_LABEL: readonly PrintedLine[] = [
  ["DOMAINE", 36],
  ["VERNAUDON", 76],
  ["Depuis 1921", 26],
  ["CHABLIS", 64],
  ["Appellation Chablis Contrôlée", 28],
  ["2020", 52],
  ["12.5% vol.  750 ml", 24],
];

/** Draws a bottle whose label has `lines`, as a JPEG for tests and benchmarks. */
export async function renderLabelPhoto(lines = CHABLIS_LABEL): Promise<Buffer> {
  const layers = [];
  let top = 340;
  for (const [text, fontSize] of lines) {
    const { data, info } = await sharp({
      text: {
        text: `<span color="#5e1a22">${text}</span>`,
        font: `Fraunces SemiBold ${fontSize}`,
        fontfile: FONT_PATH,
        rgba: true,
      },
    })
      .png()
      .toBuffer({ resolveWithObject: true });
    layers.push({ input: data, top, left: Math.round((IMAGE_WIDTH - info.width) / 2) });
    top += fontSize + 46;
  }
  return sharp(Buffer.from(BOTTLE_SVG)).composite(layers).jpeg().toBuffer();
}
