import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer();

function getChanges(client, cursor = "") {
  return client.fetchBody("GET", `/bottles?cursor=${cursor}`);
}

it("returns only what changed after the cursor", async () => {
  const client = await server.signUp();
  await client.createBottle();
  const deletedBottle = await client.createBottle();
  const { cursor } = await getChanges(client);

  const addedBottle = await client.createBottle();
  await client.fetchBody("DELETE", `/bottles/${deletedBottle.id}`);

  expect(await getChanges(client, cursor)).toMatchObject({
    bottles: [addedBottle],
    deletedIds: [deletedBottle.id],
    places: null,
    isFullSync: false,
  });
});

it("sends all places after one changes", async () => {
  const client = await server.signUp();
  const attic = await client.createPlace("Attic");
  const { cursor } = await getChanges(client);

  const fridge = await client.createPlace("Fridge");

  expect((await getChanges(client, cursor)).places).toEqual([attic, fridge]);
});

it("starts with a small page and continues without a gap", async () => {
  const client = await server.signUp();
  for (let count = 0; count < 55; count++) await client.createBottle();

  const firstPage = await getChanges(client);
  const secondPage = await getChanges(client, firstPage.cursor);

  expect([firstPage, secondPage].map((page) => [page.bottles.length, page.hasMore])).toEqual([
    [50, true],
    [5, false],
  ]);
});

it("starts a full sync for another household's cursor", async () => {
  const [client, stranger] = [await server.signUp(), await server.signUp()];
  const bottle = await client.createBottle();
  await stranger.createBottle();

  expect(await getChanges(client, (await getChanges(stranger)).cursor)).toMatchObject({
    bottles: [bottle],
    isFullSync: true,
  });
});

it.each([
  ["the cursor is ahead of the household", { version: 0 }],
  ["the sync epoch has changed", { syncEpoch: randomUUID() }],
])("starts a full sync after a restore if %s", async (_, restoredFields) => {
  const client = await server.signUp();
  const { householdId } = await client.createBottle();
  const { cursor } = await getChanges(client);

  await server.services.database
    .updateTable("households")
    .set(restoredFields)
    .where("id", "=", householdId)
    .execute();

  expect(await getChanges(client, cursor)).toMatchObject({ isFullSync: true });
});

it("refuses a malformed cursor", async () => {
  await expect(getChanges(await server.signUp(), "nonsense")).rejects.toThrow("validation_failed");
});

it("misses no change under concurrent writers", async () => {
  const client = await server.signUp();
  const bottles = await Promise.all(Array.from({ length: 8 }, () => client.createBottle()));
  const binsById = new Map();
  let cursor = "";
  let isWriting = true;
  async function pullChanges() {
    const page = await getChanges(client, cursor);
    page.bottles.forEach((bottle) => binsById.set(bottle.id, bottle.bin));
    cursor = page.cursor;
  }

  const writers = Promise.all(
    bottles.map(async ({ id }) => {
      for (let count = 1; count <= 10; count++) {
        await client.fetchBody("PATCH", `/bottles/${id}`, {
          bin: `B${count}`,
          updatedAt: server.clock.getTimestamp(),
        });
      }
    }),
  ).finally(() => (isWriting = false));
  while (isWriting) await pullChanges();
  await writers;
  await pullChanges();

  expect([...binsById.values()]).toEqual(Array(8).fill("B10"));
});
