import { createApp } from "./app";
import { parseConfig } from "./config";
import { checkConnection } from "./database/client";
import { exitWithError } from "./exit";
import { runBackend } from "./lifecycle";
import { createServices } from "./services/services";

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  await checkConnection(config.DATABASE_URL);
  const services = await createServices(config);
  await runBackend(createApp(services).fetch, services);
}

main().catch(exitWithError);
