import { registerApp } from "@/App";
import { createAppStoreService } from "@/lib/device/app-store";
import { createExpoServices } from "@/lib/device/expo-services";
import { createWidgetsService } from "@/lib/device/widgets";
import { initializeWidgets } from "@/widgets/native-widgets";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL was not set when this bundle was built");

registerApp({
  ...createExpoServices(apiUrl),
  appStore: createAppStoreService(),
  widgets: createWidgetsService(),
});
void initializeWidgets();
