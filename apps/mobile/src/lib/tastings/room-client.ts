import type { RoomCommand, ServerMessage } from "@corkwell/schemas/tasting-events";
import type { Tasting } from "@corkwell/schemas/tastings";
import { createStore } from "zustand/vanilla";
import { CommandQueue, type QueueStorage } from "./command-queue";
import { ReconnectingSocket, type RoomSocket } from "./reconnecting-socket";
import { applyOwnCommands, applyRoomEvent } from "./room-reducer";

/** A note is persisted on every keystroke and sent after this much idle time. */
export const NOTE_DEBOUNCE_MS = 600;
export const RETRY_DELAY_MS = 2_000;
const RETRYABLE_ERROR_CODES = ["rate_limited", "database_unavailable", "internal_error"];

type WithoutEventId<Command> = Command extends unknown ? Omit<Command, "eventId"> : never;
export type RoomCommandInput = WithoutEventId<RoomCommand>;
type SequencedMessage = Extract<ServerMessage, { sequence: number }>;
type ErrorMessage = Extract<ServerMessage, { type: "error" }>;

export type RoomClosure = "cancelled" | "removed" | "not_found";

export interface RoomClientState {
  /** The open room as the server last confirmed it. */
  tasting: Tasting | null;
  connectionStatus: "connecting" | "connected" | "reconnecting";
  /** Why the user has no access to the open room, or null while they have access. */
  closure: RoomClosure | null;
  pendingCommands: readonly RoomCommand[];
}

export interface RoomClientOptions {
  userId: string;
  storage: QueueStorage;
  createSocket: () => Promise<RoomSocket>;
  createEventId: () => string;
  onCommandStored: (command: RoomCommand) => void;
  onCommandRefused: (command: RoomCommand, code: string) => void;
}

const NO_ROOM_STATE = { tasting: null, connectionStatus: "connecting", closure: null } as const;

/**
 * One account's connection to tasting rooms. The socket runs while a room is open or a command
 * is unacknowledged. Commands are sent one at a time, so a retry never overtakes a later command.
 */
export class RoomClient {
  readonly store = createStore<RoomClientState>(() => ({ ...NO_ROOM_STATE, pendingCommands: [] }));
  private readonly queue: CommandQueue;
  private readonly socket: ReconnectingSocket;
  private readonly queueLoaded: Promise<void>;
  private isRunning = false;
  private tastingId: string | null = null;
  private joinEventId: string | null = null;
  private inFlightCommand: RoomCommand | null = null;
  private sendTimer: ReturnType<typeof setTimeout> | undefined;
  private joinTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: RoomClientOptions) {
    this.queue = new CommandQueue(options.storage);
    this.queueLoaded = this.queue.load();
    this.socket = new ReconnectingSocket({
      createSocket: options.createSocket,
      onOpen: () => this.handleOpen(),
      onMessage: (message) => this.handleMessage(message),
      onDisconnect: () => this.handleDisconnect(),
    });
  }

  /** Sends the commands that an earlier run of the app left on disk. */
  async start(): Promise<void> {
    this.isRunning = true;
    await this.queueLoaded;
    this.handleQueueChange();
  }

  stop(): void {
    this.isRunning = false;
    clearTimeout(this.sendTimer);
    clearTimeout(this.joinTimer);
    this.socket.stop();
  }

  openRoom(tastingId: string): void {
    if (this.tastingId !== null) this.closeRoom(this.tastingId);
    this.tastingId = tastingId;
    this.updateSocket();
    this.sendJoin();
  }

  closeRoom(tastingId: string): void {
    if (this.tastingId !== tastingId) return;
    this.tastingId = null;
    this.store.setState(NO_ROOM_STATE);
    // Closing the socket tells the server that the member is no longer present.
    this.socket.stop();
    this.updateSocket();
  }

  /** Call when the app returns to the foreground or the network comes back. */
  checkConnection(): void {
    this.socket.checkConnection();
  }

  /** Resolves when the command is queued on disk, not when the server has acknowledged it. */
  async submitCommand(command: RoomCommandInput): Promise<void> {
    await this.queueLoaded;
    const persisted = this.queue.add({ ...command, eventId: this.options.createEventId() });
    this.handleQueueChange();
    this.scheduleSend(command.type === "note" ? NOTE_DEBOUNCE_MS : 0);
    await persisted;
  }

  private updateSocket(): void {
    const isNeeded = this.tastingId !== null || this.queue.commands.length > 0;
    if (this.isRunning && isNeeded) this.socket.start();
    else this.socket.stop();
  }

  private handleQueueChange(): void {
    this.store.setState({ pendingCommands: this.queue.commands });
    this.updateSocket();
  }

  private handleOpen(): void {
    this.inFlightCommand = null;
    this.sendJoin();
    this.sendNextCommand();
  }

  private handleDisconnect(): void {
    if (this.tastingId !== null) this.store.setState({ connectionStatus: "reconnecting" });
    this.queue.removeHostCommands();
    this.handleQueueChange();
  }

  private sendJoin(): void {
    if (this.tastingId === null || !this.socket.isOpen) return;
    this.joinEventId = this.options.createEventId();
    this.socket.send({ type: "join", tastingId: this.tastingId, eventId: this.joinEventId });
  }

  private scheduleSend(delayMs: number): void {
    clearTimeout(this.sendTimer);
    this.sendTimer = setTimeout(() => this.sendNextCommand(), delayMs);
  }

  private sendNextCommand(): void {
    const [command] = this.queue.commands;
    if (!command || this.inFlightCommand || !this.socket.isOpen) return;
    this.inFlightCommand = command;
    this.socket.send(command);
  }

  private handleMessage(message: ServerMessage): void {
    if (message.type === "ack") this.handleAck(message.eventId);
    else if (message.type === "error") this.handleError(message);
    else if (message.type !== "pong" && message.tastingId === this.tastingId) {
      this.handleRoomMessage(message);
    }
  }

  private handleAck(eventId: string): void {
    const command = this.takeInFlightCommand(eventId);
    if (!command) return;
    // The ack can arrive before the command's event, so the confirmed state is updated here too.
    this.store.setState(({ tasting }) => ({
      tasting: tasting && applyOwnCommands(tasting, [command], this.options.userId),
    }));
    this.dequeueCommand(command);
    this.options.onCommandStored(command);
  }

  private handleError({ eventId, code }: ErrorMessage): void {
    const isRetryable = RETRYABLE_ERROR_CODES.includes(code);
    const command = this.takeInFlightCommand(eventId);
    if (command && isRetryable) {
      this.scheduleSend(RETRY_DELAY_MS);
    } else if (command) {
      this.dequeueCommand(command);
      this.options.onCommandRefused(command, code);
    } else if (eventId === this.joinEventId && isRetryable) {
      this.store.setState({ connectionStatus: "reconnecting" });
      this.joinTimer = setTimeout(() => this.sendJoin(), RETRY_DELAY_MS);
    } else if (eventId === this.joinEventId) {
      this.store.setState(({ closure }) => ({ closure: closure ?? "not_found" }));
    }
  }

  private handleRoomMessage(message: SequencedMessage): void {
    if (message.type === "join") {
      this.store.setState({ tasting: message.tasting, connectionStatus: "connected" });
    } else if (message.type === "edit") {
      this.sendJoin();
    } else if (message.type === "cancel") {
      this.store.setState({ closure: "cancelled" });
    } else if (message.type === "member_left" && message.userId === this.options.userId) {
      this.store.setState({ closure: "removed" });
    } else {
      this.store.setState(({ tasting }) => ({
        tasting: tasting && { ...applyRoomEvent(tasting, message), sequence: message.sequence },
      }));
    }
  }

  private takeInFlightCommand(eventId: string | null): RoomCommand | null {
    const command = this.inFlightCommand;
    if (command?.eventId !== eventId) return null;
    this.inFlightCommand = null;
    return command;
  }

  private dequeueCommand(command: RoomCommand): void {
    // If this write fails the command is resent after a restart, and the server ignores the replay.
    this.queue.remove(command.eventId).catch(() => undefined);
    this.handleQueueChange();
    this.sendNextCommand();
  }
}
