import { vars } from "nativewind";
import { createContext, useContext, useMemo, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { createColorVariables } from "./color-variables";
import { PAPER_THEMES } from "./paper-themes";
import { PALETTES, type Palette, type PaletteName } from "./tokens";

const PaletteNameContext = createContext<PaletteName>("light");

export function usePaletteName(): PaletteName {
  return useContext(PaletteNameContext);
}

export function useColors(): Palette {
  return PALETTES[usePaletteName()];
}

interface ThemeScopeProps extends ViewProps {
  palette: PaletteName;
}

/** A view in which color classes, `useColors` and Paper components all use `palette`. */
export function ThemeScope({ palette, style, ...viewProps }: ThemeScopeProps): ReactNode {
  const colorVariables = useMemo(() => vars(createColorVariables(PALETTES[palette])), [palette]);
  return (
    <PaletteNameContext value={palette}>
      <ThemeProvider theme={PAPER_THEMES[palette]}>
        <View style={[colorVariables, style]} {...viewProps} />
      </ThemeProvider>
    </PaletteNameContext>
  );
}
