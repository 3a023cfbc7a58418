import { getEffectivePlanState, PLAN_LIMITS } from "@corkwell/domain/plans";
import type { Account, Household, UserUpdate } from "@corkwell/schemas/accounts";
import type { Database } from "../../database/connection";
import type { CoreServices } from "../../services/core-services";
import { countAiTurns, countBottles } from "../membership/plan-limits.controller";
import type { Actor } from "./sessions.controller";
import { invalidateOpenings } from "../cellar/sync.controller";
import { getUser, updateUser } from "./users.controller";

/** Lists the members, the longest-standing first. */
export async function listHouseholdMembers(
  database: Database,
  householdId: string,
): Promise<Household["members"]> {
  const members = await database
    .selectFrom("users")
    .select(["id", "displayName", "discoverable", "householdJoinedAt as joinedAt"])
    .where("householdId", "=", householdId)
    .where("deletedAt", "is", null)
    .orderBy("householdJoinedAt")
    .execute();
  return members.map((member) => ({ ...member, joinedAt: member.joinedAt.toISOString() }));
}

/** `plan` is the plan in effect now. */
export async function getHousehold(
  { database, clock }: CoreServices,
  householdId: string,
): Promise<Household> {
  const [household, members] = await Promise.all([
    database
      .selectFrom("households")
      .selectAll()
      .where("id", "=", householdId)
      .executeTakeFirstOrThrow(),
    listHouseholdMembers(database, householdId),
  ]);
  const { plan, planStatus, planRenewsAt } = getEffectivePlanState(household, clock.getNow());
  return {
    id: household.id,
    ownerId: household.ownerId,
    inviteCode: household.inviteCode,
    plan,
    planStatus,
    planRenewsAt: planRenewsAt?.toISOString() ?? null,
    trialUsed: household.trialUsed,
    members,
  };
}

export async function getAccount(services: CoreServices, actor: Actor): Promise<Account> {
  const { database, clock } = services;
  const [user, household, bottleCount, aiTurnCount] = await Promise.all([
    getUser(database, actor.userId),
    getHousehold(services, actor.householdId),
    countBottles(database, actor.householdId),
    countAiTurns(database, actor.householdId, clock.getNow()),
  ]);
  return { user, household, usage: { bottleCount, aiTurnCount, ...PLAN_LIMITS[household.plan] } };
}

export async function updateAccount(
  services: CoreServices,
  actor: Actor,
  update: UserUpdate,
): Promise<Account> {
  await updateUser(services.database, actor.userId, update);
  if (update.displayName) await invalidateOpenings(services, actor.userId);
  return getAccount(services, actor);
}
