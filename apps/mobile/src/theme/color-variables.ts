import { PALETTES, type Palette } from "./tokens";

function convertToKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

/** Converts "#6B1F35" to "107 31 53". */
function convertToRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(" ");
}

/** Returns the CSS variables that give the color classes the values of `palette`. */
export function createColorVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([name, hexColor]) => [
      `--color-${convertToKebabCase(name)}`,
      convertToRgbChannels(hexColor),
    ]),
  );
}

/** Returns one Tailwind color per palette entry, each reading its CSS variable. */
export function createTailwindColors(): Record<string, string> {
  return Object.fromEntries(
    Object.keys(PALETTES.light)
      .map(convertToKebabCase)
      .map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
  );
}
