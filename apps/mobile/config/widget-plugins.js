/** The names equal WIDGET_NAMES in src/widgets/widget-types.ts. */
const WIDGETS = [
  {
    name: "WineOfTheDay",
    label: "Wine of the Day",
    description: "A new wine for your taste every morning.",
  },
  { name: "MyCellar", label: "My Cellar", description: "Your bottles at a glance." },
  {
    name: "DrinkingWindow",
    label: "Drinking Window",
    description: "What is ready, and what to open soon.",
  },
];

/** The shortest period that Android allows. */
const ANDROID_UPDATE_PERIOD_MS = 30 * 60 * 1000;

/** The plugin derives the extension's identifier and the app group from `ios.bundleIdentifier`. */
const iosOptions = {
  widgets: WIDGETS.map(({ name, label, description }) => ({
    name,
    displayName: label,
    description,
    ios: { supportedFamilies: ["systemSmall", "systemMedium"] },
  })),
};

const androidOptions = {
  fonts: [
    require.resolve("@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf"),
    require.resolve("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf"),
    require.resolve("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf"),
  ],
  widgets: WIDGETS.map((widget) => ({
    ...widget,
    minWidth: "110dp",
    minHeight: "110dp",
    targetCellWidth: 2,
    targetCellHeight: 2,
    resizeMode: "horizontal",
    updatePeriodMillis: ANDROID_UPDATE_PERIOD_MS,
  })),
};

/** Config plugins that generate the home-screen widgets. */
module.exports = [
  ["expo-widgets", iosOptions],
  ["react-native-android-widget", androidOptions],
];
