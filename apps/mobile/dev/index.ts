import "@expo/metro-runtime";
import { registerApp } from "@/App";

const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? "3000";

// require() defers evaluation: several native modules throw when a browser imports them.
registerApp(
  process.env.EXPO_OS === "web"
    ? require("./browser-services").createBrowserServices(apiPort)
    : require("./expo-go-services").createExpoGoServices(apiPort),
);
