import type { WineSummary } from "@corkwell/schemas/common";
import type { RoomEvent } from "@corkwell/schemas/tasting-events";
import type { TastingStatus } from "@corkwell/schemas/tastings";
import type { Generated, Selectable } from "kysely";

export interface TastingTables {
  tastings: {
    id: string;
    hostId: string | null;
    /** The user who entered the flight, and therefore knows the wines of a blind tasting. */
    authorId: string | null;
    name: string;
    placeId: string | null;
    /** A copy for when the place's household is deleted. Until then `places.name` is shown. */
    placeName: string | null;
    /** Null once the tasting is cancelled. */
    code: string | null;
    status: Generated<TastingStatus>;
    blind: boolean;
    startsAt: Date;
    wineCount: Generated<number>;
    currentWineOrder: Generated<number>;
    /** Sequence number of the latest event. */
    sequence: Generated<number>;
    endedAt: Date | null;
    wineOfNightId: string | null;
    /** Number of members at the end. */
    tasterCount: number | null;
  };
  tastingWines: WineSummary & {
    id: Generated<string>;
    tastingId: string;
    flightOrder: number;
    bottleId: string | null;
    wineKey: string;
    aromas: string[];
    revealed: Generated<boolean>;
    /** Anonymous, ascending copy of the scores at the end. It outlives a purged user's ratings. */
    finalScores: Generated<number[]>;
  };
  tastingMembers: {
    tastingId: string;
    userId: string;
    joinedAt: Date;
    joinOrder: Generated<number>;
    /** The current wine's order when a late guest joined; null for a member since before the start. */
    firstWineOrder: number | null;
    /** The socket that last reported this member as present, or null while disconnected. */
    connectionId: string | null;
    lastSeenAt: Date | null;
  };
  tastingInvitations: { tastingId: string; userId: string };
  /** Guests whom the host removed. They cannot rejoin by code until invited again. */
  tastingBans: { tastingId: string; userId: string };
  tastingEvents: {
    tastingId: string;
    sequence: number;
    payload: RoomEvent;
    /** Sender and `eventId` of the socket command that caused the event. */
    userId: string | null;
    eventId: string | null;
    /** True if only `userId` may receive the score or note in `payload`. */
    isPrivate: boolean;
    /** Order of the wine that the event concerns, if any. */
    wineOrder: number | null;
    currentWineOrder: number;
    createdAt: Date;
  };
}

export type TastingRow = Selectable<TastingTables["tastings"]>;
export type TastingWineRow = Selectable<TastingTables["tastingWines"]>;
export type TastingMemberRow = Selectable<TastingTables["tastingMembers"]>;
export type TastingEventRow = Selectable<TastingTables["tastingEvents"]>;
