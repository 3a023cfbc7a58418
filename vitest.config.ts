import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: "packages",
          isolate: false,
          include: ["packages/*/test/**/*.test.ts"],
          testTimeout: 60_000,
        },
      },
      "{apps/*,e2e}/vitest.config.ts",
    ],
  },
});
