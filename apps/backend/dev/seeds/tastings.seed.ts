import type { RoomCommand } from "@corkwell/schemas/tasting-events";
import type { Tasting } from "@corkwell/schemas/tastings";
import { addDays } from "date-fns/addDays";
import { set } from "date-fns/set";
import { randomUUID } from "node:crypto";
import { listPlaces } from "../../src/controllers/cellar/places.controller";
import { executeCommand } from "../../src/controllers/tastings/commands.controller";
import { inviteGuests, joinTasting } from "../../src/controllers/tastings/members.controller";
import { createTasting, startTasting } from "../../src/controllers/tastings/tastings.controller";
import type { Services } from "../../src/services/services";
import { DEMO_TASTINGS, type DemoTasting } from "./demo-tastings";
import type { DemoUsers } from "./users.seed";

async function createDemoTasting(
  services: Services,
  users: DemoUsers,
  demo: DemoTasting,
): Promise<Tasting> {
  const host = users[demo.host];
  const places = await listPlaces(services.database, host.householdId);
  const bottles = await services.database
    .selectFrom("bottles")
    .select(["id", "producer", "vintage"])
    .where("householdId", "=", host.householdId)
    .execute();
  const tasting = await createTasting(services, host, {
    name: demo.name,
    blind: demo.blind,
    startsAt: services.clock.getNow().toISOString(),
    placeId: places.find(({ name }) => name === "Home")?.id,
    wines: demo.wines.map(([producer, name, vintage]) => ({
      producer,
      name,
      vintage,
      bottleId: bottles.find((bottle) => bottle.producer === producer && bottle.vintage === vintage)
        ?.id,
    })),
  });
  for (const member of demo.members) await joinTasting(services, users[member], tasting.code);
  const inviteeIds = (demo.invitees ?? []).map((invitee) => users[invitee].userId);
  return inviteGuests(services, host, tasting.id, inviteeIds);
}

/** Plays the wines that have scores, and ends the tasting if that is all of them. */
async function playDemoTasting(
  services: Services,
  users: DemoUsers,
  demo: DemoTasting,
  tasting: Tasting,
): Promise<void> {
  const sendCommand = (sender: keyof DemoUsers, fields: object): Promise<void> =>
    executeCommand(services, users[sender].userId, {
      tastingId: tasting.id,
      eventId: randomUUID(),
      ...fields,
    } as RoomCommand);

  await startTasting(services, users[demo.host], tasting.id);
  for (const [wineIndex, [, , , scores = [], notes = []]] of demo.wines.entries()) {
    const tastingWineId = tasting.wines[wineIndex]?.id;
    for (const [memberIndex, member] of demo.members.entries()) {
      const [score, note] = [scores[memberIndex], notes[memberIndex]];
      if (score) await sendCommand(member, { type: "score", tastingWineId, score });
      if (note) await sendCommand(member, { type: "note", tastingWineId, note });
    }
    const nextWine = demo.wines[wineIndex + 1];
    if (nextWine && !nextWine[3]) return;
    await sendCommand(demo.host, { type: "reveal", tastingWineId });
    await sendCommand(demo.host, nextWine ? { type: "next", tastingWineId } : { type: "end" });
  }
}

export async function seedTastings(services: Services, users: DemoUsers): Promise<void> {
  const now = services.clock.getNow();
  for (const demo of DEMO_TASTINGS) {
    const startsAt =
      demo.dayOffset === 0
        ? now
        : set(addDays(now, demo.dayOffset), { hours: 19, minutes: 30, seconds: 0 });
    const servicesAtStart = { ...services, clock: { getNow: () => startsAt } };
    const tasting = await createDemoTasting(servicesAtStart, users, demo);
    if (demo.dayOffset <= 0) await playDemoTasting(servicesAtStart, users, demo, tasting);
  }
}
