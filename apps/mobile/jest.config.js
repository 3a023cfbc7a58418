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
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      // The Node build can send real HTTP requests, which the API client tests need.
      "^axios$": require.resolve("axios"),
    },
  };
}

module.exports = { testTimeout: 180_000, projects: ["ios", "android"].map(createProject) };
