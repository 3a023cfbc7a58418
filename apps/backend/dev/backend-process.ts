import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { createTemporaryDatabase, dropDatabase } from "./databases";

const DEV_ENTRY_PATH = fileURLToPath(new URL("./index.ts", import.meta.url));
const STARTUP_TIMEOUT_MS = 180_000;

export interface BackendProcess {
  url: string;
  databaseUrl: string;
  processId: number;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

export async function waitUntilHealthy(url: string, hasExited: () => boolean): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadline) {
    if (hasExited()) throw new Error(`The backend for ${url} exited during startup`);
    const response = await fetch(`${url}/health`).catch(() => null);
    if (response?.ok) return;
    await sleep(200);
  }
  throw new Error(`${url}/health did not return 200 within ${STARTUP_TIMEOUT_MS} ms`);
}

/**
 * Runs the dev entry as a child process on a free loopback port. Unless `environment` has a
 * DATABASE_URL, it gets a temporary database that `stop` drops.
 */
export async function startBackendProcess(
  environment: Record<string, string> = {},
  entryPath = DEV_ENTRY_PATH,
): Promise<BackendProcess> {
  const databaseUrl = environment.DATABASE_URL ?? (await createTemporaryDatabase());
  const mediaDirectory = await mkdtemp(join(tmpdir(), "corkwell-media-"));
  const port = environment.PORT ?? String(await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ["--import", "tsx", entryPath], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: "127.0.0.1",
      PORT: port,
      PUBLIC_URL: url,
      MEDIA_DIRECTORY: mediaDirectory,
      ...environment,
    },
    stdio: ["ignore", "ignore", "inherit"],
  });
  const exit = once(child, "exit");

  async function stopProcess(signal: NodeJS.Signals = "SIGTERM"): Promise<void> {
    child.kill(signal);
    await exit;
    await rm(mediaDirectory, { recursive: true, force: true });
    if (!environment.DATABASE_URL) await dropDatabase(databaseUrl);
  }

  try {
    await waitUntilHealthy(url, () => child.exitCode !== null);
  } catch (error) {
    await stopProcess("SIGKILL");
    throw error;
  }
  return { url, databaseUrl, processId: child.pid as number, stop: stopProcess };
}
