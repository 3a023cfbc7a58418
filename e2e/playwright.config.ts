import { defineConfig } from "@playwright/test";
import { execFileSync } from "node:child_process";

function findChromium(): string {
  const lookup = "command -v chromium || command -v chromium-browser || true";
  const path = process.env.CHROMIUM_PATH ?? execFileSync("sh", ["-c", lookup]).toString().trim();
  if (!path) throw new Error("chromium is not on PATH and CHROMIUM_PATH is not set");
  return path;
}

export default defineConfig({
  globalSetup: "./support/global-setup.ts",
  outputDir: "../test-results",
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    // The global setup sets APP_URL before the workers load this file.
    baseURL: process.env.APP_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Lisbon",
    contextOptions: { reducedMotion: "reduce" },
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--disable-background-networking",
        "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
      ],
    },
  },
  projects: [
    { name: "acceptance", testDir: "./acceptance" },
    { name: "screenshots-390", testDir: "./screenshots", use: { deviceScaleFactor: 2 } },
    {
      name: "screenshots-320",
      testDir: "./screenshots",
      use: { deviceScaleFactor: 2, viewport: { width: 320, height: 568 } },
    },
  ],
});
