import concurrently from "concurrently";
import { networkInterfaces } from "node:os";
import { ensureDatabase, getDevDatabaseUrl } from "../apps/backend/dev/databases";
import { DEMO_LOGIN } from "../apps/backend/dev/demo-login";
import { exitWithError } from "../apps/backend/src/exit";

const backendPort = process.env.PORT ?? "3000";
const expoPort = process.env.EXPO_PORT ?? "8081";

/** Returns the address at which a phone on the same network reaches this computer. */
function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === "IPv4" && !entry.internal)?.address ?? "localhost"
  );
}

await ensureDatabase(getDevDatabaseUrl()).catch(exitWithError);

const lanAddress = getLanAddress();
console.log(`
Corkwell is starting.

  On a phone    Join this computer's network and open exp://${lanAddress}:${expoPort} in Expo Go
  Preview       http://localhost:${expoPort} (the first load takes about a minute)
  Backend       http://localhost:${backendPort}
  Demo login    ${DEMO_LOGIN.email} / ${DEMO_LOGIN.password}

Sign-in links are printed here instead of being emailed.
`);

const { result } = concurrently(
  [
    {
      command: "tsx apps/backend/dev/index.ts",
      env: {
        PORT: backendPort,
        PUBLIC_URL: process.env.PUBLIC_URL ?? `http://${lanAddress}:${backendPort}`,
      },
    },
    {
      command: `expo start --go --port ${expoPort}`,
      cwd: "apps/mobile/dev",
      env: {
        EXPO_PUBLIC_API_PORT: backendPort,
        EXPO_NO_TELEMETRY: "1",
        EXPO_NO_DEPENDENCY_VALIDATION: "1",
      },
    },
  ],
  // Raw mode leaves the terminal to Expo, which prints its QR code only when it has one.
  { raw: true, killOthersOn: ["failure", "success"] },
);
await result.catch(() => process.exit(1));
