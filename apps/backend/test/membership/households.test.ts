import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { uploadImage } from "../../dev/media-client";
import { updateBottle } from "../../src/controllers/cellar/bottle-updates.controller";
import { authenticateAccessToken } from "../../src/controllers/accounts/sessions.controller";
import { SAMPLE_IMAGE } from "../support/sample-resources";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer();

/** The owner has 6 Barolo in "Basement". The member brings 3 Chablis in "basement". */
async function createSharedHousehold() {
  const [owner, member] = [
    await server.signUp({ displayName: "Ana" }),
    await server.signUp({ displayName: "Ben" }),
  ];
  const place = await owner.createPlace("Basement");
  const ownerBottle = await owner.createBottle({ quantity: 6, placeId: place.id });
  const memberBottle = await member.createBottle({
    name: "Chablis",
    quantity: 3,
    placeId: (await member.createPlace("basement")).id,
  });
  server.clock.advanceTime({ minutes: 1 });
  await member.joinHousehold(owner);
  return { owner, member, place, ownerBottle, memberBottle };
}

function leaveHousehold(client) {
  return client.fetchBody("POST", "/household/leave");
}

function addStock(client, bottle, quantity) {
  return client.fetchBody("POST", `/bottles/${bottle.id}/additions`, {
    operationId: randomUUID(),
    quantity,
  });
}

function moveStock(client, bottle, targetBottleId, quantity) {
  const move = { operationId: randomUUID(), targetBottleId, quantity, placeId: null, bin: "B4" };
  return client.fetchBody("POST", `/bottles/${bottle.id}/moves`, move);
}

describe("joining", () => {
  it("brings the bottles and merges places of the same name", async () => {
    const { owner, place, memberBottle } = await createSharedHousehold();

    expect(await owner.getBottle(memberBottle.id)).toMatchObject({ placeId: place.id });
    expect((await owner.fetchBody("GET", "/places")).places).toEqual([place]);
  });

  it("answers 503 to an edit that was authenticated before the join", async () => {
    const member = await server.signUp();
    const { id, updatedAt } = await member.createBottle();
    const actor = await authenticateAccessToken(server.services, member.session.accessToken);
    await member.joinHousehold(await server.signUp());

    const edit = updateBottle(server.services, actor, id, { bin: "B4", updatedAt });

    await expect(edit).rejects.toMatchObject({ status: 503, code: "household_changed" });
  });

  it("works over the bottle limit", async () => {
    const [owner, member] = [await server.signUp(), await server.signUp()];
    await owner.createBottle({ quantity: 80 });
    await member.createBottle({ quantity: 80 });

    await member.joinHousehold(owner);

    expect((await owner.getAccount()).usage.bottleCount).toBe(160);
  });

  it("accepts a code in lower case with a hyphen", async () => {
    const { household } = await (await server.signUp()).getAccount();
    const inviteCode = household.inviteCode.toLowerCase().replace(/^..../, "$&-");

    expect(
      await (await server.signUp()).fetchBody("POST", "/household/join", { inviteCode }),
    ).toMatchObject({ id: household.id });
  });

  it("takes only the brought bottles from one shared household to another", async () => {
    const { member } = await createSharedHousehold();
    const host = await server.signUp();

    await member.joinHousehold(host);

    expect((await host.fetchBody("GET", "/bottles")).bottles).toMatchObject([{ name: "Chablis" }]);
  });

  it("leaves one household when two users join each other at once", async () => {
    const [first, second] = [await server.signUp(), await server.signUp()];

    await Promise.allSettled([first.joinHousehold(second), second.joinHousehold(first)]);

    expect((await first.getAccount()).household.members).toHaveLength(2);
  });

  it("limits the attempts to guess a code", async () => {
    const client = await server.signUp();
    const guessCode = () =>
      client.request("POST", "/household/preview", { inviteCode: "AAAAAAAA" });
    for (let count = 0; count < 20; count++) await guessCode();

    expect((await guessCode()).status).toBe(429);
  });
});

describe("leaving", () => {
  it("takes what remains of the brought bottles, with their place", async () => {
    const { owner, member, memberBottle } = await createSharedHousehold();
    await owner.openBottle(memberBottle.id);

    await leaveHousehold(member);

    expect(await member.fetchBody("GET", "/bottles")).toMatchObject({
      bottles: [{ id: memberBottle.id, quantity: 2 }],
      places: [{ name: "Basement" }],
    });
  });

  it("leaves the stock that was added to a brought row", async () => {
    const { owner, member, memberBottle } = await createSharedHousehold();
    await owner.fetchBody("POST", `/bottles/${memberBottle.id}/additions`, {
      operationId: randomUUID(),
      quantity: 12,
    });

    await leaveHousehold(member);

    expect(await owner.getBottle(memberBottle.id)).toMatchObject({ quantity: 12 });
    expect((await member.getAccount()).usage.bottleCount).toBe(3);
  });

  it("leaves the stock that replaced brought bottles after they were opened", async () => {
    const { owner, member, memberBottle } = await createSharedHousehold();
    await owner.openBottle(memberBottle.id);
    await addStock(owner, memberBottle, 6);

    await leaveHousehold(member);

    expect((await member.getAccount()).usage.bottleCount).toBe(2);
  });

  it("takes no more than was brought after a move has split the row", async () => {
    const { owner, member, memberBottle } = await createSharedHousehold();
    await addStock(owner, memberBottle, 3);
    await moveStock(owner, memberBottle, randomUUID(), 2);

    await leaveHousehold(member);

    expect((await member.getAccount()).usage.bottleCount).toBe(3);
  });

  it("takes brought bottles that were moved into another row", async () => {
    const { owner, member, memberBottle } = await createSharedHousehold();
    await moveStock(owner, memberBottle, (await owner.createBottle({ name: "Chablis" })).id, 3);

    await leaveHousehold(member);

    expect((await member.getAccount()).usage.bottleCount).toBe(3);
  });

  it("lets the household undo the opening of a bottle whose row has left", async () => {
    const { owner, member, memberBottle } = await createSharedHousehold();
    const opening = await owner.openBottle(memberBottle.id);
    await leaveHousehold(member);

    await owner.undoOpening(opening.id);

    expect((await owner.fetchBody("GET", "/bottles")).bottles).toMatchObject([
      { name: "Barolo" },
      { name: "Chablis", quantity: 1 },
    ]);
  });

  it("lets the household reuse the photo of a row that was split", async () => {
    const { owner, member, memberBottle } = await createSharedHousehold();
    const photo = await uploadImage(member, SAMPLE_IMAGE);
    const edit = { ...photo, updatedAt: server.clock.getTimestamp() };
    await member.fetchBody("PATCH", `/bottles/${memberBottle.id}`, edit);
    await addStock(owner, memberBottle, 1);

    await leaveHousehold(member);

    expect(await owner.createBottle(photo)).toMatchObject(photo);
  });

  it("leaves the stock that an edit added after the brought bottles were drunk", async () => {
    const { owner, member, memberBottle } = await createSharedHousehold();
    for (const quantity of [0, 2]) {
      await owner.fetchBody("PATCH", `/bottles/${memberBottle.id}`, {
        quantity,
        updatedAt: server.clock.getTimestamp(),
      });
    }

    await leaveHousehold(member);

    expect((await member.getAccount()).usage.bottleCount).toBe(0);
  });

  it("ends access at once", async () => {
    const { member, ownerBottle } = await createSharedHousehold();

    await leaveHousehold(member);

    await expect(member.getBottle(ownerBottle.id)).rejects.toThrow("404");
  });

  it("reports the taken bottles as deleted to the other members", async () => {
    const { owner, member, memberBottle } = await createSharedHousehold();
    const { cursor } = await owner.fetchBody("GET", "/bottles");

    await leaveHousehold(member);

    expect((await owner.fetchBody("GET", `/bottles?cursor=${cursor}`)).deletedIds).toEqual([
      memberBottle.id,
    ]);
  });

  it("reports no deletion after the member returns", async () => {
    const { owner, member } = await createSharedHousehold();
    await leaveHousehold(member);

    await member.joinHousehold(owner);

    expect((await owner.fetchBody("GET", "/bottles")).deletedIds).toEqual([]);
  });

  it("rotates the invite code", async () => {
    const { member } = await createSharedHousehold();
    const { inviteCode } = (await member.getAccount()).household;

    await leaveHousehold(member);

    expect((await member.request("POST", "/household/join", { inviteCode })).status).toBe(404);
  });

  it("takes the payer's subscription along", async () => {
    const { owner, member } = await createSharedHousehold();
    await member.purchasePlan("sommelier");

    expect(await leaveHousehold(member)).toMatchObject({ plan: "sommelier" });
    expect((await owner.getAccount()).household.plan).toBe("glass");
  });

  it("does not give a second trial", async () => {
    const { owner, member } = await createSharedHousehold();
    await owner.fetchBody("POST", "/billing/trial", { plan: "decanter", period: "monthly" });

    expect(await leaveHousehold(member)).toMatchObject({ plan: "glass", trialUsed: true });
  });

  it("takes the month's AI turns along", async () => {
    const { member } = await createSharedHousehold();
    await member.fetchBody("POST", "/ai/chat", { text: "What should I open with oysters?" });

    await leaveHousehold(member);

    expect((await member.getAccount()).usage.aiTurnCount).toBe(1);
  });
});

describe("removing a member", () => {
  it("is allowed for the owner", async () => {
    const { owner, member } = await createSharedHousehold();

    await owner.fetchBody("DELETE", `/household/members/${member.userId}`);

    expect((await owner.getAccount()).household.members).toMatchObject([{ id: owner.userId }]);
  });

  it("is refused for another member", async () => {
    const { owner, member } = await createSharedHousehold();

    expect((await member.request("DELETE", `/household/members/${owner.userId}`)).status).toBe(403);
  });
});
