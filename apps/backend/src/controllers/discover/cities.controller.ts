import { findCity, type City } from "@corkwell/domain/cities";
import type { Database } from "../../database/connection";
import { createValidationError } from "../../http/api-error";
import type { CoreServices } from "../../services/core-services";

export async function getUserCity(database: Database, userId: string): Promise<City | null> {
  const row = await database
    .selectFrom("userCities")
    .select("cityId")
    .where("userId", "=", userId)
    .executeTakeFirst();
  return row ? findCity(row.cityId) : null;
}

/** A null `cityId` removes the stored city. */
export async function setUserCity(
  { database, clock }: CoreServices,
  userId: string,
  cityId: number | null,
): Promise<City | null> {
  if (cityId === null) {
    await database.deleteFrom("userCities").where("userId", "=", userId).execute();
    return null;
  }
  const city = findCity(cityId);
  if (!city) throw createValidationError({ cityId: `${cityId} is not the id of a bundled city` });
  const fields = { cityId, selectedAt: clock.getNow() };
  await database
    .insertInto("userCities")
    .values({ userId, ...fields })
    .onConflict((conflict) => conflict.column("userId").doUpdateSet(fields))
    .execute();
  return city;
}
