import { sql } from "kysely";
import { promoteHosts } from "../controllers/tastings/host-promotion.controller";
import {
  expireStalePresences,
  markConnected,
  markDisconnected,
  renewPresences,
  type Presence,
} from "../controllers/tastings/presence.controller";
import type { CoreServices } from "../services/core-services";
import { RoomChannel, type Connection } from "./room-channel";

function createPresence(tastingId: string, connection: Connection): Presence {
  return { tastingId, userId: connection.userId, connectionId: connection.id };
}

/** The rooms that have a socket on this process. */
export class RoomRegistry {
  private readonly channels = new Map<string, RoomChannel>();

  constructor(private readonly services: CoreServices) {}

  async joinRoom(tastingId: string, connection: Connection): Promise<void> {
    await markConnected(this.services, createPresence(tastingId, connection));
    const channel =
      this.channels.get(tastingId) ??
      new RoomChannel(this.services, tastingId, () => this.channels.delete(tastingId));
    this.channels.set(tastingId, channel);
    await channel.subscribe(connection);
  }

  async leaveRooms(connection: Connection): Promise<void> {
    const now = this.services.clock.getNow();
    const departures = [...this.channels]
      .filter(([, channel]) => channel.subscriptions.has(connection))
      .map(async ([tastingId, channel]) => {
        await channel.unsubscribe(connection);
        await markDisconnected(this.services, createPresence(tastingId, connection), now);
      });
    await Promise.all(departures);
  }

  async deliverEvents(tastingId: string, sequence: number): Promise<void> {
    await this.channels.get(tastingId)?.deliverEvents(sequence);
  }

  /** Delivers the events whose notification was lost, such as during a LISTEN outage. */
  async deliverMissedEvents(): Promise<void> {
    if (this.channels.size === 0) return;
    const tastings = await this.services.database
      .selectFrom("tastings")
      .select(["id", "sequence"])
      .where("id", "=", sql<string>`any(${[...this.channels.keys()]})`)
      .execute();
    await Promise.all(tastings.map(({ id, sequence }) => this.deliverEvents(id, sequence)));
  }

  /** Renews this process's members, expires those of dead processes and replaces absent hosts. */
  async refreshPresence(): Promise<void> {
    const { services } = this;
    const presences = [...this.channels].flatMap(([tastingId, { subscriptions }]) =>
      [...subscriptions.keys()].map((connection) => createPresence(tastingId, connection)),
    );
    // An unmatched presence was overwritten by the same member's socket on another device.
    for (const presence of await renewPresences(services, presences)) {
      await markConnected(services, presence);
    }
    await expireStalePresences(services);
    await promoteHosts(services, [...this.channels.keys()]);
  }
}
