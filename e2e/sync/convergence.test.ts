import { countBottles } from "@corkwell/domain/cellar-stock";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { unlimitedRateLimiter } from "../../apps/backend/dev/unlimited-rate-limiter";
import { setUpTestServer } from "../../apps/backend/test/support/test-server";
import { createBottleInput, startDevice } from "./simulated-device";

const SEED = 20_240_611;
const RUN_COUNT = 30;
const TIMEOUT_MS = 300_000;

const server = setUpTestServer({ rateLimiter: unlimitedRateLimiter });

const COMMANDS = {
  // `producer` is never edited, so it identifies a wine across the rows that moves create.
  addWine: ({ device, text, amount }) =>
    device.actions.createBottle(createBottleInput({ producer: text, quantity: amount })),
  editRegion: ({ device, bottle, text }) =>
    bottle && device.actions.updateBottle(bottle, { region: text }),
  editNotes: ({ device, bottle, text }) =>
    bottle && device.actions.updateBottle(bottle, { notes: text }),
  deleteBottle: ({ device, bottle, amount }) =>
    bottle && amount === 1 && device.actions.deleteBottle(bottle),
  addStock: ({ device, bottle, amount }) => bottle && device.actions.addStock(bottle, amount),
  moveStock: ({ device, bottle, place, amount }) =>
    bottle?.quantity &&
    device.actions.moveStock(bottle, {
      quantity: 1,
      placeId: place?.id ?? null,
      bin: `B${amount}`,
    }),
  addPlace: ({ device, amount }) => device.actions.createPlace(`Rack ${amount}`),
  deletePlace: ({ device, place }) => place && device.actions.deletePlace(place),
  openAlone: ({ device, bottle }) => bottle?.quantity && device.openBottle(bottle.id),
  openTogether: ({ device, bottle, userIds }) =>
    bottle?.quantity && device.openBottle(bottle.id, userIds),
  rateOpening: ({ device, opening, amount, text }) =>
    opening && device.actions.rateOpening(opening.id, { score: amount, note: text }),
  undoOpening: ({ device, opening }) => opening && device.actions.undoOpening(opening.id),
  restartApp: ({ device }) => device.restartApp(),
  replayWrite: ({ device: { network }, index }) =>
    network.acceptedWrites[index % network.acceptedWrites.length]?.(),
};

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  commandName: fc.constantFrom(...Object.keys(COMMANDS)),
  index: fc.nat(20),
  amount: fc.integer({ min: 1, max: 3 }),
  isOnline: fc.boolean(),
  faults: fc.array(fc.constantFrom("none", "drop_request", "drop_response", "duplicate", 503), {
    maxLength: 5,
  }),
});

function selectRow(rows, index) {
  return rows.toSorted((left, right) => left.id.localeCompare(right.id))[index % rows.length];
}

/** Returns every entry that the devices queue from now on, by id, in the order of queueing. */
function recordQueuedEntries(devices) {
  const entries = new Map();
  for (const { storage, userId } of devices) {
    const { multiSet } = storage;
    storage.multiSet = (rows) => {
      for (const [key, json] of rows) {
        if (key.startsWith("cellar:queue:")) entries.set(key, { ...JSON.parse(json), userId });
      }
      return multiSet(rows);
    };
  }
  return entries;
}

async function runScenario(steps) {
  const [owner, member] = [await server.signUp(), await server.signUp()];
  await member.joinHousehold(owner);
  // Ids sort in order of creation, so a seed always selects the same rows.
  const idPrefix = randomUUID().slice(0, -4);
  let idCount = 0;
  const createId = () => idPrefix + String(++idCount).padStart(4, "0");
  const devices = [
    await startDevice(server, owner, { createId }),
    await startDevice(server, member, { createId }),
  ];
  const queuedEntries = recordQueuedEntries(devices);

  async function syncDevices() {
    for (const device of [...devices, devices[0]])
      expect(await device.reconnectAndSync()).toBe(true);
  }

  await COMMANDS.addWine({ device: devices[0], text: "Last bottle", amount: 1 });
  await COMMANDS.addWine({ device: devices[0], text: "Three bottles", amount: 3 });
  await syncDevices();
  for (const [stepIndex, step] of steps.entries()) {
    server.clock.advanceTime({ minutes: 2 });
    const device = devices[step.deviceIndex];
    const { bottles, places, openings } = device.getView();
    Object.assign(device.network, { isOnline: step.isOnline, faults: [...step.faults] });
    await COMMANDS[step.commandName]({
      ...step,
      device,
      text: `Step ${stepIndex}`,
      userIds: [owner.userId, member.userId],
      bottle: selectRow(bottles, step.index),
      place: selectRow(places, step.index),
      opening: selectRow(openings, step.index),
    });
    await device.syncNow();
  }
  await syncDevices();
  return { devices, entries: [...queuedEntries.values()] };
}

function expectStockConserved(view, operations) {
  const producersById = new Map();
  const expectedCounts = new Map();
  const undoneIds = new Set();
  const changeCount = (producer, difference) => {
    if (expectedCounts.has(producer))
      expectedCounts.set(producer, expectedCounts.get(producer) + difference);
  };
  for (const { type, bottleId, openingId, targetBottleId, fields, quantity } of operations) {
    const producer = fields?.producer ?? producersById.get(bottleId ?? openingId);
    for (const id of [bottleId, openingId, targetBottleId]) if (id) producersById.set(id, producer);
    if (type === "create_bottle") expectedCounts.set(producer, fields.quantity);
    if (type === "add_stock") changeCount(producer, quantity);
    if (type === "open_bottle") changeCount(producer, -1);
    if (type === "undo_opening") undoneIds.add(openingId);
    // A deletion removes whatever its row holds on arrival, which the operations do not determine.
    if (type === "delete_bottle") expectedCounts.delete(producer);
  }
  for (const openingId of undoneIds) changeCount(producersById.get(openingId), 1);

  for (const [producer, expectedCount] of expectedCounts) {
    expect(countBottles(view.bottles.filter((bottle) => bottle.producer === producer))).toBe(
      expectedCount,
    );
  }
}

function expectLatestEditsApplied(view, operations) {
  for (const { bottleId } of operations.filter(({ type }) => type === "create_bottle")) {
    const rowOperations = operations.filter((operation) => operation.bottleId === bottleId);
    if (rowOperations.some(({ type }) => type === "delete_bottle")) continue;
    const { region, notes } = Object.assign({}, ...rowOperations.map(({ fields }) => fields));
    expect(view.bottlesById.get(bottleId)).toMatchObject({ region, notes });
  }
}

function expectOpeningsRecorded(view, operations) {
  const expectedNotes = new Map();
  for (const { type, openingId, userId, note } of operations) {
    if (type === "open_bottle") expectedNotes.set(openingId, new Map());
    if (type === "rate_opening") expectedNotes.get(openingId)?.set(userId, note);
    if (type === "undo_opening") expectedNotes.delete(openingId);
  }
  const actualNotes = view.openings.map(({ id, ratings }) => [
    id,
    new Map(ratings.map(({ userId, note }) => [userId, note])),
  ]);
  expect(new Map(actualNotes)).toEqual(expectedNotes);
}

function getRows({ bottlesById, openingsById, places }) {
  return { bottlesById, openingsById, places };
}

it(
  "converges two devices with no lost or doubled write under drops, restarts and replays",
  { timeout: TIMEOUT_MS },
  async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 25, maxLength: 40 }),
      async (steps) => {
        const { devices, entries } = await runScenario(steps);
        const views = devices.map((device) => device.getView());
        await devices[0].storage.multiRemove(await devices[0].storage.getAllKeys());
        await devices[0].restartApp();
        await devices[0].syncNow();
        const serverView = devices[0].getView();

        for (const view of views) expect(getRows(view)).toEqual(getRows(serverView));

        // Every write that is not shown to its author as refused must have taken effect once.
        const refusedIds = views.flatMap(({ refusals }) =>
          refusals.flatMap((refusal) => refusal.entries.map(({ id }) => id)),
        );
        const acceptedOperations = entries
          .filter(({ id }) => !refusedIds.includes(id))
          .map(({ operation, userId }) => ({ ...operation, userId }));
        expectStockConserved(serverView, acceptedOperations);
        expectLatestEditsApplied(serverView, acceptedOperations);
        expectOpeningsRecorded(serverView, acceptedOperations);
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
  },
);
