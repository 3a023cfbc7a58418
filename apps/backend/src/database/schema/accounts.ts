import type { Plan, PlanStatus } from "@corkwell/domain/plans";
import type { Generated, Selectable } from "kysely";

export interface AccountTables {
  households: {
    id: string;
    ownerId: string;
    inviteCode: string;
    plan: Generated<Plan>;
    planStatus: Generated<PlanStatus>;
    planRenewsAt: Date | null;
    trialUsed: Generated<boolean>;
    /** Incremented by every cellar write. Changed rows are stamped with the new value. */
    version: Generated<number>;
    /** `version` of the latest write that changed a place. */
    placesVersion: Generated<number>;
    /** Part of every sync cursor. Replaced after a restore, because versions then repeat. */
    syncEpoch: Generated<string>;
  };
  users: {
    id: string;
    email: string;
    passwordHash: string | null;
    displayName: string;
    birthYear: number;
    country: string;
    currency: string;
    timeZone: string;
    friendCode: string;
    householdId: string;
    householdJoinedAt: Date;
    discoverable: Generated<boolean>;
    tourDone: Generated<boolean>;
    createdAt: Date;
    deletedAt: Date | null;
  };
  emailLinks: { tokenHash: string; email: string; expiresAt: Date };
  sessions: {
    id: Generated<string>;
    userId: string;
    /** The refresh token that was exchanged most recently. */
    usedRefreshHash: string | null;
    expiresAt: Date;
  };
  sessionTokens: {
    accessHash: string;
    refreshHash: string;
    /** The refresh token that was exchanged for this pair. */
    parentRefreshHash: string | null;
    sessionId: string;
    userId: string;
    accessExpiresAt: Date;
  };
  /** `aiTurns` includes `scans`. */
  usageCounters: { userId: string; month: string; aiTurns: number; scans: number };
  userFollows: { followerId: string; targetId: string; createdAt: Date };
  rateLimits: { key: string; points: number; expire: number | null };
}

export type HouseholdRow = Selectable<AccountTables["households"]>;
export type UserRow = Selectable<AccountTables["users"]>;
