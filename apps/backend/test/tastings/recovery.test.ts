import { sql } from "kysely";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { describe, expect, it, onTestFinished } from "vitest";
import { signUpDevClient } from "../../dev/api-client";
import { startBackendProcess } from "../../dev/backend-process";
import { joinRoomSocket } from "../../dev/room-socket";
import { createApp } from "../../src/app";
import { markConnected } from "../../src/controllers/tastings/presence.controller";
import { SESSION_ENDED_CLOSE_CODE } from "../../src/realtime/realtime-service";
import { startHttpServer } from "../../src/server";
import { closeServices, createServices } from "../../src/services/services";
import { setUpTestServer } from "../support/test-server";
import { connectToRoom, createDraft, createLiveRoom, createTasting, joinTasting } from "./fixtures";

const server = setUpTestServer();

function waitForDisconnect(observerSocket, client) {
  return observerSocket.waitForMessage(
    "presence",
    ({ userId, connected }) => userId === client.userId && !connected,
  );
}

async function runMaintenanceAfter(duration) {
  server.clock.advanceTime(duration);
  await server.services.realtime.maintainRooms();
}

/** Starts a second server with no in-memory state on the same database and clock. */
async function startInstance() {
  const services = await createServices(server.services.config, { clock: server.clock });
  const httpServer = await startHttpServer(createApp(services).fetch, services);
  async function stopInstance() {
    await httpServer.close();
    await closeServices(services);
  }
  return { url: `http://127.0.0.1:${httpServer.port}`, services, stopInstance };
}

describe("host promotion", () => {
  it("keeps a host who has been absent for less than 10 minutes", async () => {
    const { host, guest, hostSocket, guestSocket, path } = await createLiveRoom(server);
    hostSocket.socket.close();
    await waitForDisconnect(guestSocket, host);

    await runMaintenanceAfter({ minutes: 9, seconds: 59 });

    expect(await guest.fetchBody("GET", path)).toMatchObject({ hostId: host.userId });
  });

  it("keeps a host who is connected and idle", async () => {
    const { host, path } = await createLiveRoom(server);

    await runMaintenanceAfter({ minutes: 30 });

    expect(await host.fetchBody("GET", path)).toMatchObject({ hostId: host.userId });
  });

  it("promotes the earliest-joined member after 10 minutes", async () => {
    const { host, guest, hostSocket, secondGuestSocket } = await createLiveRoom(server);
    hostSocket.socket.close();
    await waitForDisconnect(secondGuestSocket, host);

    await runMaintenanceAfter({ minutes: 10 });

    expect(await secondGuestSocket.waitForMessage("host_changed")).toMatchObject({
      hostId: guest.userId,
    });
  });

  it("skips a member who is not connected", async () => {
    const { host, secondGuest, tasting, path } = await createDraft(server);
    await host.fetchBody("POST", `${path}/start`);
    const socket = await connectToRoom(server, secondGuest, tasting);

    await runMaintenanceAfter({ minutes: 10 });

    expect(await socket.waitForMessage("host_changed")).toMatchObject({
      hostId: secondGuest.userId,
    });
  });

  it("replaces the host of a draft who has deleted their account", async () => {
    const { host, guest, tasting } = await createDraft(server);
    const socket = await connectToRoom(server, guest, tasting);
    await server.services.database
      .updateTable("users")
      .set({ deletedAt: server.clock.getNow() })
      .where("id", "=", host.userId)
      .execute();

    await server.services.realtime.maintainRooms();

    expect(await socket.waitForMessage("host_changed")).toMatchObject({ hostId: guest.userId });
  });

  it("counts the absence across a server restart", async () => {
    const { host, guest, tasting, path } = await createDraft(server);
    await host.fetchBody("POST", `${path}/start`);
    const firstInstance = await startInstance();
    await joinRoomSocket(firstInstance.url, host, tasting.id);
    await firstInstance.stopInstance();
    server.clock.advanceTime({ minutes: 6 });
    const secondInstance = await startInstance();
    onTestFinished(secondInstance.stopInstance);
    const guestSocket = await joinRoomSocket(secondInstance.url, guest, tasting.id);

    server.clock.advanceTime({ minutes: 4 });
    await secondInstance.services.realtime.maintainRooms();

    expect(await guestSocket.waitForMessage("host_changed")).toMatchObject({
      hostId: guest.userId,
    });
  });
});

describe("heartbeat", () => {
  it("terminates a socket that answers no ping", async () => {
    const { guest, tasting } = await createDraft(server);
    const { socket } = await connectToRoom(server, guest, tasting, { autoPong: false });

    for (let pingCount = 0; pingCount < 3; pingCount++) server.services.realtime.pingSockets();

    expect((await once(socket, "close"))[0]).toBe(1006);
  });

  it("expires the presence that a dead process left behind", async () => {
    const { host, guest, tasting } = await createDraft(server);
    const hostSocket = await connectToRoom(server, host, tasting);
    await markConnected(server.services, {
      tastingId: tasting.id,
      userId: guest.userId,
      connectionId: randomUUID(),
    });

    await runMaintenanceAfter({ minutes: 1 });

    expect(await waitForDisconnect(hostSocket, guest)).toMatchObject({ tastingId: tasting.id });
  });

  it("closes the socket of a session that has signed out", async () => {
    const { guest, guestSocket } = await createLiveRoom(server);
    const closeEvent = once(guestSocket.socket, "close");
    await guest.fetchBody("POST", "/auth/sign-out");

    await server.services.realtime.maintainRooms();

    expect((await closeEvent)[0]).toBe(SESSION_ENDED_CLOSE_CODE);
  });
});

describe("failover", () => {
  it("delivers an event that was stored during a LISTEN outage", async () => {
    const {
      hostSocket,
      guestSocket,
      wineIds: [tastingWineId],
    } = await createLiveRoom(server);
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'listen %'
    `.execute(server.services.database);

    await hostSocket.runCommand("reveal", { tastingWineId });

    expect(await guestSocket.waitForMessage("reveal")).toMatchObject({ tastingWineId });
  });

  it(
    "keeps acknowledged scores and notes when one of two processes is killed",
    { timeout: 240_000 },
    async () => {
      const survivor = await startBackendProcess();
      onTestFinished(() => survivor.stop());
      const killedProcess = await startBackendProcess({ DATABASE_URL: survivor.databaseUrl });
      onTestFinished(() => killedProcess.stop());
      const [host, guest] = [
        await signUpDevClient(survivor.url),
        await signUpDevClient(survivor.url),
      ];
      const tasting = await joinTasting(guest, await createTasting(host));
      const tastingWineId = tasting.wines[0].id;
      await host.fetchBody("POST", `/tastings/${tasting.id}/start`);
      const hostSocket = await joinRoomSocket(survivor.url, host, tasting.id);
      const guestSocket = await joinRoomSocket(killedProcess.url, guest, tasting.id);
      await guestSocket.runCommand("score", { tastingWineId, score: 4.5 });
      await guestSocket.runCommand("note", { tastingWineId, note: "Lemon" });

      await killedProcess.stop("SIGKILL");
      const reconnectedSocket = await joinRoomSocket(survivor.url, guest, tasting.id);
      await hostSocket.runCommand("reveal", { tastingWineId });

      const { ratings } = await reconnectedSocket.waitForMessage("reveal");
      expect(ratings).toEqual([{ userId: guest.userId, score: 4.5, note: "Lemon" }]);
    },
  );
});
