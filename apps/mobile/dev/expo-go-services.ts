import Constants from "expo-constants";
import type { AppServices } from "@/lib/device/app-services";
import { createExpoServices } from "@/lib/device/expo-services";
import { createDevAppStoreService } from "./services/app-store";
import { createDevWidgetsService } from "./services/widgets";

/** The backend listens on `apiPort` of the computer that serves the bundle. */
export function createExpoGoServices(apiPort: string): AppServices {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return {
    ...createExpoServices(`http://${hostname}:${apiPort}`),
    appStore: createDevAppStoreService(),
    widgets: createDevWidgetsService(),
  };
}
