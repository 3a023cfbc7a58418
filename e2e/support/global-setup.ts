import { serve } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { execFileSync } from "node:child_process";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { startBackendProcess } from "../../apps/backend/dev/backend-process";

const DEV_PROJECT_DIRECTORY = fileURLToPath(new URL("../../apps/mobile/dev", import.meta.url));

/** Returns the output directory. */
function buildWebExport(): string {
  execFileSync("npx", ["expo", "export", "--platform", "web"], {
    cwd: DEV_PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "inherit",
  });
  return join(DEV_PROJECT_DIRECTORY, "dist");
}

/** Starts the dev backend on a temporary database and serves the web export. Returns the teardown. */
export default async function startServers(): Promise<() => Promise<void>> {
  const exportDirectory = process.env.WEB_EXPORT_DIRECTORY ?? buildWebExport();
  const backend = await startBackendProcess();
  const webApp = new Hono().use(
    serveStatic({ root: exportDirectory }),
    serveStatic({ root: exportDirectory, path: "index.html" }),
  );
  const webServer = serve({ fetch: webApp.fetch, hostname: "127.0.0.1", port: 0 });
  await once(webServer, "listening");

  process.env.BACKEND_URL = backend.url;
  process.env.BACKEND_DATABASE_URL = backend.databaseUrl;
  process.env.APP_URL = `http://127.0.0.1:${(webServer.address() as AddressInfo).port}`;

  return async () => {
    webServer.close();
    await backend.stop();
  };
}
