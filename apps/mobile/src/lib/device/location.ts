import type { Position } from "@corkwell/domain/geo";
import * as Location from "expo-location";
import { Linking } from "react-native";

const MAX_CACHED_POSITION_AGE_MS = 5 * 60_000;
const POSITION_TIMEOUT_MS = 15_000;

export interface LocationService {
  /** Asks if the user has not decided yet. Returns true if the permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Never shows a dialog. Rejects without the permission or without a position fix. */
  getPosition(): Promise<Position>;
  openSettings(): Promise<void>;
}

/** expo-location has no timeout option, and a fix may never arrive indoors. */
function requestCurrentLocation(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position fix within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export function createLocationService(): LocationService {
  return {
    requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
    async getPosition() {
      const { coords } =
        (await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_POSITION_AGE_MS })) ??
        (await requestCurrentLocation());
      return { lat: coords.latitude, lng: coords.longitude };
    },
    openSettings: () => Linking.openSettings(),
  };
}
