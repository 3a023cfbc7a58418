import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { unlimitedRateLimiter } from "../../dev/unlimited-rate-limiter";
import { createLogger } from "../../src/services/logger";
import { setUpTestServer } from "../support/test-server";
import { TASTING_INPUT } from "../tastings/fixtures";

const INITIAL_QUANTITY = 15;
const OPERATION_COUNT = 40;

const server = setUpTestServer({
  rateLimiter: unlimitedRateLimiter,
  logger: createLogger("silent"),
});

async function createMember() {
  const client = await server.signUp();
  const { id: placeId } = await client.createPlace("Basement");
  const { id: bottleId } = await client.createBottle({ quantity: INITIAL_QUANTITY, placeId });
  return Object.assign(client, { placeId, bottleId });
}

const OPERATIONS = [
  async (member, peer) => {
    const inviteCode = (await peer.request("GET", "/me")).body.household?.inviteCode;
    return member.request("POST", "/household/join", { inviteCode });
  },
  (member) => member.request("POST", "/household/leave"),
  (member, peer) => member.request("DELETE", `/household/members/${peer.userId}`),
  (member, peer) => member.request("PUT", `/follows/user/${peer.userId}`),
  (member) => member.request("GET", "/bottles"),
  (member) => member.request("PATCH", "/me", { displayName: "Rui" }),
  (member, { bottleId, placeId }) =>
    member.request("POST", "/tastings", {
      ...TASTING_INPUT,
      placeId,
      wines: [{ name: "Gavi", bottleId }],
    }),
  (member, { bottleId }) => {
    const ids = { operationId: randomUUID(), targetBottleId: randomUUID() };
    return member.request("POST", `/bottles/${bottleId}/moves`, {
      ...ids,
      quantity: 1,
      placeId: null,
      bin: "",
    });
  },
  async (member, { bottleId }) => {
    const id = randomUUID();
    await member.request("POST", "/openings", { id, bottleId, participantIds: [] });
    await member.request("PUT", `/openings/${id}/rating`, { score: 4 });
    return member.request("POST", `/openings/${id}/undo`);
  },
];

it("keeps every bottle while members join, leave and write", async () => {
  const members = await Promise.all(Array.from({ length: 6 }, createMember));
  const step = fc.noBias(fc.tuple(fc.constantFrom(...OPERATIONS), fc.constantFrom(...members)));

  await Promise.all(
    members.map(async (member, seed) => {
      for (const [runOperation, peer] of fc.sample(step, { seed, numRuns: OPERATION_COUNT })) {
        await runOperation(member, peer);
      }
    }),
  );

  const { rows } = await server.services.pool.query(
    "select sum(quantity) + (select count(*) from openings where not undone) as total from bottles",
  );
  expect(rows).toEqual([{ total: members.length * INITIAL_QUANTITY }]);
});
