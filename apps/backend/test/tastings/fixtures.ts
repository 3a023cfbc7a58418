import { onTestFinished } from "vitest";
import { joinRoomSocket } from "../../dev/room-socket";
import { START_TIME } from "../support/test-clock";

export const TASTING_INPUT = {
  name: "Piedmont night",
  startsAt: START_TIME,
  wines: [
    { name: "Gavi", vintage: 2023 },
    { name: "Barbaresco", vintage: 2019 },
    { name: "Barolo" },
  ],
};

export function createTasting(host, fields = {}) {
  return host.fetchBody("POST", "/tastings", { ...TASTING_INPUT, ...fields });
}

export function joinTasting(guest, tasting) {
  return guest.fetchBody("POST", "/tastings/join", { code: tasting.code });
}

export function getErrorSummary({ status, body }) {
  return [status, body.error?.code];
}

export async function connectToRoom(server, client, tasting, options?) {
  const room = await joinRoomSocket(await server.startListening(), client, tasting.id, options);
  onTestFinished(() => room.socket.terminate());
  return room;
}

/** Returns a draft with a host and two guests, who joined in the order `guest`, `secondGuest`. */
export async function createDraft(server, fields = {}, existingHost?) {
  const host = existingHost ?? (await server.signUp({ displayName: "Maria" }));
  const guest = await server.signUp({ displayName: "Priya" });
  const secondGuest = await server.signUp({ displayName: "Tom" });
  const tasting = await createTasting(host, fields);
  await joinTasting(guest, tasting);
  await joinTasting(secondGuest, tasting);
  const wineIds = tasting.wines.map(({ id }) => id);
  return { host, guest, secondGuest, tasting, wineIds, path: `/tastings/${tasting.id}` };
}

export async function createLiveRoom(server, fields = {}, existingHost?) {
  const draft = await createDraft(server, fields, existingHost);
  await draft.host.fetchBody("POST", `${draft.path}/start`);
  return {
    ...draft,
    hostSocket: await connectToRoom(server, draft.host, draft.tasting),
    guestSocket: await connectToRoom(server, draft.guest, draft.tasting),
    secondGuestSocket: await connectToRoom(server, draft.secondGuest, draft.tasting),
  };
}

/** `scoreRows` holds one row per member (host first) and one score or null per wine. */
export async function createEndedRoom(server, scoreRows, existingHost?) {
  const room = await createLiveRoom(server, {}, existingHost);
  const sockets = [room.hostSocket, room.guestSocket, room.secondGuestSocket];
  for (const [memberIndex, scores] of scoreRows.entries()) {
    for (const [wineIndex, score] of scores.entries()) {
      if (score === null) continue;
      await sockets[memberIndex].runCommand("score", {
        tastingWineId: room.wineIds[wineIndex],
        score,
      });
    }
  }
  await room.hostSocket.runCommand("end");
  return room;
}
