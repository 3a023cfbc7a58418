import { act } from "@testing-library/react-native";
import { advanceTime, renderApp } from "./render-app";
import { createTasting, TASTING_ID } from "./tasting-fixtures";

export const ROOM_PATH = `/tastings/${TASTING_ID}`;

export async function renderRoom(tastingFields = {}, routes = {}) {
  const app = await renderApp(ROOM_PATH, { routes });
  await advanceTime(1);
  const socket = app.services.sockets.openedSockets.at(-1);
  async function emitEvent(event) {
    act(() => socket.emitMessage({ tastingId: TASTING_ID, sequence: 1, ...event }));
    await advanceTime(1);
  }
  act(() => socket.emitOpen());
  await emitEvent({ type: "join", tasting: createTasting(tastingFields) });
  return { ...app, socket, emitEvent };
}

export function renderRecap(recap, plan = "glass", routes = {}) {
  return renderApp(`${ROOM_PATH}/recap`, {
    account: { household: { plan } },
    routes: { "GET /tastings/:id/recap": recap, ...routes },
  });
}
