import type { HouseholdPreview } from "@corkwell/schemas/membership";
import type { Database } from "../../database/connection";
import type { HouseholdRow } from "../../database/schema/accounts";
import { ApiError, createNotFoundError } from "../../http/api-error";
import type { CoreServices } from "../../services/core-services";
import { generateCode } from "../../services/tokens";
import { getHousehold, listHouseholdMembers } from "../accounts/account.controller";
import { lockCellar, writeCellar, type CellarWrite } from "../cellar/cellar-writes.controller";
import type { Actor } from "../accounts/sessions.controller";
import { createHousehold } from "../accounts/users.controller";
import { mergeCellar, takeBroughtBottles } from "./cellar-transfers.controller";
import { refreshPlan } from "./plans.controller";

const MAX_MEMBER_COUNT = 12;
const CODE_ATTEMPTS_PER_USER = { name: "household-codes", maxCount: 20, periodSeconds: 900 };

function getHouseholdRow({ transaction, householdId }: CellarWrite): Promise<HouseholdRow> {
  return transaction
    .selectFrom("households")
    .selectAll()
    .where("id", "=", householdId)
    .executeTakeFirstOrThrow();
}

async function resolveInviteCode(database: Database, inviteCode: string): Promise<string> {
  const { id } = await database
    .selectFrom("households")
    .select("id")
    .where("inviteCode", "=", inviteCode)
    .executeTakeFirstOrThrow(() => createNotFoundError("inviteCode", inviteCode));
  return id;
}

/** Rotates the invite code, replaces an owner who is gone, and derives the plan again. */
export async function updateHouseholdAfterDeparture(write: CellarWrite): Promise<void> {
  const members = await listHouseholdMembers(write.transaction, write.householdId);
  const { ownerId } = await getHouseholdRow(write);
  const owner = members.find(({ id }) => id === ownerId) ?? members[0];
  await write.transaction
    .updateTable("households")
    .set({ inviteCode: generateCode(), ownerId: owner?.id })
    .where("id", "=", write.householdId)
    .execute();
  await refreshPlan(write);
}

/** Returns a household whose only member is `userId`: `source` itself, or a new one. */
async function separateMember(source: CellarWrite, userId: string): Promise<CellarWrite> {
  const { transaction, now } = source;
  const members = await listHouseholdMembers(transaction, source.householdId);
  if (!members.some(({ id }) => id === userId)) throw createNotFoundError("Member", userId);
  if (members.length === 1) return source;

  const { trialUsed } = await getHouseholdRow(source);
  const householdId = await createHousehold(transaction, userId);
  await transaction
    .updateTable("households")
    .set({ trialUsed })
    .where("id", "=", householdId)
    .execute();
  await transaction
    .updateTable("users")
    .set({ householdId, householdJoinedAt: now })
    .where("id", "=", userId)
    .execute();
  const target = await lockCellar(transaction, householdId, now);
  await takeBroughtBottles(source, target, userId);
  await refreshPlan(target);
  await updateHouseholdAfterDeparture(source);
  return target;
}

/** A used trial stays used, and a running one continues if `target` has not had its own. */
async function mergeTrial(source: CellarWrite, target: CellarWrite): Promise<void> {
  const { transaction, householdId } = target;
  if (!(await getHouseholdRow(source)).trialUsed || (await getHouseholdRow(target)).trialUsed)
    return;
  await transaction
    .updateTable("households")
    .set({ trialUsed: true })
    .where("id", "=", householdId)
    .execute();
  await transaction
    .updateTable("trials")
    .set({ householdId })
    .where("householdId", "=", source.householdId)
    .execute();
}

export async function previewHousehold(
  services: CoreServices,
  actor: Actor,
  inviteCode: string,
): Promise<HouseholdPreview> {
  await services.rateLimiter.countRequest(CODE_ATTEMPTS_PER_USER, actor.userId);
  const { members, plan } = await getHousehold(
    services,
    await resolveInviteCode(services.database, inviteCode),
  );
  return { memberNames: members.map(({ displayName }) => displayName), plan };
}

/** A member of a shared household leaves it first. Returns the id of the joined household. */
export async function joinHousehold(
  { database, clock, rateLimiter }: CoreServices,
  actor: Actor,
  inviteCode: string,
): Promise<string> {
  await rateLimiter.countRequest(CODE_ATTEMPTS_PER_USER, actor.userId);
  const householdId = await resolveInviteCode(database, inviteCode);
  if (householdId === actor.householdId) return householdId;

  const now = clock.getNow();
  await database.transaction().execute(async (transaction) => {
    // Locking in id order prevents a deadlock between two users who join each other.
    await transaction
      .selectFrom("households")
      .select("id")
      .where("id", "in", [actor.householdId, householdId])
      .orderBy("id")
      .forNoKeyUpdate()
      .execute();
    const target = await lockCellar(
      transaction,
      await resolveInviteCode(transaction, inviteCode),
      now,
    );
    if ((await listHouseholdMembers(transaction, householdId)).length >= MAX_MEMBER_COUNT) {
      throw new ApiError(
        409,
        "household_full",
        `A household has at most ${MAX_MEMBER_COUNT} members`,
      );
    }
    const source = await separateMember(
      await lockCellar(transaction, actor.householdId, now),
      actor.userId,
    );
    await mergeCellar(source.householdId, target, actor.userId);
    await mergeTrial(source, target);
    await transaction
      .updateTable("users")
      .set({ householdId, householdJoinedAt: now })
      .where("householdId", "=", source.householdId)
      .execute();
    await transaction.deleteFrom("households").where("id", "=", source.householdId).execute();
    await refreshPlan(target);
  });
  return householdId;
}

/** Returns the id of the actor's household afterwards. A sole member stays where they are. */
export function leaveHousehold(services: CoreServices, actor: Actor): Promise<string> {
  return writeCellar(
    services,
    actor.householdId,
    async (write) => (await separateMember(write, actor.userId)).householdId,
  );
}

export function removeMember(
  services: CoreServices,
  actor: Actor,
  memberId: string,
): Promise<void> {
  return writeCellar(services, actor.householdId, async (write) => {
    if ((await getHouseholdRow(write)).ownerId !== actor.userId) {
      throw new ApiError(403, "owner_required", `User ${actor.userId} does not own the household`);
    }
    await separateMember(write, memberId);
  });
}
