import type { WineSummary } from "@corkwell/schemas/common";
import type { Report } from "@corkwell/schemas/community";
import type { Generated, Selectable } from "kysely";

export const OPEN_STREET_MAP_ID_PREFIX = "osm:";

interface DismissalRow {
  userId: string;
  targetId: string;
}

interface DiscoverViews {
  /** Users who are discoverable, and neither deleted nor suspended. */
  publishedUsers: { id: string; displayName: string };
  /** Openings that are neither undone nor hidden. Join `publishedUsers` to check the opener. */
  publishedOpenings: WineSummary & { id: string; openedBy: string; openedAt: Date };
  /** Mutual follows, with one row for each direction. */
  friendships: { userId: string; friendId: string; createdAt: Date };
}

export interface DiscoverTables extends DiscoverViews {
  shops: {
    id: Generated<string>;
    name: string;
    lat: number;
    lng: number;
    address: Generated<string>;
    hoursText: Generated<string>;
    featured: Generated<string[]>;
    /** The shop's id in an imported file, such as "osm:node/123". */
    externalId: string | null;
  };
  shopFollows: { followerId: string; targetId: string; createdAt: Date };
  userBlocks: { blockerId: string; targetId: string; createdAt: Date };
  /** `cityId` is the GeoNames id of a bundled city. */
  userCities: { userId: string; cityId: number; selectedAt: Date };
  dismissedWines: DismissalRow;
  dismissedShops: DismissalRow;
  dismissedUsers: DismissalRow;
  reports: Pick<Report, "reason" | "details"> & {
    id: Generated<number>;
    reporterId: string;
    reportedUserId: string;
    openingId: string | null;
    createdAt: Date;
    resolvedAt: Date | null;
  };
  /** Written by staff only. */
  suspendedUsers: { userId: string };
  /** Written by staff only. */
  hiddenOpenings: { openingId: string };
}

export type ShopRow = Selectable<DiscoverTables["shops"]>;
