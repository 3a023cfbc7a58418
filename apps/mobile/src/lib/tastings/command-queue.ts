import {
  clientMessageSchema,
  type ClientMessage,
  type RatingCommand,
  type RoomCommand,
} from "@corkwell/schemas/tasting-events";

/** One persistent string value. */
export interface QueueStorage {
  read: () => Promise<string | null>;
  write: (value: string) => Promise<void>;
}

export function isRatingCommand(command: ClientMessage): command is RatingCommand {
  return command.type === "score" || command.type === "note";
}

/** A corrupt `json` is treated as an empty queue, so that it cannot block later commands. */
function parseStoredCommands(json: string | null): RatingCommand[] {
  try {
    return clientMessageSchema
      .array()
      .parse(JSON.parse(json ?? "[]"))
      .filter(isRatingCommand);
  } catch {
    return [];
  }
}

/**
 * Commands that the server has not acknowledged, oldest first. Only scores and notes are
 * persisted: a host command that ran minutes late would surprise the room.
 * Each mutation updates `commands` synchronously and resolves once it is on disk.
 */
export class CommandQueue {
  commands: readonly RoomCommand[] = [];

  constructor(private readonly storage: QueueStorage) {}

  async load(): Promise<void> {
    const storedCommands = parseStoredCommands(await this.storage.read());
    this.commands = [...storedCommands, ...this.commands];
  }

  /** Replaces a queued score or note for the same wine, because only the latest value matters. */
  add(command: RoomCommand): Promise<void> {
    const remainingCommands = this.commands.filter((queued) => !isSuperseded(queued, command));
    return this.setCommands([...remainingCommands, command]);
  }

  remove(eventId: string): Promise<void> {
    return this.setCommands(this.commands.filter((command) => command.eventId !== eventId));
  }

  removeHostCommands(): void {
    this.commands = this.commands.filter(isRatingCommand);
  }

  private setCommands(commands: readonly RoomCommand[]): Promise<void> {
    this.commands = commands;
    return this.storage.write(JSON.stringify(commands.filter(isRatingCommand)));
  }
}

function isSuperseded(queued: RoomCommand, command: RoomCommand): boolean {
  return (
    isRatingCommand(queued) &&
    queued.type === command.type &&
    queued.tastingWineId === command.tastingWineId
  );
}
