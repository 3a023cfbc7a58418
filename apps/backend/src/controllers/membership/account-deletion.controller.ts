import { groupItems } from "@corkwell/domain/collections";
import { sql } from "kysely";
import type { Database } from "../../database/connection";
import type { CoreServices } from "../../services/core-services";
import { writeCellar } from "../cellar/cellar-writes.controller";
import type { Actor } from "../accounts/sessions.controller";
import { invalidateOpenings } from "../cellar/sync.controller";
import { updateHouseholdAfterDeparture } from "./households.controller";

/** Hides the user, ends their sessions and passes the household on. A job purges the rest. */
export async function deleteAccount(
  services: CoreServices,
  { userId, householdId }: Actor,
): Promise<void> {
  await writeCellar(services, householdId, async (write) => {
    const { transaction, now } = write;
    const { email } = await transaction
      .updateTable("users")
      .set({ deletedAt: now, discoverable: false, passwordHash: null })
      .where("id", "=", userId)
      .returning("email")
      .executeTakeFirstOrThrow();
    await transaction.deleteFrom("sessions").where("userId", "=", userId).execute();
    await transaction.deleteFrom("emailLinks").where("email", "=", email).execute();
    await transaction
      .deleteFrom("userFollows")
      .where((builder) => builder.or({ followerId: userId, targetId: userId }))
      .execute();
    await transaction
      .updateTable("subscriptions")
      .set({ payerId: null })
      .where("payerId", "=", userId)
      .execute();
    await updateHouseholdAfterDeparture(write);
  });
  await invalidateOpenings(services, userId);
}

/** The household's openings stay for their other participants, without place and photo. */
async function purgeHousehold(transaction: Database, householdId: string): Promise<void> {
  await transaction
    .updateTable("openings")
    .set({ placeName: null })
    .where("householdId", "=", householdId)
    .execute();

  // A photo that another household's bottle shows passes to that household.
  await transaction
    .updateTable("media")
    .from("bottles")
    .set(({ ref }) => ({ householdId: ref("bottles.householdId") }))
    .whereRef("labelImageKey", "=", "key")
    .where("media.householdId", "=", householdId)
    .where("bottles.householdId", "!=", householdId)
    .execute();
  const ownedKeys = transaction
    .selectFrom("media")
    .select("key")
    .where("householdId", "=", householdId);
  for (const table of ["openings", "tastingWines"] as const) {
    await transaction
      .updateTable(table)
      .set({ labelImageKey: null })
      .where("labelImageKey", "in", ownedKeys)
      .execute();
  }
  await transaction.deleteFrom("households").where("id", "=", householdId).execute();
}

/** Foreign keys delete or detach every other row of the user. */
async function purgeUser(transaction: Database, userId: string): Promise<void> {
  await transaction
    .deleteFrom("tastingEvents")
    .where(sql<boolean>`strpos(payload::text, ${userId}) > 0`)
    .execute();
  await transaction.deleteFrom("users").where("id", "=", userId).execute();
}

/** Deletes the openings that have neither a household nor a participant. */
async function purgeOrphanedOpenings(transaction: Database): Promise<void> {
  await transaction
    .deleteFrom("openings")
    .where("householdId", "is", null)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom("openingParticipants")
            .select("userId")
            .whereRef("openingId", "=", "openings.id"),
        ),
      ),
    )
    .execute();
}

export async function purgeDeletedAccounts(services: CoreServices): Promise<void> {
  const { database } = services;
  const users = await database
    .selectFrom("users")
    .select(["id", "householdId"])
    .where("deletedAt", "is not", null)
    .execute();
  for (const [householdId, deletedMembers] of groupItems(users, (user) => user.householdId)) {
    for (const { id } of deletedMembers) await invalidateOpenings(services, id);
    await database.transaction().execute(async (transaction) => {
      for (const { id } of deletedMembers) await purgeUser(transaction, id);
      const remainingUser = await transaction
        .selectFrom("users")
        .select("id")
        .where("householdId", "=", householdId)
        .executeTakeFirst();
      if (!remainingUser) await purgeHousehold(transaction, householdId);
      await purgeOrphanedOpenings(transaction);
    });
  }
}
