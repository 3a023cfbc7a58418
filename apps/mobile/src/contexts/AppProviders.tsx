import { focusManager, onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { AppState } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { createQueryClient } from "@/lib/api/query-client";
import type { AppServices } from "@/lib/device/app-services";
import { FONT_ASSETS } from "@/theme/font-assets";
import { AppearanceProvider } from "./AppearanceProvider";
import { AuthFlowProvider } from "./AuthFlowProvider";
import { ConfirmProvider } from "./ConfirmProvider";
import { ServicesProvider } from "./ServicesProvider";
import { SessionProvider } from "./SessionProvider";
import { SnackbarProvider } from "./SnackbarProvider";

/** The providers that do not depend on an account. */
export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [signedOutQueryClient] = useState(createQueryClient);

  useEffect(
    () => services.network.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [services],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) =>
      focusManager.setFocused(status === "active"),
    );
    return () => subscription.remove();
  }, []);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <ServicesProvider value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AppearanceProvider>
              <QueryClientProvider client={signedOutQueryClient}>
                <SessionProvider>
                  <AuthFlowProvider>
                    <SnackbarProvider>
                      <ConfirmProvider>{children}</ConfirmProvider>
                    </SnackbarProvider>
                  </AuthFlowProvider>
                </SessionProvider>
              </QueryClientProvider>
            </AppearanceProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesProvider>
  );
}
