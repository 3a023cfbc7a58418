import { getEffectivePlanState, type Plan } from "@corkwell/domain/plans";
import { sql } from "kysely";
import type { Database } from "../../database/connection";
import { ApiError } from "../../http/api-error";
import type { CoreServices } from "../../services/core-services";

/** A transaction that holds the lock on one household row. */
export interface CellarWrite {
  transaction: Database;
  householdId: string;
  /** The value to stamp on every changed bottle and opening. */
  version: number;
  plan: Plan;
  now: Date;
}

/** Locks the household row and increments its version, so that versions commit in order. */
export async function lockCellar(
  transaction: Database,
  householdId: string,
  now: Date,
): Promise<CellarWrite> {
  const household = await transaction
    .updateTable("households")
    .set({ version: sql`version + 1` })
    .where("id", "=", householdId)
    .returningAll()
    .executeTakeFirst();
  if (!household) {
    // A 5xx keeps the write in the phone's queue, and its retry reaches the user's new household.
    throw new ApiError(
      503,
      "household_changed",
      `Household ${householdId} was merged during the request`,
    );
  }
  const { plan } = getEffectivePlanState(household, now);
  return { transaction, householdId, version: household.version, plan, now };
}

export function writeCellar<Result>(
  { database, clock }: CoreServices,
  householdId: string,
  work: (write: CellarWrite) => Promise<Result>,
): Promise<Result> {
  return database
    .transaction()
    .execute(async (transaction) =>
      work(await lockCellar(transaction, householdId, clock.getNow())),
    );
}

/** Records `operationId`. Returns false if it was recorded before, which marks a replay. */
export async function claimOperation(
  transaction: Database,
  userId: string,
  operationId: string | undefined,
): Promise<boolean> {
  if (!operationId) return true;
  const claim = await transaction
    .insertInto("appliedOperations")
    .values({ userId, id: operationId })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  return claim !== undefined;
}
