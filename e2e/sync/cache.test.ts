import { expect, it, vi } from "vitest";
import { setUpTestServer } from "../../apps/backend/test/support/test-server";
import { createBottleInput, startDevice, startOfflineDevice } from "./simulated-device";

const MANIFEST_KEY = "cellar:cache:manifest";
const server = setUpTestServer();

async function createCellar(rowCount: number) {
  const client = await server.signUp();
  const bottles = [];
  for (let index = 0; index < rowCount; index++) bottles.push(await client.createBottle());
  return {
    client,
    bottle: bottles[0],
    shardKey: `cellar:cache:bottles:${bottles[0].id.slice(-2)}`,
  };
}

it("cold-starts into the cached cellar without a network", async () => {
  const { client, bottle } = await createCellar(1);
  const device = await startOfflineDevice(server, client);

  await device.restartApp();

  expect(device.getView().bottles).toEqual([bottle]);
});

it("shows and stores the first page when the first sync is interrupted", async () => {
  const { client } = await createCellar(55);
  const device = await startDevice(server, client);
  device.network.faults = ["none", "drop_request"];

  await device.syncNow();
  await device.restartApp();
  expect(device.getView().bottles).toHaveLength(50);

  await device.syncNow();
  expect(device.getView().bottles).toHaveLength(55);
});

it("rewrites one shard and the manifest for an edit", async () => {
  const { client, bottle, shardKey } = await createCellar(20);
  const device = await startOfflineDevice(server, client);
  const multiSet = vi.spyOn(device.storage, "multiSet");

  await device.actions.updateBottle(bottle, { bin: "B4" });
  await device.reconnectAndSync();

  const writtenKeys = multiSet.mock.calls.flatMap(([rows]) => rows.map(([key]) => key));
  expect(writtenKeys.filter((key) => key.startsWith("cellar:cache:"))).toEqual([
    shardKey,
    MANIFEST_KEY,
  ]);
});

it("keeps the identity of the view when a sync brings no change", async () => {
  const { client } = await createCellar(1);
  const device = await startOfflineDevice(server, client);
  const view = device.getView();

  await device.reconnectAndSync();

  expect(device.getView()).toBe(view);
});

async function changeManifest(storage, changes) {
  const manifest = JSON.parse(await storage.getItem(MANIFEST_KEY));
  await storage.setItem(MANIFEST_KEY, JSON.stringify({ ...manifest, ...changes }));
}

it.each([
  ["a truncated shard", (storage, shardKey) => storage.setItem(shardKey, '[{"id":')],
  ["a missing shard", (storage, shardKey) => storage.removeItem(shardKey)],
  ["another format version", (storage) => changeManifest(storage, { version: 0 })],
  ["a cursor that the server rejects", (storage) => changeManifest(storage, { bottleCursor: "?" })],
])("syncs in full and keeps the queue after %s", async (_, corruptStorage) => {
  const { client, shardKey } = await createCellar(3);
  const device = await startOfflineDevice(server, client);
  await device.actions.createBottle(createBottleInput());
  await corruptStorage(device.storage, shardKey);

  await device.restartApp();

  expect(await device.reconnectAndSync()).toBe(true);
  expect(device.getView().bottles).toHaveLength(4);
});

it("rejects a change that cannot be stored instead of showing it", async () => {
  const { client, bottle } = await createCellar(1);
  const device = await startOfflineDevice(server, client);
  vi.spyOn(device.storage, "multiSet").mockRejectedValue(new Error("SQLITE_FULL"));

  await expect(device.actions.addStock(bottle, 5)).rejects.toThrow("SQLITE_FULL");

  expect(device.getBottle(bottle.id).quantity).toBe(1);
});

it("replaces the cache after a change of household", async () => {
  const { client: owner, bottle } = await createCellar(1);
  const { client: member } = await createCellar(1);
  const device = await startOfflineDevice(server, member);

  await member.joinHousehold(owner);
  await device.reconnectAndSync();
  await device.restartApp();

  const householdIds = new Set(device.getView().bottles.map(({ householdId }) => householdId));
  expect(householdIds).toEqual(new Set([bottle.householdId]));
});
