import { clientMessageSchema, eventIdSchema } from "@corkwell/schemas/tasting-events";
import { randomUUID } from "node:crypto";
import { on } from "node:events";
import type { WebSocket } from "ws";
import { z } from "zod";
import { executeCommand } from "../controllers/tastings/commands.controller";
import { createValidationError } from "../http/api-error";
import { convertToApiError } from "../middleware/error.middleware";
import type { CoreServices } from "../services/core-services";
import type { RateLimit } from "../services/rate-limiter";
import type { Connection } from "./room-channel";
import type { RoomRegistry } from "./room-registry";

export const SOCKET_MESSAGE_LIMIT: RateLimit = {
  name: "socket-message",
  maxCount: 300,
  periodSeconds: 60,
};

/** Reading from a socket pauses while this many of its messages wait to be handled. */
const MAX_BUFFERED_MESSAGE_COUNT = 64;

const envelopeSchema = z.object({ eventId: eventIdSchema });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw createValidationError({ message: "Expected JSON" });
  }
}

async function handleMessage(
  services: CoreServices,
  rooms: RoomRegistry,
  connection: Connection,
  text: string,
): Promise<void> {
  let eventId: string | null = null;
  try {
    const json = parseJson(text);
    eventId = envelopeSchema.safeParse(json).data?.eventId ?? null;
    const { data: message, error } = clientMessageSchema.safeParse(json);
    if (error) throw createValidationError({ message: z.prettifyError(error) });
    if (message.type === "ping") return connection.send({ type: "pong" });

    await services.rateLimiter.countRequest(SOCKET_MESSAGE_LIMIT, connection.userId);
    if (message.type === "join") await rooms.joinRoom(message.tastingId, connection);
    else await executeCommand(services, connection.userId, message);
    connection.send({ type: "ack", eventId: message.eventId });
  } catch (error) {
    const { status, code, message } = convertToApiError(error as Error);
    if (status >= 500) services.logger.withError(error).error("Socket message failed");
    connection.send({ type: "error", eventId, code, message });
  }
}

/** Handles the messages of `socket` one at a time, in order, until it closes. */
export async function runSocketSession(
  services: CoreServices,
  rooms: RoomRegistry,
  socket: WebSocket,
  userId: string,
): Promise<void> {
  const connection: Connection = {
    id: randomUUID(),
    userId,
    send: (message) => socket.send(JSON.stringify(message)),
  };
  const options = { close: ["close"], highWaterMark: MAX_BUFFERED_MESSAGE_COUNT };
  try {
    for await (const [data] of on(socket, "message", options)) {
      await handleMessage(services, rooms, connection, String(data));
    }
  } finally {
    await rooms.leaveRooms(connection);
  }
}
