import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { usePaletteName } from "@/theme/ThemeScope";

/** Matches the status bar to the surrounding palette while the screen is focused. */
export function FocusedStatusBar(): ReactNode {
  const isFocused = useIsFocused();
  const paletteName = usePaletteName();
  return isFocused && <StatusBar style={paletteName === "light" ? "dark" : "light"} />;
}
