import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { useRequiredContext } from "@/hooks/use-required-context";
import { APPEARANCE_PREFERENCES, type AppearancePreference } from "@/lib/device/appearance";
import { PAPER_THEMES } from "@/theme/paper-themes";
import { ThemeScope } from "@/theme/ThemeScope";
import { useServices } from "./ServicesProvider";

const PREFERENCE_KEY = "appearance";

interface AppearanceSetting {
  preference: AppearancePreference;
  savePreference(preference: AppearancePreference): void;
}

const AppearanceContext = createContext<AppearanceSetting | null>(null);

function parseAppearance(storedValue: string | null): AppearancePreference {
  return APPEARANCE_PREFERENCES.find((preference) => preference === storedValue) ?? "system";
}

/** Renders `children` in the preferred color scheme, once that preference has been read. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const { storage, appearance } = useServices();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const [preference, setPreference] = useState<AppearancePreference | null>(null);

  useEffect(() => {
    storage.getItem(PREFERENCE_KEY).then(
      (storedValue) => setPreference(parseAppearance(storedValue)),
      () => setPreference("system"),
    );
  }, [storage]);

  useEffect(() => {
    if (preference) appearance.applyPreference(preference);
  }, [appearance, preference]);

  function savePreference(newPreference: AppearancePreference): void {
    setPreference(newPreference);
    void storage.setItem(PREFERENCE_KEY, newPreference);
  }

  if (!preference) return null;
  const scheme = preference === "system" ? systemScheme : preference;
  return (
    <AppearanceContext value={{ preference, savePreference }}>
      <ThemeScope palette={scheme} className="flex-1">
        <PaperProvider theme={PAPER_THEMES[scheme]}>{children}</PaperProvider>
      </ThemeScope>
    </AppearanceContext>
  );
}

export function useAppearance(): AppearanceSetting {
  return useRequiredContext(AppearanceContext, "AppearanceProvider");
}
