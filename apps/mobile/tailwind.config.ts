import type { Config } from "tailwindcss";
import { createTailwindColors } from "./src/theme/color-variables";
import { CORNER_RADII, FONT_FAMILIES, FONT_SIZES } from "./src/theme/tokens";

export default {
  content: ["./src/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // Each weight is a font family of its own, so `font-semibold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      colors: createTailwindColors(),
      fontFamily: FONT_FAMILIES,
      fontSize: FONT_SIZES,
      borderRadius: CORNER_RADII,
    },
  },
} satisfies Config;
