import type { WidgetsService } from "@/lib/device/widgets";

/** Neither the browser nor Expo Go can host a widget. */
export function createDevWidgetsService(): WidgetsService {
  return { publishTimeline: async () => {} };
}
