import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";
import { FONT_FAMILIES, PALETTES, SCRIM_COLOR, type Palette, type PaletteName } from "./tokens";

function createFonts(): MD3Theme["fonts"] {
  const createTypescale = (fontFamily: string): MD3Theme["fonts"] =>
    configureFonts({ config: { fontFamily, fontWeight: "400", letterSpacing: 0 } });
  const { labelLarge, labelMedium, titleMedium, titleSmall } = createTypescale(
    FONT_FAMILIES.semibold,
  );
  const { headlineLarge, headlineMedium, headlineSmall, titleLarge } = createTypescale(
    FONT_FAMILIES.serif,
  );
  return {
    ...createTypescale(FONT_FAMILIES.sans),
    labelLarge: { ...labelLarge, fontSize: 15 },
    labelMedium,
    titleMedium,
    titleSmall,
    headlineLarge,
    headlineMedium,
    headlineSmall,
    titleLarge,
  };
}

/** Defines every Material role, because an omitted role keeps Paper's default purple. */
function createPaperTheme(
  baseTheme: MD3Theme,
  palette: Palette,
  inversePalette: Palette,
): MD3Theme {
  return {
    ...baseTheme,
    fonts: createFonts(),
    colors: {
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.primaryContainer,
      onPrimaryContainer: palette.onPrimaryContainer,
      secondary: palette.primary,
      onSecondary: palette.onPrimary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.onPrimaryContainer,
      tertiary: palette.gold,
      onTertiary: palette.surface,
      tertiaryContainer: palette.goldContainer,
      onTertiaryContainer: palette.gold,
      error: palette.error,
      onError: palette.surface,
      errorContainer: palette.errorContainer,
      onErrorContainer: palette.error,
      background: palette.background,
      onBackground: palette.foreground,
      surface: palette.surface,
      onSurface: palette.foreground,
      surfaceVariant: palette.surfaceVariant,
      onSurfaceVariant: palette.muted,
      surfaceDisabled: palette.surfaceVariant,
      onSurfaceDisabled: palette.outline,
      outline: palette.outline,
      outlineVariant: palette.divider,
      inverseSurface: inversePalette.surfaceVariant,
      inverseOnSurface: inversePalette.foreground,
      inversePrimary: inversePalette.primary,
      shadow: baseTheme.colors.shadow,
      scrim: baseTheme.colors.scrim,
      backdrop: SCRIM_COLOR,
      elevation: {
        level0: "transparent",
        level1: palette.surface,
        level2: palette.surface,
        level3: palette.surface,
        level4: palette.surfaceVariant,
        level5: palette.surfaceVariant,
      },
    },
  };
}

export const PAPER_THEMES: Record<PaletteName, MD3Theme> = {
  light: createPaperTheme(MD3LightTheme, PALETTES.light, PALETTES.dark),
  dark: createPaperTheme(MD3DarkTheme, PALETTES.dark, PALETTES.light),
  hero: createPaperTheme(MD3DarkTheme, PALETTES.hero, PALETTES.light),
};
