import type { LocationService } from "@/lib/device/location";

/** Central Lisbon, among the demo shops. */
export const DEMO_POSITION = { lat: 38.7139, lng: -9.1427 };

/** A confirmation dialog stands in for the system prompt, so both answers can be tried. */
export function createDevLocationService(): LocationService {
  return {
    requestPermission: async () =>
      window.confirm("Allow Corkwell to use your location? The browser preview is in Lisbon."),
    getPosition: async () => DEMO_POSITION,
    openSettings: async () => window.alert("On a phone, this opens the system settings."),
  };
}
