import { registerApp } from "@/App";
import { createBillingService } from "@/lib/device/billing";
import { createExpoServices } from "@/lib/device/expo-services";
import { createWidgetsService } from "@/lib/device/widgets";
import { registerWidgets } from "@/widgets/register-widgets";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL was not set when this bundle was built");

registerApp({
  ...createExpoServices(apiUrl),
  billing: createBillingService(),
  widgets: createWidgetsService(),
});
registerWidgets();
