import { defineProject } from "vitest/config";

export default defineProject({
  test: {
    name: "sync",
    include: ["sync/**/*.test.ts"],
    globalSetup: "../apps/backend/test/support/global-setup.ts",
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
