import { defineProject } from "vitest/config";

export default defineProject({
  test: {
    name: "backend",
    include: ["test/**/*.test.ts"],
    globalSetup: "test/support/global-setup.ts",
    // No test mocks a module, and each file has its own database.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
