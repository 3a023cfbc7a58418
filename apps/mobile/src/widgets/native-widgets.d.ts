import type { WidgetTimeline } from "./widget-types";

// Each platform has its own implementation, so that a bundle imports only its own widget library.

export function initializeWidgets(): Promise<void>;
export function publishTimeline(timeline: WidgetTimeline): Promise<void>;
