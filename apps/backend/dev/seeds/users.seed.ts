import { hash } from "@node-rs/argon2";
import { subDays } from "date-fns/subDays";
import { randomUUID } from "node:crypto";
import type { Actor } from "../../src/controllers/accounts/sessions.controller";
import { createUser } from "../../src/controllers/accounts/users.controller";
import type { Services } from "../../src/services/services";
import { DEMO_LOGIN } from "../demo-login";

/** Maria and Jonas share a household on Decanter. Priya, Inès and Tom are Maria's friends. */
export type DemoUsers = Record<"maria" | "jonas" | "priya" | "ines" | "tom", Actor>;

/** Creates `<mailbox>@corkwell.test` with the demo password. */
export async function createDemoUser(
  { database, clock }: Services,
  mailbox: string,
  displayName: string,
): Promise<Actor> {
  const profile = {
    displayName,
    birthDate: "1988-04-12",
    country: "PT",
    timeZone: "Europe/Lisbon",
  };
  const passwordHash = await hash(DEMO_LOGIN.password);
  return database.transaction().execute(async (transaction) => {
    const userId = await createUser(
      transaction,
      `${mailbox}@corkwell.test`,
      profile,
      subDays(clock.getNow(), 400),
    );
    const user = await transaction
      .updateTable("users")
      .set({ passwordHash, tourDone: true })
      .where("id", "=", userId)
      .returning(["householdId", "currency"])
      .executeTakeFirstOrThrow();
    return { ...user, userId, sessionId: randomUUID() };
  });
}

export async function seedUsers(services: Services): Promise<DemoUsers> {
  const { database, clock } = services;
  const maria = await createDemoUser(services, "maria", "Maria");
  const jonas = await createDemoUser(services, "jonas", "Jonas");
  const priya = await createDemoUser(services, "priya", "Priya");
  const ines = await createDemoUser(services, "ines", "Inès");
  const tom = await createDemoUser(services, "tom", "Tom");

  const { householdId } = maria;
  await database.updateTable("users").set({ householdId }).where("id", "=", jonas.userId).execute();
  await database.deleteFrom("households").where("id", "=", jonas.householdId).execute();

  const createdAt = clock.getNow();
  const follows = [priya, ines, tom].flatMap((friend) => [
    { followerId: maria.userId, targetId: friend.userId, createdAt },
    { followerId: friend.userId, targetId: maria.userId, createdAt },
  ]);
  await database.insertInto("userFollows").values(follows).execute();
  return { maria, jonas: { ...jonas, householdId }, priya, ines, tom };
}
