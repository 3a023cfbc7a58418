import { createTransport } from "@/lib/api/transport";
import type { AppServices } from "@/lib/device/app-services";
import { createBrowserService } from "@/lib/device/browser";
import { createClipboardService } from "@/lib/device/clipboard";
import { createDocumentsService } from "@/lib/device/documents";
import { createImagesService } from "@/lib/device/images";
import { createSocketsService } from "@/lib/device/sockets";
import { createStorage } from "@/lib/device/storage";
import { createDevAppStoreService } from "./services/app-store";
import { createDevCameraService } from "./services/camera";
import { createDevKeepAwakeService } from "./services/keep-awake";
import { createDevLocationService } from "./services/location";
import { createDevMapService } from "./services/map";
import { createDevNetworkService } from "./services/network";
import { createDevNotificationsService } from "./services/notifications";
import { createDevPhotosService } from "./services/photos";
import { createDevSecureStorage } from "./services/secure-storage";
import { createDevSharingService } from "./services/sharing";
import { createDevStoryCaptureService } from "./services/story-capture";
import { createDevUploadsService } from "./services/uploads";
import { createDevWidgetsService } from "./services/widgets";

/** The localStorage entry "apiUrl" overrides `apiPort`, so that one export works with any backend. */
export function createBrowserServices(apiPort: string): AppServices {
  const apiUrl = localStorage.getItem("apiUrl") ?? `http://${location.hostname}:${apiPort}`;
  return {
    transport: createTransport(apiUrl),
    appearance: { applyPreference() {} },
    appStore: createDevAppStoreService(),
    browser: createBrowserService(),
    camera: createDevCameraService(),
    clipboard: createClipboardService(),
    documents: createDocumentsService(),
    haptics: { playTick() {}, playSuccess() {} },
    images: createImagesService(),
    keepAwake: createDevKeepAwakeService(),
    location: createDevLocationService(),
    map: createDevMapService(),
    network: createDevNetworkService(),
    notifications: createDevNotificationsService(),
    photos: createDevPhotosService(),
    secureStorage: createDevSecureStorage(),
    sharing: createDevSharingService(),
    sockets: createSocketsService(),
    storage: createStorage(),
    storyCapture: createDevStoryCaptureService(),
    uploads: createDevUploadsService(),
    widgets: createDevWidgetsService(),
  };
}
