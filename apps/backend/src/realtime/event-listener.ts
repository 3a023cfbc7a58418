import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import { ROOM_EVENT_CHANNEL } from "../controllers/tastings/room-writes.controller";
import type { CoreServices } from "../services/core-services";

const RECONNECT_DELAY_MS = 500;
const CONNECTION_TIMEOUT_MS = 5_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

interface EventListenerCallbacks {
  onEvent: (tastingId: string, sequence: number) => void;
  /** Called after every LISTEN, because notifications sent before it are not delivered. */
  onListening: () => void;
}

/** Listens for room events on a dedicated connection, reconnecting until `signal` is aborted. */
export async function listenForRoomEvents(
  { config, logger }: CoreServices,
  { onEvent, onListening }: EventListenerCallbacks,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    const client = new pg.Client({
      connectionString: config.DATABASE_URL,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    // An outage emits several "error" events, and one without a listener ends the process.
    client.on("error", () => undefined);
    client.on("notification", ({ payload = "" }) => {
      const [tastingId = "", sequence] = payload.split(":");
      onEvent(tastingId, Number(sequence));
    });
    try {
      await client.connect();
      await client.query(`listen ${ROOM_EVENT_CHANNEL}`);
      onListening();
      await once(client, "end", { signal });
    } catch (error) {
      if (signal.aborted) return;
      logger.withError(error).warn("LISTEN connection lost");
      await sleep(RECONNECT_DELAY_MS);
    } finally {
      await client.end();
    }
  }
}
