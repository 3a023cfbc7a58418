import { createFakeAppStoreService } from "./app-store";
import { createFakeCameraService } from "./camera";
import { createFakeDocumentsService } from "./documents";
import { createFakeKeepAwakeService } from "./keep-awake";
import { createFakeLocationService } from "./location";
import { createFakeMapService } from "./map";
import { createFakeNetworkService } from "./network";
import { createFakeNotificationsService } from "./notifications";
import { createFakePhotosService } from "./photos";
import { createFakeSocketsService } from "./sockets";
import { createFakeStorage } from "./storage";
import { createFakeStoryCaptureService } from "./story-capture";
import { createFakeWidgetsService } from "./widgets";

function createAsyncMock(result?: unknown) {
  return jest.fn().mockResolvedValue(result);
}

export function createFakeServices() {
  return {
    appearance: { applyPreference: jest.fn() },
    appStore: createFakeAppStoreService(),
    browser: { openUrl: createAsyncMock() },
    camera: createFakeCameraService(),
    clipboard: { copyText: createAsyncMock(), readText: createAsyncMock("") },
    documents: createFakeDocumentsService(),
    haptics: { playTick: jest.fn(), playSuccess: jest.fn() },
    images: {
      createAuthenticatedSource: jest.fn((uri) => ({ uri })),
      clearCache: createAsyncMock(),
    },
    keepAwake: createFakeKeepAwakeService(),
    location: createFakeLocationService(),
    map: createFakeMapService(),
    network: createFakeNetworkService(),
    notifications: createFakeNotificationsService(),
    photos: createFakePhotosService(),
    secureStorage: createFakeStorage(),
    sharing: {
      shareText: createAsyncMock(),
      shareFile: createAsyncMock(),
      shareTextFile: createAsyncMock(),
    },
    sockets: createFakeSocketsService(),
    storage: createFakeStorage(),
    storyCapture: createFakeStoryCaptureService(),
    uploads: { createFilePart: jest.fn(async ({ uri }) => uri) },
    widgets: createFakeWidgetsService(),
  };
}
