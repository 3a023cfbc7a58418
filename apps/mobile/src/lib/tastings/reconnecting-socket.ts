import type { ClientMessage, ServerMessage } from "@corkwell/schemas/tasting-events";

export const PING_INTERVAL_MS = 10_000;
/** Applies to the handshake and to the reply to a ping. */
export const RESPONSE_TIMEOUT_MS = 8_000;
const MIN_RECONNECT_DELAY_MS = 500;
export const MAX_RECONNECT_DELAY_MS = 8_000;

export type RoomSocket = Pick<
  WebSocket,
  "send" | "close" | "onopen" | "onmessage" | "onclose" | "onerror"
>;

interface ReconnectingSocketOptions {
  /** Called for every attempt, so that it can refresh an expired access token. */
  createSocket: () => Promise<RoomSocket>;
  onOpen: () => void;
  onMessage: (message: ServerMessage) => void;
  onDisconnect: () => void;
}

function closeSocket(socket: RoomSocket): void {
  // Android ignores `close` during the handshake, so the socket can still open afterwards.
  socket.onopen = () => socket.close();
  socket.onmessage = null;
  socket.onclose = null;
  socket.close();
}

/** A WebSocket that detects a dead peer by heartbeat and reconnects with exponential backoff. */
export class ReconnectingSocket {
  isStarted = false;
  isOpen = false;
  private socket: RoomSocket | null = null;
  private attemptId = 0;
  private failureCount = 0;
  /** The single pending timer: reconnect delay, ping interval or response timeout. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: ReconnectingSocketOptions) {}

  start(): void {
    if (this.isStarted) return;
    this.isStarted = true;
    this.failureCount = 0;
    void this.connect();
  }

  stop(): void {
    this.isStarted = false;
    this.discardSocket();
  }

  send(message: ClientMessage): void {
    if (this.isOpen) this.socket?.send(JSON.stringify(message));
  }

  /** Skips the current wait: pings an open socket or reconnects a closed one immediately. */
  checkConnection(): void {
    if (this.isOpen) this.sendPing();
    else if (this.isStarted) void this.connect();
  }

  private async connect(): Promise<void> {
    this.discardSocket();
    const attemptId = this.attemptId;
    this.setTimer(() => this.handleFailure(), RESPONSE_TIMEOUT_MS);
    try {
      const socket = await this.options.createSocket();
      // A close event follows every error event, so `onclose` handles both.
      socket.onerror = () => undefined;
      if (attemptId === this.attemptId) this.attachSocket(socket);
      else closeSocket(socket);
    } catch {
      if (attemptId === this.attemptId) this.handleFailure();
    }
  }

  private attachSocket(socket: RoomSocket): void {
    this.socket = socket;
    socket.onopen = () => {
      this.isOpen = true;
      this.options.onOpen();
    };
    socket.onmessage = ({ data }) => {
      this.failureCount = 0;
      this.setTimer(() => this.sendPing(), PING_INTERVAL_MS);
      this.options.onMessage(JSON.parse(String(data)) as ServerMessage);
    };
    socket.onclose = () => this.handleFailure();
  }

  private sendPing(): void {
    this.setTimer(() => this.handleFailure(), RESPONSE_TIMEOUT_MS);
    this.send({ type: "ping" });
  }

  private handleFailure(): void {
    this.discardSocket();
    const delayMs = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    this.failureCount += 1;
    // Jitter keeps all clients from reconnecting at the same instant after a server restart.
    this.setTimer(() => void this.connect(), delayMs * (0.5 + Math.random() / 2));
    this.options.onDisconnect();
  }

  private discardSocket(): void {
    clearTimeout(this.timer);
    this.attemptId += 1;
    this.isOpen = false;
    if (!this.socket) return;
    closeSocket(this.socket);
    this.socket = null;
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
