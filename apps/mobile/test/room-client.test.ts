import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { PING_INTERVAL_MS, RESPONSE_TIMEOUT_MS } from "@/lib/tastings/reconnecting-socket";
import { NOTE_DEBOUNCE_MS, RETRY_DELAY_MS, RoomClient } from "@/lib/tastings/room-client";
import { FakeSocket } from "./fakes/sockets";
import { USER_ID } from "./support/account-fixtures";
import { createTasting, GUEST_ID, TASTING_ID, WINE_IDS } from "./support/tasting-fixtures";

const TARGET = { tastingId: TASTING_ID, tastingWineId: WINE_IDS[0] };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Returns a client whose socket is open. Pass an earlier client's `disk` to simulate an app restart. */
async function startClient(disk = { value: null }) {
  const sockets = [];
  const onCommandRefused = jest.fn();
  const client = new RoomClient({
    userId: USER_ID,
    storage: { read: async () => disk.value, write: async (value) => void (disk.value = value) },
    createSocket: async () => sockets[sockets.push(new FakeSocket([])) - 1],
    createEventId: randomUUID,
    onCommandStored: () => {},
    onCommandRefused,
  });
  async function completeHandshake() {
    await jest.advanceTimersByTimeAsync(0);
    sockets.at(-1).emitOpen();
  }
  await client.start();
  client.openRoom(TASTING_ID);
  await completeHandshake();

  return {
    client,
    disk,
    sockets,
    onCommandRefused,
    getState: client.store.getState,
    listSentCommands: () =>
      sockets.at(-1).sentMessages.filter(({ type }) => type !== "join" && type !== "ping"),
    emitMessage: (message) =>
      sockets.at(-1).emitMessage({ tastingId: TASTING_ID, sequence: 1, ...message }),
    async submitCommand(command, elapsedMs = NOTE_DEBOUNCE_MS) {
      await client.submitCommand({ ...TARGET, ...command });
      await jest.advanceTimersByTimeAsync(elapsedMs);
    },
    async reconnectSocket() {
      sockets.at(-1).emitClose();
      client.checkConnection();
      await completeHandshake();
    },
  };
}

describe("command queue", () => {
  it.each(["{", "[null]"])("sends a score although the stored queue is %s", async (value) => {
    const room = await startClient({ value });

    await room.submitCommand({ type: "score", score: 4 });

    expect(room.listSentCommands()).toMatchObject([{ score: 4 }]);
  });

  it("resends an unacknowledged score with the same eventId after an app restart", async () => {
    const room = await startClient();
    await room.submitCommand({ type: "score", score: 4 });
    const [{ eventId }] = room.listSentCommands();
    room.client.stop();

    const restartedRoom = await startClient(room.disk);

    expect(restartedRoom.listSentCommands()).toMatchObject([{ score: 4, eventId }]);
  });

  it("does not resend an acknowledged score", async () => {
    const room = await startClient();
    await room.submitCommand({ type: "score", score: 4 });
    room.emitMessage({ type: "ack", eventId: room.listSentCommands()[0].eventId });

    await room.reconnectSocket();

    expect(room.listSentCommands()).toEqual([]);
  });

  it("sends only the latest text of a note that is being typed", async () => {
    const room = await startClient();

    await room.submitCommand({ type: "note", note: "Lem" }, 100);
    await room.submitCommand({ type: "note", note: "Lemon" });

    expect(room.listSentCommands()).toMatchObject([{ note: "Lemon" }]);
  });

  it("discards a host command when the socket closes", async () => {
    const room = await startClient();
    await room.submitCommand({ type: "reveal" });

    await room.reconnectSocket();

    expect(room.listSentCommands()).toEqual([]);
  });

  it("retries after database_unavailable", async () => {
    const room = await startClient();
    await room.submitCommand({ type: "score", score: 4 });
    const [command] = room.listSentCommands();

    room.emitMessage({ type: "error", eventId: command.eventId, code: "database_unavailable" });
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(room.listSentCommands()).toEqual([command, command]);
  });

  it("reports and drops a refused command", async () => {
    const room = await startClient();
    await room.submitCommand({ type: "score", score: 4 });
    const [command] = room.listSentCommands();

    room.emitMessage({ type: "error", eventId: command.eventId, code: "tasting_ended" });

    expect(room.onCommandRefused).toHaveBeenCalledWith(command, "tasting_ended");
    expect(room.getState().pendingCommands).toEqual([]);
  });

  it("leaves the latest score of each wine on the server, whatever fails in between", async () => {
    const scoreStep = fc.record({ tastingWineId: fc.constantFrom(...WINE_IDS), score: fc.nat(5) });
    const step = fc.oneof(scoreStep, fc.constantFrom("ack", "lost-ack", "disconnect", "restart"));

    const property = fc.asyncProperty(
      fc.array(step, { minLength: 8, maxLength: 20 }),
      async (steps) => {
        const [expectedScores, storedScores, appliedEventIds] = [{}, {}, new Set()];
        let room = await startClient();
        function storeLatestCommand() {
          const command = room.listSentCommands().at(-1);
          if (command && !appliedEventIds.has(command.eventId))
            storedScores[command.tastingWineId] = command.score;
          appliedEventIds.add(command?.eventId);
          return command?.eventId ?? "none";
        }

        for (const step of [...steps, "ack", "ack", "ack"]) {
          room.emitMessage({ type: "pong" });
          if (step === "ack") room.emitMessage({ type: "ack", eventId: storeLatestCommand() });
          if (step === "lost-ack") storeLatestCommand();
          if (step === "lost-ack" || step === "disconnect") await room.reconnectSocket();
          if (step === "restart") {
            room.client.stop();
            room = await startClient(room.disk);
          }
          if (typeof step === "object") {
            expectedScores[step.tastingWineId] = step.score;
            await room.submitCommand({ type: "score", ...step }, 0);
          }
        }

        room.client.stop();
        expect(storedScores).toEqual(expectedScores);
      },
    );
    await fc.assert(property, { seed: 7, numRuns: 60 });
  });
});

describe("heartbeat", () => {
  it("closes a socket that answers no ping", async () => {
    const room = await startClient();
    room.emitMessage({ type: "join", tasting: createTasting() });

    await jest.advanceTimersByTimeAsync(PING_INTERVAL_MS + RESPONSE_TIMEOUT_MS);

    expect(room.sockets[0].isClosed).toBe(true);
    expect(room.getState().connectionStatus).toBe("reconnecting");
  });
});

describe("room state", () => {
  it("adds the next wine for a late guest", async () => {
    const room = await startClient();
    const [currentWine, nextWine] = createTasting().wines;
    room.emitMessage({ type: "join", tasting: createTasting({ wines: [currentWine] }) });

    room.emitMessage({ type: "next", tastingWineId: nextWine.id, wine: nextWine, ratings: [] });

    expect(room.getState().tasting).toMatchObject({
      currentWineId: nextWine.id,
      wines: [currentWine, nextWine],
    });
  });

  it("removes the scores of a guest who leaves", async () => {
    const room = await startClient();
    room.emitMessage({ type: "join", tasting: createTasting() });
    room.emitMessage({ ...TARGET, type: "score", userId: GUEST_ID, score: 4 });

    room.emitMessage({ type: "member_left", userId: GUEST_ID });

    expect(room.getState().tasting.wines[0]).toMatchObject({ scoredUserIds: [], ratings: [] });
  });
});
