import { BOTTLE_DEFAULTS } from "@corkwell/schemas/bottles";
import { randomUUID } from "node:crypto";
import type { ApiClient } from "../../apps/backend/dev/api-client";
import type { TestServer } from "../../apps/backend/test/support/test-server";
import { createApiClient } from "../../apps/mobile/src/lib/api/client";
import { createTransport } from "../../apps/mobile/src/lib/api/transport";
import { createSessionStore } from "../../apps/mobile/src/lib/session/session-store";
import { createCellarActions } from "../../apps/mobile/src/lib/sync/cellar-actions";
import { createSyncEngine } from "../../apps/mobile/src/lib/sync/sync-engine";
import { createSyncTransport } from "../../apps/mobile/src/lib/sync/sync-transport";
import { createFakeStorage } from "../../apps/mobile/test/fakes/storage";
import { createSimulatedNetwork } from "./simulated-network";

export function createBottleInput(fields = {}) {
  return {
    ...BOTTLE_DEFAULTS,
    name: "Barolo",
    colour: "red" as const,
    quantity: 1,
    currency: "EUR",
    ...fields,
  };
}

/** The app's real API client, session store and sync engine, on in-memory storage. */
export async function startDevice(
  server: TestServer,
  client: ApiClient,
  { createId = (): string => randomUUID(), clockOffsetMs = 0 } = {},
) {
  const { user } = client.session;
  const network = createSimulatedNetwork(server);
  const storage = createFakeStorage();
  const secureStorage = createFakeStorage();
  const photoFiles = new Map<string, Blob>();
  const photos = { hasPhoto: async (uri) => photoFiles.has(uri), resolvePhotoUri: (uri) => uri };
  await createSessionStore(secureStorage).getState().saveSession(client.session);

  async function launchApp() {
    const sessionStore = createSessionStore(secureStorage);
    await sessionStore.getState().restoreSession();
    const api = createApiClient({
      userId: user.id,
      sessionStore,
      transport: createTransport("https://corkwell.test", network.adapter),
      uploads: { createFilePart: async ({ uri }) => photoFiles.get(uri)! },
    });
    const engine = createSyncEngine({
      user,
      storage,
      createId,
      transport: createSyncTransport(api, photos),
      getNow: () => new Date(server.clock.getNow().getTime() + clockOffsetMs),
      deletePhoto: async (uri) => void photoFiles.delete(uri),
    });
    await engine.restoreState();
    const actions = createCellarActions({
      engine,
      createId,
      userId: user.id,
      getPerson: (id) => ({ id, displayName: "" }),
    });
    return { engine, actions };
  }

  const device = {
    ...(await launchApp()),
    userId: user.id,
    network,
    storage,
    photoFiles,
    getView: () => device.engine.store.getState().view,
    getBottle: (id: string) => device.getView().bottlesById.get(id)!,
    syncNow: () => device.engine.syncNow(),
    openBottle: (bottleId: string, participantIds: string[] = []) =>
      device.actions.openBottle({ bottleId, participantIds, placeId: null }),
    /** Waits for the syncs that are in flight, so that `faults` apply to exactly one. */
    async reconnectAndSync(faults = []) {
      await device.syncNow();
      Object.assign(network, { isOnline: true, faults, requestLog: [] });
      return device.syncNow();
    },
    /** Starts again from storage. Syncs that are in flight fail, as they do when the app is killed. */
    async restartApp() {
      const { isOnline } = network;
      network.isOnline = false;
      await device.syncNow();
      network.isOnline = isOnline;
      Object.assign(device, await launchApp());
    },
  };
  return device;
}

/** Starts a device that has synced once and has then lost its connection. */
export async function startOfflineDevice(...parameters: Parameters<typeof startDevice>) {
  const device = await startDevice(...parameters);
  await device.syncNow();
  device.network.isOnline = false;
  return device;
}
