import { DefaultTheme, Stack, ThemeProvider, type ErrorBoundaryProps } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { ErrorState } from "@/components/ui/ErrorState";
import { SheetHost } from "@/components/ui/SheetHost";
import { useSessionState } from "@/contexts/SessionProvider";
import { useColors, usePaletteName } from "@/theme/ThemeScope";

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <View className="flex-1 bg-background">
      <ErrorState error={error} onRetry={retry} />
    </View>
  );
}

export default function RootLayout(): ReactNode {
  const isSignedIn = useSessionState((state) => state.session !== null);
  const isDark = usePaletteName() === "dark";
  const { background } = useColors();

  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <ThemeProvider
      value={{ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }}
    >
      <StatusBar style={isDark ? "light" : "dark"} />
      <SheetHost>
        <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
          <Stack.Screen name="(app)" />
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
        </Stack>
      </SheetHost>
    </ThemeProvider>
  );
}
