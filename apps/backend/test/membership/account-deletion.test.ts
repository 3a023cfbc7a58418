import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { uploadImage } from "../../dev/media-client";
import { purgeDeletedAccounts } from "../../src/controllers/membership/account-deletion.controller";
import { purgeUnattachedMedia } from "../../src/jobs/media.jobs";
import { setUpTestServer } from "../support/test-server";
import { createEndedRoom } from "../tastings/fixtures";

const server = setUpTestServer();

async function deleteAndPurge(client) {
  await client.fetchBody("DELETE", "/me");
  await purgeDeletedAccounts(server.services);
  await purgeUnattachedMedia(server.services);
}

async function createBottleWithPhoto(client) {
  const image = await sharp({ create: { width: 60, height: 80, channels: 3, background: "red" } })
    .jpeg()
    .toBuffer();
  return client.createBottle({ quantity: 3, ...(await uploadImage(client, image)) });
}

/** Creates a household owner who has used every feature. `marker` is in all of their own text. */
async function createActiveUser() {
  const marker = `Zed${randomUUID().slice(0, 8)}`;
  const [client, member] = [await server.signUp({ displayName: marker }), await server.signUp()];
  await member.joinHousehold(client);
  const opening = await client.openBottle((await createBottleWithPhoto(client)).id, {
    participantIds: [member.userId],
  });
  await client.rateOpening(opening.id, 4, marker);
  await member.rateOpening(opening.id, 3, "A note of the other member");
  await client.purchasePlan("decanter");
  await client.fetchBody("PUT", "/me/taste-profile", {
    styles: ["bold-red"],
    sweetness: 1,
    body: 4,
    budgetMax: 30,
  });
  await client.fetchBody("POST", "/ai/chat", { text: `What goes with steak for ${marker}?` });
  await client.fetchBody("GET", "/ai/daily-pick");
  await client.fetchBody("POST", "/wishlist", {
    id: randomUUID(),
    wine: { name: marker },
    source: "chat",
  });
  await client.fetchBody("PUT", `/follows/user/${member.userId}`);
  const room = await createEndedRoom(
    server,
    [
      [1, 5, 1],
      [3, 2, 3],
      [3, 2, 3],
    ],
    client,
  );
  return { client, member, marker, room };
}

async function listTablesContaining(texts) {
  const { pool } = server.services;
  const { rows: tables } = await pool.query(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const tableNames = [];
  for (const { tablename } of tables) {
    const { rowCount } = await pool.query(
      `select from "${tablename}" as stored where stored::text like any ($1)`,
      [texts.map((text) => `%${text}%`)],
    );
    if (rowCount) tableNames.push(tablename);
  }
  return tableNames;
}

describe("deletion", () => {
  it("ends the sessions at once", async () => {
    const client = await server.signUp();

    await client.fetchBody("DELETE", "/me");

    expect((await client.request("GET", "/me")).status).toBe(401);
  });

  it("passes the household to the longest-standing member", async () => {
    const [owner, newerMember, olderMember] = [
      await server.signUp(),
      await server.signUp(),
      await server.signUp(),
    ];
    await olderMember.joinHousehold(owner);
    server.clock.advanceTime({ minutes: 1 });
    await newerMember.joinHousehold(owner);

    await owner.fetchBody("DELETE", "/me");

    expect((await newerMember.getAccount()).household).toMatchObject({
      ownerId: olderMember.userId,
      members: [{ id: olderMember.userId }, { id: newerMember.userId }],
    });
  });

  it("frees the email address for a new, empty account", async () => {
    const client = await server.signUp();
    await client.createBottle();
    await client.fetchBody("DELETE", "/me");

    const newClient = await server.signUp({ email: client.session.user.email });

    expect((await newClient.getAccount()).usage.bottleCount).toBe(0);
  });
});

describe("purge", () => {
  it("leaves nothing of the user in any table", async () => {
    const { client, marker } = await createActiveUser();
    const traces = [client.userId, client.session.user.email, marker];
    expect((await listTablesContaining(traces)).length).toBeGreaterThan(12);

    await deleteAndPurge(client);

    expect(await listTablesContaining(traces)).toEqual([]);
  });

  it("keeps the remaining member's cellar and photos", async () => {
    const { client, member } = await createActiveUser();
    const { bottles } = await member.fetchBody("GET", "/bottles");

    await deleteAndPurge(client);

    expect((await member.fetchBody("GET", "/bottles")).bottles).toEqual(bottles);
    expect((await member.request("GET", `/media/${bottles[0].labelImageKey}`)).status).toBe(200);
  });

  it("keeps the averages and the wine of the night in a guest's recap", async () => {
    const { client, room } = await createActiveUser();

    await deleteAndPurge(client);

    expect(await room.guest.fetchBody("GET", `${room.path}/recap`)).toMatchObject({
      wineOfNightId: room.wineIds[1],
      wines: [{}, { groupAverage: 3, myScore: 2 }, {}],
    });
  });

  it("deletes a shared opening once its last participant is purged", async () => {
    const [client, friend] = [await server.signUp(), await server.signUp()];
    await server.createFriendship(client, friend);
    const bottle = await client.createBottle();
    const opening = await client.openBottle(bottle.id, { participantIds: [friend.userId] });

    await deleteAndPurge(client);
    await deleteAndPurge(friend);

    expect(await listTablesContaining([opening.id])).toEqual([]);
  });

  it("deletes a sole member's household and photos", async () => {
    const client = await server.signUp();
    const bottle = await createBottleWithPhoto(client);
    await client.openBottle(bottle.id);

    await deleteAndPurge(client);

    expect(
      await listTablesContaining([bottle.householdId, bottle.id, bottle.labelImageKey]),
    ).toEqual([]);
    expect(await server.services.media.readImage(bottle.labelImageKey, "full")).toBeNull();
  });
});

describe("data download", () => {
  it("holds the user's records", async () => {
    const { client, marker } = await createActiveUser();

    expect(await client.fetchBody("GET", "/me/data")).toMatchObject({
      user: { displayName: marker },
      bottles: [{ quantity: 2 }],
      ratings: expect.arrayContaining([expect.objectContaining({ note: marker })]),
      tastings: [{ name: "Piedmont night" }],
      messages: [{ role: "user" }, { role: "assistant" }],
      wishlist: [{ wine: { name: marker } }],
    });
  });

  it("holds no note of another member", async () => {
    const { client } = await createActiveUser();

    expect(JSON.stringify(await client.fetchBody("GET", "/me/data"))).not.toContain(
      "A note of the other member",
    );
  });
});
