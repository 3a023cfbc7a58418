import type { Transport } from "../api/transport";
import type { AppearanceService } from "./appearance";
import type { AppStoreService } from "./app-store";
import type { BrowserService } from "./browser";
import type { CameraService } from "./camera";
import type { ClipboardService } from "./clipboard";
import type { DocumentsService } from "./documents";
import type { HapticsService } from "./haptics";
import type { ImagesService } from "./images";
import type { KeepAwakeService } from "./keep-awake";
import type { LocationService } from "./location";
import type { MapService } from "./map";
import type { NetworkService } from "./network";
import type { NotificationsService } from "./notifications";
import type { PhotosService } from "./photos";
import type { SecureStorage } from "./secure-storage";
import type { SharingService } from "./sharing";
import type { SocketsService } from "./sockets";
import type { KeyValueStorage } from "./storage";
import type { StoryCaptureService } from "./story-capture";
import type { UploadsService } from "./uploads";
import type { WidgetsService } from "./widgets";

/** Everything outside the JavaScript runtime. An entry point builds it and passes it to the app. */
export interface AppServices {
  transport: Transport;
  appearance: AppearanceService;
  appStore: AppStoreService;
  browser: BrowserService;
  camera: CameraService;
  clipboard: ClipboardService;
  documents: DocumentsService;
  haptics: HapticsService;
  images: ImagesService;
  keepAwake: KeepAwakeService;
  location: LocationService;
  map: MapService;
  network: NetworkService;
  notifications: NotificationsService;
  photos: PhotosService;
  secureStorage: SecureStorage;
  sharing: SharingService;
  sockets: SocketsService;
  storage: KeyValueStorage;
  storyCapture: StoryCaptureService;
  uploads: UploadsService;
  widgets: WidgetsService;
}
