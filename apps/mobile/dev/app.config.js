const { name, scheme, version, orientation, userInterfaceStyle } = require("../app.config");

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name,
  slug: "corkwell-dev",
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  web: { output: "single" },
  // Expo Go includes a Google Maps key.
  extra: { hasAndroidMapsKey: true },
  plugins: [["expo-router", { sitemap: false }]],
};
