const expoPreset = require("jest-expo/jest-preset");

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ["<rootDir>/src", "<rootDir>/test"],
    testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/test/support/native-mocks.ts",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
    // react-native-paper-dates depends on the "color" packages, which are ES modules only.
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", "(?!(color|"),
    ),
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      // The Node build can send real HTTP requests, which the API client tests need.
      "^axios$": require.resolve("axios"),
      // Metro resolves the source. In the CommonJS build, Babel cannot find the gesture worklets.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
  };
}

module.exports = { testTimeout: 180_000, projects: ["ios", "android"].map(createProject) };
