import { Appearance } from "react-native";

export const APPEARANCE_PREFERENCES = ["system", "light", "dark"] as const;
export type AppearancePreference = (typeof APPEARANCE_PREFERENCES)[number];

export interface AppearanceService {
  /** Applies `preference` to system-drawn views such as the keyboard and the share sheet. */
  applyPreference(preference: AppearancePreference): void;
}

export function createAppearanceService(): AppearanceService {
  return {
    applyPreference: (preference) =>
      Appearance.setColorScheme(preference === "system" ? "unspecified" : preference),
  };
}
