import { serverMessageSchema } from "@corkwell/schemas/tasting-events";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { describe, expect, it } from "vitest";
import { openRoomSocket } from "../../dev/room-socket";
import { SOCKET_MESSAGE_LIMIT } from "../../src/realtime/socket-session";
import { setUpTestServer } from "../support/test-server";
import { connectToRoom, createDraft, createEndedRoom, createLiveRoom } from "./fixtures";

const server = setUpTestServer();

describe("connection", () => {
  it("refuses an expired access token", async () => {
    const client = await server.signUp();
    server.clock.advanceTime({ days: 1 });

    await expect(
      openRoomSocket(await server.startListening(), client, randomUUID()),
    ).rejects.toThrow("401");
  });

  it("refuses `join` from a non-member", async () => {
    const { tasting } = await createDraft(server);

    await expect(connectToRoom(server, await server.signUp(), tasting)).rejects.toThrow(
      "not_found",
    );
  });

  it.each(["{", "null", '{"type":"unknown"}'])("replies validation_failed to %s", async (text) => {
    const { guestSocket } = await createLiveRoom(server);

    guestSocket.socket.send(text);

    expect(await guestSocket.waitForMessage("error")).toMatchObject({ code: "validation_failed" });
  });

  it("replies rate_limited past the message limit", async () => {
    const { guest, guestSocket } = await createLiveRoom(server);
    for (let count = 1; count < SOCKET_MESSAGE_LIMIT.maxCount; count++) {
      await server.services.rateLimiter.countRequest(SOCKET_MESSAGE_LIMIT, guest.userId);
    }

    expect(await guestSocket.sendMessage("join")).toMatchObject({ code: "rate_limited" });
  });

  it("closes with 1009 on an oversized message", async () => {
    const { guestSocket } = await createLiveRoom(server);

    guestSocket.socket.send("x".repeat(20_000));

    expect((await once(guestSocket.socket, "close"))[0]).toBe(1009);
  });
});

describe("lobby", () => {
  it("announces a member who connects", async () => {
    const { host, guest, tasting } = await createDraft(server);
    const hostSocket = await connectToRoom(server, host, tasting);

    await connectToRoom(server, guest, tasting);

    expect(await hostSocket.waitForMessage("presence")).toMatchObject({
      userId: guest.userId,
      connected: true,
    });
  });

  it("announces the start with the first wine", async () => {
    const { host, guest, tasting, path, wineIds } = await createDraft(server);
    const guestSocket = await connectToRoom(server, guest, tasting);

    await host.fetchBody("POST", `${path}/start`);

    expect(await guestSocket.waitForMessage("start")).toMatchObject({ tastingWineId: wineIds[0] });
  });

  it("announces a cancellation", async () => {
    const { host, guestSocket, tasting, path } = await createLiveRoom(server);

    await host.fetchBody("DELETE", path);

    expect(await guestSocket.waitForMessage("cancel")).toMatchObject({ tastingId: tasting.id });
  });
});

describe("scores and notes", () => {
  it("sends all ratings on reveal", async () => {
    const {
      guest,
      guestSocket,
      hostSocket,
      wineIds: [tastingWineId],
    } = await createLiveRoom(server);
    await guestSocket.runCommand("score", { tastingWineId, score: 0 });
    await guestSocket.runCommand("note", { tastingWineId, note: "Corked" });

    await hostSocket.runCommand("reveal", { tastingWineId });

    expect(serverMessageSchema.parse(await hostSocket.waitForMessage("reveal"))).toMatchObject({
      tastingWineId,
      ratings: [{ userId: guest.userId, score: 0, note: "Corked" }],
    });
  });

  it("sends a score that changes after the reveal", async () => {
    const {
      guestSocket,
      hostSocket,
      wineIds: [tastingWineId],
    } = await createLiveRoom(server);
    await hostSocket.runCommand("reveal", { tastingWineId });

    await guestSocket.runCommand("score", { tastingWineId, score: 4.5 });

    expect(await hostSocket.waitForMessage("score")).toMatchObject({ score: 4.5 });
  });

  it("acknowledges a replayed eventId without applying it again", async () => {
    const {
      guest,
      guestSocket,
      path,
      wineIds: [tastingWineId],
    } = await createLiveRoom(server);
    await guestSocket.runCommand("score", { tastingWineId, score: 2, eventId: "event-1" });
    await guestSocket.runCommand("score", { tastingWineId, score: 4, eventId: "event-2" });

    await guestSocket.runCommand("score", { tastingWineId, score: 2, eventId: "event-1" });

    expect((await guest.fetchBody("GET", path)).wines[0].ratings).toMatchObject([{ score: 4 }]);
  });

  it.each([5.5, -0.5, 4.2, "4"])("refuses the score %j", async (score) => {
    const { guestSocket, wineIds } = await createLiveRoom(server);

    const reply = await guestSocket.sendMessage("score", { tastingWineId: wineIds[0], score });

    expect(reply).toMatchObject({ type: "error", code: "validation_failed" });
  });
});

describe("host commands", () => {
  it.each(["reveal", "next", "end"])("refuses `%s` from a guest", async (type) => {
    const { guestSocket, wineIds } = await createLiveRoom(server);

    expect(await guestSocket.sendMessage(type, { tastingWineId: wineIds[0] })).toMatchObject({
      code: "not_host",
    });
  });

  it("advances once when `next` is sent twice for the same wine", async () => {
    const { host, hostSocket, path, wineIds } = await createLiveRoom(server);

    await hostSocket.runCommand("next", { tastingWineId: wineIds[0] });
    await hostSocket.runCommand("next", { tastingWineId: wineIds[0] });

    expect(await host.fetchBody("GET", path)).toMatchObject({ currentWineId: wineIds[1] });
  });
});

describe("after the end", () => {
  it("sends wineOfNightId to every member", async () => {
    const { secondGuestSocket, wineIds } = await createEndedRoom(server, [[3, 5, 4]]);

    expect(await secondGuestSocket.waitForMessage("end")).toMatchObject({
      wineOfNightId: wineIds[1],
    });
  });

  it("refuses a score", async () => {
    const { guestSocket, wineIds } = await createEndedRoom(server, []);

    const reply = await guestSocket.sendMessage("score", { tastingWineId: wineIds[0], score: 5 });

    expect(reply).toMatchObject({ code: "tasting_ended" });
  });

  it("stores a note", async () => {
    const { guest, guestSocket, path, wineIds } = await createEndedRoom(server, []);

    await guestSocket.runCommand("note", { tastingWineId: wineIds[0], note: "Lemon" });

    expect((await guest.fetchBody("GET", `${path}/recap`)).wines[0].myNote).toBe("Lemon");
  });

  it("reports the status to a member who reconnects", async () => {
    const { guest, tasting } = await createEndedRoom(server, []);

    const guestSocket = await connectToRoom(server, guest, tasting);

    expect((await guestSocket.waitForMessage("join")).tasting.status).toBe("ended");
  });
});
