import { createTransport } from "../api/transport";
import type { AppServices } from "./app-services";
import { createAppearanceService } from "./appearance";
import { createBrowserService } from "./browser";
import { createCameraService } from "./camera";
import { createClipboardService } from "./clipboard";
import { createDocumentsService } from "./documents";
import { createHapticsService } from "./haptics";
import { createImagesService } from "./images";
import { createKeepAwakeService } from "./keep-awake";
import { createLocationService } from "./location";
import { createMapService } from "./map";
import { createNetworkService } from "./network";
import { createNotificationsService } from "./notifications";
import { createPhotosService } from "./photos";
import { createSecureStorage } from "./secure-storage";
import { createSharingService } from "./sharing";
import { createSocketsService } from "./sockets";
import { createStorage } from "./storage";
import { createStoryCaptureService } from "./story-capture";
import { createUploadsService } from "./uploads";

/** Builds the services whose native modules both a release build and Expo Go contain. */
export function createExpoServices(apiUrl: string): Omit<AppServices, "appStore" | "widgets"> {
  return {
    transport: createTransport(apiUrl),
    appearance: createAppearanceService(),
    browser: createBrowserService(),
    camera: createCameraService(),
    clipboard: createClipboardService(),
    documents: createDocumentsService(),
    haptics: createHapticsService(),
    images: createImagesService(),
    keepAwake: createKeepAwakeService(),
    location: createLocationService(),
    map: createMapService(),
    network: createNetworkService(),
    notifications: createNotificationsService(),
    photos: createPhotosService(),
    secureStorage: createSecureStorage(),
    sharing: createSharingService(),
    sockets: createSocketsService(),
    storage: createStorage(),
    storyCapture: createStoryCaptureService(),
    uploads: createUploadsService(),
  };
}
