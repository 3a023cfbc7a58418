import { getCountryCurrency } from "@corkwell/domain/countries";
import type { Companion, SignUpProfile, User, UserUpdate } from "@corkwell/schemas/accounts";
import { randomUUID } from "node:crypto";
import type { Database } from "../../database/connection";
import { generateCode } from "../../services/tokens";

export async function getUser(database: Database, userId: string): Promise<User> {
  const { passwordHash, createdAt, ...user } = await database
    .selectFrom("users")
    .select(["id", "email", "displayName", "birthYear", "country", "currency", "timeZone"])
    .select(["householdId", "discoverable", "tourDone", "friendCode", "passwordHash", "createdAt"])
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();
  return { ...user, hasPassword: passwordHash !== null, createdAt: createdAt.toISOString() };
}

/** Creates an empty household and returns its id. */
export async function createHousehold(transaction: Database, ownerId: string): Promise<string> {
  const id = randomUUID();
  await transaction
    .insertInto("households")
    .values({ id, ownerId, inviteCode: generateCode() })
    .execute();
  return id;
}

/** Creates a user in a household of their own, and returns the user's id. */
export async function createUser(
  transaction: Database,
  email: string,
  profile: SignUpProfile,
  now: Date,
): Promise<string> {
  const id = randomUUID();
  await transaction
    .insertInto("users")
    .values({
      id,
      email,
      displayName: profile.displayName,
      birthYear: Number(profile.birthDate.slice(0, 4)),
      country: profile.country,
      currency: getCountryCurrency(profile.country),
      timeZone: profile.timeZone,
      friendCode: generateCode(),
      householdId: await createHousehold(transaction, id),
      householdJoinedAt: now,
      createdAt: now,
    })
    .execute();
  return id;
}

export async function updateUser(
  database: Database,
  userId: string,
  update: UserUpdate,
): Promise<void> {
  if (Object.keys(update).length === 0) return;
  await database.updateTable("users").set(update).where("id", "=", userId).execute();
}

/** Lists the other members of the household and the mutual follows of `userId`. */
export async function listCompanions(
  database: Database,
  { userId, householdId }: { userId: string; householdId: string },
): Promise<Companion[]> {
  const otherUsers = database
    .selectFrom("users")
    .select(["id", "displayName", "householdId"])
    .where("id", "!=", userId)
    .where("deletedAt", "is", null);
  const mutualFollows = otherUsers
    .innerJoin("friendships", "friendId", "users.id")
    .where("friendships.userId", "=", userId);
  const users = await otherUsers
    .where("householdId", "=", householdId)
    .union(mutualFollows)
    .orderBy("displayName")
    .execute();
  return users.map((user) => ({
    id: user.id,
    displayName: user.displayName,
    relation: user.householdId === householdId ? "household" : "friend",
  }));
}
