import type { RoomEvent, ServerMessage } from "@corkwell/schemas/tasting-events";
import { getMemberTastingRow, getRoomSnapshot } from "../controllers/tastings/views.controller";
import type { TastingEventRow } from "../database/schema/tastings";
import type { CoreServices } from "../services/core-services";
import { projectEvent } from "./event-projection";

export interface Connection {
  id: string;
  userId: string;
  send(message: ServerMessage): void;
}

interface Subscription {
  userId: string;
  firstWineOrder: number | null;
  /** Sequence number of the latest event that the subscriber has, through a snapshot or a frame. */
  sequence: number;
}

function isAccessRevoked(event: RoomEvent, userId: string): boolean {
  return event.type === "cancel" || (event.type === "member_left" && event.userId === userId);
}

/**
 * Sends the stored events of one tasting to this process's sockets. Snapshots and deliveries run
 * one at a time, so a subscriber gets each event after its snapshot exactly once and in order.
 */
export class RoomChannel {
  readonly subscriptions = new Map<Connection, Subscription>();
  private lastTask: Promise<unknown> = Promise.resolve();
  private pendingTaskCount = 0;

  constructor(
    private readonly services: CoreServices,
    private readonly tastingId: string,
    /** Called when the channel has neither subscribers nor pending tasks. */
    private readonly onIdle: () => void,
  ) {}

  /** Sends a snapshot of the room, and from then on its events. */
  subscribe(connection: Connection): Promise<void> {
    const { services, tastingId } = this;
    const { userId } = connection;
    return this.runSerially(async () => {
      const tasting = await getRoomSnapshot(services, userId, tastingId);
      const { firstWineOrder } = await getMemberTastingRow(services.database, userId, tastingId);
      this.subscriptions.set(connection, { userId, firstWineOrder, sequence: tasting.sequence });
      connection.send({ type: "join", tastingId, sequence: tasting.sequence, tasting });
    });
  }

  unsubscribe(connection: Connection): Promise<void> {
    return this.runSerially(async () => void this.subscriptions.delete(connection));
  }

  /** Sends all undelivered events. Skips the query if every subscriber has `notifiedSequence`. */
  deliverEvents(notifiedSequence: number): Promise<void> {
    return this.runSerially(async () => {
      const sequences = [...this.subscriptions.values()].map(({ sequence }) => sequence);
      const deliveredSequence = Math.min(...sequences);
      if (deliveredSequence >= notifiedSequence) return;
      const rows = await this.services.database
        .selectFrom("tastingEvents")
        .selectAll()
        .where("tastingId", "=", this.tastingId)
        .where("sequence", ">", deliveredSequence)
        .orderBy("sequence")
        .execute();
      for (const row of rows) this.broadcastEvent(row);
    });
  }

  private broadcastEvent(row: TastingEventRow): void {
    for (const [connection, subscription] of this.subscriptions) {
      if (row.sequence <= subscription.sequence) continue;
      subscription.sequence = row.sequence;
      const event = projectEvent(row, subscription);
      if (event) connection.send({ ...event, tastingId: row.tastingId, sequence: row.sequence });
      if (isAccessRevoked(row.payload, connection.userId)) this.subscriptions.delete(connection);
    }
  }

  private runSerially(task: () => Promise<void>): Promise<void> {
    this.pendingTaskCount += 1;
    const result = this.lastTask.then(task).finally(() => {
      this.pendingTaskCount -= 1;
      if (this.pendingTaskCount === 0 && this.subscriptions.size === 0) this.onIdle();
    });
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}
