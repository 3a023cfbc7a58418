import { CITIES } from "@corkwell/domain/cities";
import { subHours } from "date-fns/subHours";
import { randomUUID } from "node:crypto";
import { createBottle } from "../../src/controllers/cellar/bottles.controller";
import { getCurrentPick } from "../../src/controllers/daily-picks/picks.controller";
import { setUserCity } from "../../src/controllers/discover/cities.controller";
import { followTarget } from "../../src/controllers/discover/follows.controller";
import { openBottle, rateOpening } from "../../src/controllers/cellar/openings.controller";
import type { Actor } from "../../src/controllers/accounts/sessions.controller";
import { saveQuizAnswers } from "../../src/controllers/taste/taste.controller";
import { updateUser } from "../../src/controllers/accounts/users.controller";
import type { Services } from "../../src/services/services";
import { DEMO_MEMBERS, type DemoMember, type DemoWine } from "./demo-community";
import { DEMO_HOURS, DEMO_SHOPS } from "./demo-shops";
import { featureWine } from "./featured-wines";
import { createDemoUser, type DemoUsers } from "./users.seed";

/** Maria follows this shop, and it features her daily pick of the day of seeding. */
const FOLLOWED_SHOP_NAME = "O Decantador";

/** Returns the shop ids by name. */
async function seedShops(services: Services): Promise<Map<string, string>> {
  const rows = DEMO_SHOPS.map(([name, address, lat, lng, featured], index) => ({
    name,
    address,
    lat,
    lng,
    featured,
    hoursText: DEMO_HOURS[index % DEMO_HOURS.length],
  }));
  const shops = await services.database.insertInto("shops").values(rows).returningAll().execute();
  return new Map(shops.map(({ id, name }) => [name, id]));
}

async function seedCity(services: Services, { userId }: Actor, cityName: string): Promise<void> {
  await setUserCity(services, userId, CITIES.find(({ name }) => name === cityName)!.id);
}

async function seedWine(services: Services, actor: Actor, demoWine: DemoWine): Promise<void> {
  const [producer, name, vintage, region, country, colour, opening] = demoWine;
  const wine = { producer, name, vintage, region, country, colour };
  const bottle = await createBottle(services, actor, { id: randomUUID(), ...wine, quantity: 3 });
  if (!opening) return;
  const [ageInHours, score] = opening;
  const id = randomUUID();
  const openedAt = subHours(services.clock.getNow(), ageInHours).toISOString();
  await openBottle(services, actor, { id, bottleId: bottle.id, participantIds: [], openedAt });
  if (score === null) return;
  await rateOpening(services, actor, id, { score, note: "", updatedAt: openedAt });
}

async function seedMember(
  services: Services,
  actor: Actor,
  { cityName, styles, wines }: DemoMember,
): Promise<void> {
  const { database } = services;
  await updateUser(database, actor.userId, { discoverable: true });
  await seedCity(services, actor, cityName);
  if (styles) {
    await saveQuizAnswers(database, actor, { styles, sweetness: 1, body: 3, budgetMax: 30 });
  }
  for (const wine of wines) await seedWine(services, actor, wine);
}

export async function seedDiscover(services: Services, users: DemoUsers): Promise<void> {
  const shopIds = await seedShops(services);
  const pick = await getCurrentPick(services, users.maria.userId);
  await featureWine(services, FOLLOWED_SHOP_NAME, pick.wine);
  const followShop = ({ userId }: Actor, shopName: string): Promise<void> =>
    followTarget(services, userId, { targetType: "shop", targetId: shopIds.get(shopName)! });
  await seedCity(services, users.maria, "Lisbon");
  await followShop(users.maria, FOLLOWED_SHOP_NAME);

  const actors: Record<string, Actor> = { ...users };
  for (const member of DEMO_MEMBERS) {
    const { mailbox, displayName } = member;
    actors[mailbox] ??= await createDemoUser(services, mailbox, displayName);
    await seedMember(services, actors[mailbox], member);
  }
  for (const { mailbox, followedMailboxes, followedShopNames } of DEMO_MEMBERS) {
    const actor = actors[mailbox]!;
    for (const shopName of followedShopNames) await followShop(actor, shopName);
    for (const followedMailbox of followedMailboxes) {
      const targetId = actors[followedMailbox]!.userId;
      await followTarget(services, actor.userId, { targetType: "user", targetId });
    }
  }
}
