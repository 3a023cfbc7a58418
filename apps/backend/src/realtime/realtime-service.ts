import { BEARER_SUBPROTOCOL } from "@corkwell/schemas/tasting-events";
import { sql } from "kysely";
import { setTimeout as sleep } from "node:timers/promises";
import { WebSocketServer, type WebSocket } from "ws";
import type { Actor } from "../controllers/accounts/sessions.controller";
import type { CoreServices } from "../services/core-services";
import { listenForRoomEvents } from "./event-listener";
import { RoomRegistry } from "./room-registry";
import { runSocketSession } from "./socket-session";

const HEARTBEAT_INTERVAL_MS = 10_000;
const MAX_MISSED_PONG_COUNT = 2;
const MAX_MESSAGE_BYTES = 16 * 1024;
export const SESSION_ENDED_CLOSE_CODE = 4401;

interface SocketState {
  sessionId: string;
  missedPongCount: number;
  /** Settles when the socket has closed and left its rooms. */
  finished: Promise<void>;
}

/** Owns this process's WebSockets, its LISTEN connection and the heartbeat. */
export class RealtimeService {
  readonly webSocketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_MESSAGE_BYTES,
    handleProtocols: () => BEARER_SUBPROTOCOL,
  });
  private readonly sockets = new Map<WebSocket, SocketState>();
  private readonly abortController = new AbortController();
  private readonly rooms: RoomRegistry;
  private readonly backgroundLoops: Promise<void>[];

  constructor(private readonly services: CoreServices) {
    this.rooms = new RoomRegistry(services);
    this.backgroundLoops = [this.runListenLoop(), this.runHeartbeatLoop()];
  }

  acceptSocket(socket: WebSocket, { userId, sessionId }: Actor): void {
    const finished = runSocketSession(this.services, this.rooms, socket, userId)
      .catch((error) => this.logFailure("Socket session failed", error))
      .finally(() => this.sockets.delete(socket));
    const state = { sessionId, missedPongCount: 0, finished };
    this.sockets.set(socket, state);
    socket.on("pong", () => (state.missedPongCount = 0));
  }

  /** The database part of the heartbeat. */
  async maintainRooms(): Promise<void> {
    if (this.sockets.size === 0) return;
    await this.closeSignedOutSockets();
    await this.rooms.deliverMissedEvents();
    await this.rooms.refreshPresence();
  }

  /** Pings every socket, and terminates those that left the previous pings unanswered. */
  pingSockets(): void {
    for (const [socket, state] of this.sockets) {
      if (state.missedPongCount >= MAX_MISSED_PONG_COUNT) socket.terminate();
      else socket.ping();
      state.missedPongCount += 1;
    }
  }

  async close(): Promise<void> {
    this.abortController.abort();
    for (const socket of this.sockets.keys()) socket.terminate();
    const sessions = [...this.sockets.values()].map(({ finished }) => finished);
    await Promise.all([...this.backgroundLoops, ...sessions]);
  }

  private runListenLoop(): Promise<void> {
    const logError = (error: unknown): void => this.logFailure("Event delivery failed", error);
    return listenForRoomEvents(
      this.services,
      {
        onEvent: (id, sequence) => void this.rooms.deliverEvents(id, sequence).catch(logError),
        onListening: () => void this.rooms.deliverMissedEvents().catch(logError),
      },
      this.abortController.signal,
    );
  }

  private async runHeartbeatLoop(): Promise<void> {
    const { signal } = this.abortController;
    while (!signal.aborted) {
      try {
        await sleep(HEARTBEAT_INTERVAL_MS, undefined, { signal });
        this.pingSockets();
        await this.maintainRooms();
      } catch (error) {
        if (!signal.aborted) this.logFailure("Heartbeat failed", error);
      }
    }
  }

  /** A socket outlives its access token, but not its session. */
  private async closeSignedOutSockets(): Promise<void> {
    const sockets = [...this.sockets];
    const sessionIds = sockets.map(([, { sessionId }]) => sessionId);
    const sessions = await this.services.database
      .selectFrom("sessions")
      .select("id")
      .where("id", "=", sql<string>`any(${sessionIds})`)
      .execute();
    const activeSessionIds = new Set(sessions.map(({ id }) => id));
    for (const [socket, { sessionId }] of sockets) {
      if (!activeSessionIds.has(sessionId)) socket.close(SESSION_ENDED_CLOSE_CODE);
    }
  }

  private logFailure(message: string, error: unknown): void {
    this.services.logger.withError(error).warn(message);
  }
}
