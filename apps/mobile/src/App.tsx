import "./theme/global.css";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import { AppProviders } from "@/contexts/AppProviders";
import type { AppServices } from "@/lib/device/app-services";

function App({ services }: { services: AppServices }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={require.context("./app")} />
    </AppProviders>
  );
}

/** Starts the app with the `services` of an entry point. The root layout hides the splash screen. */
export function registerApp(services: AppServices): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}
