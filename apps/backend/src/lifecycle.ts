import { buildChatIndexes } from "@corkwell/sommelier/chat/reply-to-message";
import { startScheduler } from "./jobs/scheduler";
import { startHttpServer } from "./server";
import { closeServices, type Services } from "./services/services";

function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
}

/** Serves requests and runs jobs until SIGINT or SIGTERM, then finishes the work in progress. */
export async function runBackend(
  fetch: Parameters<typeof startHttpServer>[0],
  services: Services,
): Promise<void> {
  buildChatIndexes();
  const scheduler = await startScheduler(services);
  const server = await startHttpServer(fetch, services);
  services.logger.withMetadata({ port: server.port }).info("Server started");

  const signal = await waitForShutdownSignal();
  services.logger.withMetadata({ signal }).info("Server stopping");
  await Promise.all([server.close(), scheduler.stop({ wait: true })]);
  await closeServices(services);
}
