// Renders the icons in assets/ from assets/logo.svg: npx tsx apps/mobile/scripts/render-icons.mts
import { fileURLToPath } from "node:url";
import sharp from "sharp";

const ICON_SIZE = 1024;
const GRADIENT_BACKGROUND = `
  <linearGradient id="hero" x1="0.2" x2="0.8" y2="1">
    <stop stop-color="#7E2740"/><stop offset="1" stop-color="#37101D"/>
  </linearGradient>
  <rect width="100%" height="100%" fill="url(#hero)"/>`;

function getAssetPath(fileName: string): string {
  return fileURLToPath(new URL(`../assets/${fileName}`, import.meta.url));
}

function renderLogo(size: number): sharp.Sharp {
  return sharp(getAssetPath("logo.svg")).resize(size).png();
}

async function renderIcon(logoSize: number, background = ""): Promise<sharp.Sharp> {
  const canvas = `<svg width="${ICON_SIZE}" height="${ICON_SIZE}">${background}</svg>`;
  const logo = await renderLogo(logoSize).toBuffer();
  return sharp(
    await sharp(Buffer.from(canvas))
      .composite([{ input: logo }])
      .png()
      .toBuffer(),
  );
}

// The App Store rejects an icon with an alpha channel.
await (await renderIcon(720, GRADIENT_BACKGROUND)).removeAlpha().toFile(getAssetPath("icon.png"));
// Android masks everything outside the central 61% of an adaptive icon.
await (await renderIcon(500)).toFile(getAssetPath("adaptive-icon.png"));
await renderLogo(640).toFile(getAssetPath("splash-icon.png"));
// Android draws only the alpha channel of a notification icon.
await renderLogo(96).toFile(getAssetPath("notification-icon.png"));
