import type { WidgetsService } from "@/lib/device/widgets";

export function createDevWidgetsService(): WidgetsService {
  return {};
}
