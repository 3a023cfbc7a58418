const widgetPlugins = require("./config/widget-plugins");

const APPLICATION_ID = "app.corkwell.mobile";
const BRAND_COLOR = "#6B1F35";
const CAMERA_PERMISSION = "Corkwell uses the camera to read wine labels and invitation codes.";
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Corkwell",
  slug: "corkwell",
  scheme: "corkwell",
  version: require("./package.json").version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BRAND_COLOR,
    },
  },
  extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-font",
    "expo-image",
    // The app is in English only. Android would mirror it on a right-to-left device.
    ["expo-localization", { supportsRTL: false }],
    "expo-web-browser",
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: BRAND_COLOR }],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Corkwell reads the wine label in the photo that you choose.",
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Corkwell uses your location to find wine shops nearby. It is never stored.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey }],
    ["./config/with-async-storage-size", { sizeInMegabytes: 100 }],
    ...widgetPlugins,
  ],
};
