import { describe, expect, it, vi } from "vitest";
import { SAMPLE_IMAGE } from "../../apps/backend/test/support/sample-resources";
import { setUpTestServer } from "../../apps/backend/test/support/test-server";
import { findTypedRating, getTypedFields } from "../../apps/mobile/src/lib/sync/refusals";
import { createBottleInput, startOfflineDevice } from "./simulated-device";

const server = setUpTestServer();

async function setUpCellar(bottleFields = {}) {
  const owner = await server.signUp();
  const member = await server.signUp();
  await member.joinHousehold(owner);
  const bottle = await member.createBottle({ quantity: 3, ...bottleFields });
  return { owner, member, bottle, device: await startOfflineDevice(server, owner) };
}

describe("offline changes", () => {
  it("sends an add, an edit, an open and a rating in order after a restart", async () => {
    const { member, device } = await setUpCellar();
    const bottleId = await device.actions.createBottle(createBottleInput({ quantity: 2 }));
    await device.actions.updateBottle(device.getBottle(bottleId), { name: "Barbaresco" });
    const openingId = await device.openBottle(bottleId);
    await device.actions.rateOpening(openingId, { score: 0, note: "Corked" });

    await device.restartApp();
    await device.reconnectAndSync();

    expect(await member.getBottle(bottleId)).toMatchObject({ name: "Barbaresco", quantity: 1 });
    expect(await member.fetchBody("GET", `/openings/${openingId}`)).toMatchObject({
      ratings: [{ score: 0, note: "Corked" }],
    });
  });

  it("takes one bottle when an open's reply is lost and it is replayed nine days later", async () => {
    const { member, bottle, device } = await setUpCellar();
    await device.openBottle(bottle.id);
    await device.reconnectAndSync(["drop_response"]);

    server.clock.advanceTime({ days: 9 });
    await device.restartApp();

    expect(await device.syncNow()).toBe(true);
    expect(await member.getBottle(bottle.id)).toMatchObject({ quantity: 2 });
    expect(device.getView().openings).toHaveLength(1);
  });

  it("does not show an accepted open twice when the pull after it is interrupted", async () => {
    const { bottle, device } = await setUpCellar();
    await device.openBottle(bottle.id);

    await device.reconnectAndSync(["none", "none", "drop_response"]);

    expect(device.network.requestLog).toEqual(["POST /openings", "GET /bottles", "GET /openings"]);
    expect(device.getBottle(bottle.id).quantity).toBe(2);
  });

  it("does not undo another member's open with an offline rename", async () => {
    const { member, bottle, device } = await setUpCellar();
    await member.openBottle(bottle.id);
    server.clock.advanceTime({ minutes: 1 });
    await device.actions.updateBottle(bottle, { name: "Barolo Riserva" });

    await device.reconnectAndSync();

    expect(device.getBottle(bottle.id)).toMatchObject({ name: "Barolo Riserva", quantity: 2 });
  });

  it("accepts an undo made within 24 hours and sent three days later", async () => {
    const { member, bottle, device } = await setUpCellar();
    const openingId = await device.openBottle(bottle.id);
    server.clock.advanceTime({ hours: 23 });
    await device.actions.undoOpening(openingId);

    server.clock.advanceTime({ days: 3 });
    await device.reconnectAndSync();

    expect(await member.fetchBody("GET", `/openings/${openingId}`)).toMatchObject({ undone: true });
  });

  it("keeps ratings after the bottle is deleted", async () => {
    const { bottle, device } = await setUpCellar();
    await device.actions.rateOpening(await device.openBottle(bottle.id), {
      score: 4.5,
      note: "Tar",
    });
    await device.actions.deleteBottle(bottle);

    expect(await device.reconnectAndSync()).toBe(true);

    expect(device.getView()).toMatchObject({
      bottles: [],
      openings: [{ wine: { name: "Barolo" }, ratings: [{ score: 4.5 }] }],
    });
  });

  it("uses the existing place when another member created the same one first", async () => {
    const { member, device } = await setUpCellar();
    const placeId = await device.actions.createPlace("fridge");
    const bottleId = await device.actions.createBottle(createBottleInput({ placeId }));
    const existingPlace = await member.createPlace("Fridge");

    await device.reconnectAndSync();

    expect(device.getView()).toMatchObject({ places: [existingPlace], refusals: [] });
    expect(await member.getBottle(bottleId)).toMatchObject({ placeId: existingPlace.id });
  });

  it("applies an edit from a phone whose clock is an hour behind", async () => {
    const { owner, member, bottle } = await setUpCellar();
    await member.fetchBody("PATCH", `/bottles/${bottle.id}`, {
      bin: "A1",
      updatedAt: server.clock.getTimestamp(),
    });
    const device = await startOfflineDevice(server, owner, { clockOffsetMs: -3_600_000 });
    await device.actions.updateBottle(bottle, { bin: "B4" });

    await device.reconnectAndSync();

    expect(await member.getBottle(bottle.id)).toMatchObject({ bin: "B4" });
  });
});

describe("a paused queue", () => {
  it.each([408, 429, 500, 503])("stops at a %d and keeps every entry", async (status) => {
    const { bottle, device } = await setUpCellar();
    await device.actions.addStock(bottle, 1);
    await device.openBottle(bottle.id);

    await device.reconnectAndSync([status]);

    expect(device.network.requestLog).toHaveLength(1);
    expect(device.getView().pendingEntries).toHaveLength(2);
  });

  it("keeps an edit through an expired token and a lost refresh reply", async () => {
    const { member, bottle, device } = await setUpCellar();
    await device.actions.updateBottle(bottle, { notes: "For June" });
    server.clock.advanceTime({ days: 2 });
    await device.reconnectAndSync(["none", "drop_response"]);
    expect(device.network.requestLog.at(-1)).toBe("POST /auth/refresh");

    await device.restartApp();
    await device.syncNow();

    expect(await member.getBottle(bottle.id)).toMatchObject({ notes: "For June" });
  });
});

describe("refusals", () => {
  it("tells the second member who opened the last bottle offline, and keeps their note", async () => {
    const { member, bottle, device } = await setUpCellar({ quantity: 1 });
    const secondDevice = await startOfflineDevice(server, member);
    const acceptedOpeningId = await device.openBottle(bottle.id);
    const rating = { score: 4, note: "Roses and tar" };
    await secondDevice.actions.rateOpening(await secondDevice.openBottle(bottle.id), rating);

    await device.reconnectAndSync();
    await secondDevice.reconnectAndSync();
    await secondDevice.restartApp();

    const { openings, refusals } = secondDevice.getView();
    expect(openings).toMatchObject([{ id: acceptedOpeningId }]);
    expect(refusals).toMatchObject([{ cause: { errorCode: "bottle_empty" } }]);
    expect(findTypedRating(refusals[0])).toEqual(rating);
  });

  it("keeps the text of a refused edit and sends the entries behind it", async () => {
    const { member, bottle, device } = await setUpCellar();
    await device.actions.updateBottle(bottle, { notes: "From the wedding" });
    await device.actions.createPlace("Attic");
    await member.fetchBody("DELETE", `/bottles/${bottle.id}`);

    await device.reconnectAndSync();

    expect(device.getView().refusals.map(getTypedFields)).toEqual([{ notes: "From the wedding" }]);
    expect(await member.fetchBody("GET", "/places")).toMatchObject({ places: [{ name: "Attic" }] });
  });

  it("retries an add over the limit, with the open that depends on it, after an upgrade", async () => {
    const { member, device } = await setUpCellar({ quantity: 99 });
    const bottleId = await device.actions.createBottle(createBottleInput({ quantity: 6 }));
    await device.openBottle(bottleId);
    await device.reconnectAndSync();
    await member.purchasePlan("decanter");

    await device.engine.retryEntries(device.getView().refusals[0].entries);
    await device.syncNow();

    expect(await member.getBottle(bottleId)).toMatchObject({ quantity: 5 });
  });
});

describe("photos", () => {
  const PHOTO_URI = "file:///documents/label.jpg";

  it("keeps the file after a failed upload, and deletes it once it is attached", async () => {
    const { bottle, device } = await setUpCellar();
    device.photoFiles.set(PHOTO_URI, new Blob([SAMPLE_IMAGE], { type: "image/jpeg" }));
    await device.actions.updateBottle(bottle, {}, PHOTO_URI);
    await device.reconnectAndSync(["drop_request"]);
    expect(device.photoFiles.size).toBe(1);

    await device.syncNow();

    expect(device.getBottle(bottle.id).labelImageKey).not.toBeNull();
    expect(device.photoFiles.size).toBe(0);
  });

  it("keeps the file and continues the queue while the media directory is full", async () => {
    const { bottle, device } = await setUpCellar();
    device.photoFiles.set(PHOTO_URI, new Blob([SAMPLE_IMAGE], { type: "image/jpeg" }));
    await device.actions.updateBottle(bottle, {}, PHOTO_URI);
    vi.spyOn(server.services.media, "writeImage").mockRejectedValueOnce(new Error("ENOSPC"));

    expect(await device.reconnectAndSync()).toBe(true);

    expect(device.getView().refusals).toMatchObject([
      { cause: { errorCode: "storage_unavailable" } },
    ]);
    expect(device.photoFiles.size).toBe(1);
  });

  it("does not block the queue on a file that no longer exists", async () => {
    const { bottle, device } = await setUpCellar();
    await device.actions.updateBottle(bottle, {}, PHOTO_URI);

    expect(await device.reconnectAndSync()).toBe(true);

    expect(device.getView().refusals).toMatchObject([{ cause: { errorCode: "photo_missing" } }]);
  });
});
