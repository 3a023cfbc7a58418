const { availableParallelism } = require("node:os");
const expoPreset = require("jest-expo/jest-preset");

const MAX_WORKER_COUNT = 4;

// Babel takes most of a run without a cache, so it is skipped for the files that do not need it.
const COMMONJS_PATTERN = "/node_modules/(expo-router/build|[^/]+/lib/commonjs)/.+\\.js$";
const PLAIN_TYPESCRIPT_PATTERN =
  "/(packages/(domain|schemas|sommelier)|react-native-(reanimated|worklets))/src/.+\\.tsx?$";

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
    transform: {
      [PLAIN_TYPESCRIPT_PATTERN]: ["@sucrase/jest-plugin", { jsxRuntime: "automatic" }],
    },
    transformIgnorePatterns: [
      COMMONJS_PATTERN,
      // react-native-paper-dates depends on the "color" packages, which are ES modules only.
      ...expoPreset.transformIgnorePatterns.map((pattern) => pattern.replace("(?!(", "(?!(color|")),
    ],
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

module.exports = {
  // The default is one less than the core count, which runs serially on two cores.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  testTimeout: 180_000,
  projects: ["ios", "android"].map(createProject),
};
