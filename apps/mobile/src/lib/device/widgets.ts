import { publishTimeline } from "@/widgets/native-widgets";
import type { WidgetTimeline } from "@/widgets/widget-types";

export interface WidgetsService {
  /** Replaces the content of all widgets. */
  publishTimeline(timeline: WidgetTimeline): Promise<void>;
}

export function createWidgetsService(): WidgetsService {
  return { publishTimeline };
}
