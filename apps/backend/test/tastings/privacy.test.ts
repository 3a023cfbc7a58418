import { GENERIC_AROMAS } from "@corkwell/domain/tastings/note-aromas";
import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { canViewTastingMedia } from "../../src/controllers/tastings/tasting-media.controller";
import { setUpTestServer } from "../support/test-server";
import { connectToRoom, createLiveRoom, joinTasting } from "./fixtures";

const server = setUpTestServer();

/** Returns, as JSON, every frame so far, a new snapshot and every REST reply about the tasting. */
async function collectReadableData(client, socket, { tasting, path }) {
  await socket.runCommand("join");
  const responses = [await client.request("POST", "/tastings/join", { code: tasting.code })];
  for (const url of ["/tastings", path, `${path}/recap`, `${path}/insights`]) {
    responses.push(await client.request("GET", url));
  }
  return JSON.stringify([socket.messages, responses.map(({ body }) => body)]);
}

describe("before the reveal", () => {
  it.each(["host", "secondGuest"])("sends no score or note of a guest to the %s", async (role) => {
    const room = await createLiveRoom(server);
    const [tastingWineId] = room.wineIds;
    const socket = room[`${role}Socket`];
    await room.guestSocket.runCommand("score", { tastingWineId, score: 3.5 });
    await room.guestSocket.runCommand("note", { tastingWineId, note: "Wet stones" });
    await room.hostSocket.runCommand("next", { tastingWineId });
    await socket.waitForMessage("next");

    expect(await collectReadableData(room[role], socket, room)).not.toMatch(/Wet stones|":3\.5/);
  });

  it("sends who has scored", async () => {
    const { guest, guestSocket, hostSocket, wineIds } = await createLiveRoom(server);

    await guestSocket.runCommand("score", { tastingWineId: wineIds[0], score: 3.5 });

    expect(await hostSocket.waitForMessage("score")).toMatchObject({
      userId: guest.userId,
      tastingWineId: wineIds[0],
    });
  });
});

describe("blind tasting", () => {
  async function createBlindRoom() {
    const host = await server.signUp();
    const labelImageKey = randomUUID();
    const { householdId } = host.session.user;
    await server.services.database
      .insertInto("media")
      .values({ key: labelImageKey, householdId, createdAt: server.clock.getNow() })
      .execute();
    const bottle = await host.createBottle({
      name: "Barolo",
      producer: "Vietti",
      vintage: 2016,
      grapes: ["Nebbiolo"],
      labelImageKey,
    });
    const wines = Array(2).fill({ name: bottle.name, bottleId: bottle.id });
    const identityPattern = new RegExp(
      `Barolo|Vietti|Nebbiolo|":2016|"red"|${labelImageKey}|${bottle.id}`,
    );
    return {
      ...(await createLiveRoom(server, { blind: true, wines }, host)),
      labelImageKey,
      identityPattern,
    };
  }

  it("sends a guest nothing that identifies a wine", async () => {
    const room = await createBlindRoom();
    await room.hostSocket.runCommand("next", { tastingWineId: room.wineIds[0] });
    await room.guestSocket.waitForMessage("next");

    expect(await collectReadableData(room.guest, room.guestSocket, room)).not.toMatch(
      room.identityPattern,
    );
  });

  it("sends the identities to the author over REST only", async () => {
    const { host, hostSocket, path, identityPattern } = await createBlindRoom();

    expect(JSON.stringify(hostSocket.messages)).not.toMatch(identityPattern);
    expect((await host.fetchBody("GET", path)).wines[0].name).toBe("Barolo");
  });

  it("suggests generic aromas", async () => {
    const { guest, path } = await createBlindRoom();

    expect((await guest.fetchBody("GET", path)).wines[0].aromas).toEqual(GENERIC_AROMAS);
  });

  it("discloses only the revealed wine", async () => {
    const { guest, hostSocket, path, wineIds } = await createBlindRoom();

    await hostSocket.runCommand("reveal", { tastingWineId: wineIds[0] });

    expect((await guest.fetchBody("GET", path)).wines).toMatchObject([
      { name: "Barolo" },
      { name: "Wine 2" },
    ]);
  });

  it("grants access to the label image at the reveal", async () => {
    const { guest, hostSocket, wineIds, labelImageKey } = await createBlindRoom();
    const canViewLabel = () => canViewTastingMedia(server.services.database, guest, labelImageKey);
    expect(await canViewLabel()).toBe(false);

    await hostSocket.runCommand("reveal", { tastingWineId: wineIds[0] });

    expect(await canViewLabel()).toBe(true);
  });
});

describe("late guest", () => {
  async function joinAtSecondWine() {
    const room = await createLiveRoom(server);
    await room.hostSocket.runCommand("next", { tastingWineId: room.wineIds[0] });
    const lateGuest = await server.signUp();
    await joinTasting(lateGuest, room.tasting);
    return { ...room, lateGuest, lateSocket: await connectToRoom(server, lateGuest, room.tasting) };
  }

  it("receives nothing about an earlier or later wine", async () => {
    const room = await joinAtSecondWine();
    await room.hostSocket.runCommand("reveal", { tastingWineId: room.wineIds[0] });
    await room.hostSocket.runCommand("reveal", { tastingWineId: room.wineIds[1] });
    await room.lateSocket.waitForMessage("reveal");

    expect(await collectReadableData(room.lateGuest, room.lateSocket, room)).not.toMatch(
      /Gavi|Barolo/,
    );
  });

  it("receives the next wine when it becomes current", async () => {
    const { hostSocket, lateSocket, wineIds } = await joinAtSecondWine();

    await hostSocket.runCommand("next", { tastingWineId: wineIds[1] });

    expect((await lateSocket.waitForMessage("next")).wine.name).toBe("Barolo");
  });

  it("does not include an earlier member who joins again", async () => {
    const { guest, tasting } = await joinAtSecondWine();

    expect((await joinTasting(guest, tasting)).wines).toHaveLength(3);
  });
});

describe("removed guest", () => {
  it("receives no event after the removal", async () => {
    const { host, guest, hostSocket, guestSocket, path, wineIds } = await createLiveRoom(server);
    await host.fetchBody("DELETE", `${path}/members/${guest.userId}`);

    await hostSocket.runCommand("reveal", { tastingWineId: wineIds[0] });
    await hostSocket.waitForMessage("reveal");
    await guestSocket.sendMessage("join");

    expect(guestSocket.messages.slice(-2)).toMatchObject([
      { type: "member_left" },
      { code: "not_found" },
    ]);
  });
});
