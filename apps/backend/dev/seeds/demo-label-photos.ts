import sharp from "sharp";
import { renderLabelPhoto, type PrintedLine } from "../render-label";

interface DemoLabel {
  lines: PrintedLine[];
  /** From the sun to the nearest hill. */
  colors: [string, string, string, string];
}

/** By producer. The artwork is invented. */
// prettier-ignore
export const DEMO_LABELS: Partial<Record<string, DemoLabel>> = {
  Vietti: { lines: [["VIETTI", 104], ["BAROLO", 56], ["Castiglione 2016", 36]], colors: ["#d9a441", "#c9805f", "#8e3b3f", "#4f5b38"] },
  Catena: { lines: [["CATENA", 104], ["MALBEC", 56], ["Mendoza 2021", 36]], colors: ["#e0894a", "#9db4cc", "#4f6f94", "#24364f"] },
  "Jean Foillard": { lines: [["MORGON", 96], ["Côte du Py", 56], ["Jean Foillard 2022", 36]], colors: ["#c8453b", "#d9bf7a", "#8f9c56", "#44603c"] },
  Soalheiro: { lines: [["SOALHEIRO", 76], ["ALVARINHO", 56], ["Vinho Verde 2024", 36]], colors: ["#e8b923", "#b5d0b0", "#6fa287", "#2f6657"] },
};

/** Draws a vineyard on the lower part of the label, and the shading of a curved bottle. */
function drawOverlay([sun, farHill, middleHill, nearHill]: DemoLabel["colors"]): Buffer {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200">
    <linearGradient id="shading">
      <stop stop-opacity="0.55"/>
      <stop offset="0.18" stop-opacity="0"/>
      <stop offset="0.27" stop-color="#fff" stop-opacity="0.16"/>
      <stop offset="0.5" stop-opacity="0"/>
      <stop offset="0.78" stop-opacity="0.1"/>
      <stop offset="1" stop-opacity="0.6"/>
    </linearGradient>
    <circle cx="560" cy="775" r="58" fill="${sun}"/>
    <path d="M176 800q130-90 270-10t278-10v194H176z" fill="${farHill}"/>
    <path d="M176 880q200-10 330-52t218 10v136H176z" fill="${middleHill}"/>
    <path d="M176 850q240-20 548 90v34H176z" fill="${nearHill}"/>
    <path d="M250 866l-56 96m126-88l-46 88m116-78l-36 78m106-64l-26 64m96-46l-16 46" stroke="#f4ebd7" stroke-width="9" stroke-linecap="round" stroke-dasharray="1 20"/>
    <rect x="120" y="-60" width="660" height="1500" rx="260" fill="url(#shading)"/>
  </svg>`);
}

/** Returns a JPEG close-up of a bottle. */
export async function renderDemoPhoto({ lines, colors }: DemoLabel): Promise<Buffer> {
  const photo = await sharp(await renderLabelPhoto(lines))
    .composite([{ input: drawOverlay(colors) }])
    .toBuffer();
  return sharp(photo).extract({ left: 105, top: 170, width: 690, height: 920 }).toBuffer();
}
