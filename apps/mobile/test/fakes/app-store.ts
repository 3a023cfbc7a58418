export { createDevAppStoreService as createFakeAppStoreService } from "../../dev/services/app-store";
