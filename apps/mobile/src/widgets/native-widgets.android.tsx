import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from "react-native-android-widget";
import { createStorage } from "@/lib/device/storage";
import { AndroidWidgetLayout } from "./AndroidWidgetLayout";
import { buildWidgetTimeline, getCurrentEntry } from "./widget-timeline";
import { WIDGET_NAMES, type WidgetName, type WidgetTimeline } from "./widget-types";

const TIMELINE_KEY = "widget-timeline";
const MIN_MEDIUM_WIDTH_DP = 260;

const storage = createStorage();

async function renderStoredWidget({
  widgetName,
  width,
}: WidgetInfo): Promise<WidgetRepresentation> {
  const storedTimeline = await storage.getItem(TIMELINE_KEY);
  const now = new Date();
  const timeline: WidgetTimeline = storedTimeline
    ? JSON.parse(storedTimeline)
    : buildWidgetTimeline(null, now);
  const content = getCurrentEntry(timeline, now).contents[widgetName as WidgetName];
  const isMedium = width >= MIN_MEDIUM_WIDTH_DP;
  return {
    light: <AndroidWidgetLayout content={content} scheme="light" isMedium={isMedium} />,
    dark: <AndroidWidgetLayout content={content} scheme="dark" isMedium={isMedium} />,
  };
}

/** Stores `timeline` for the background task, which runs without a session or a network. */
export async function publishTimeline(timeline: WidgetTimeline): Promise<void> {
  await storage.setItem(TIMELINE_KEY, JSON.stringify(timeline));
  for (const widgetName of WIDGET_NAMES) {
    await requestWidgetUpdate({ widgetName, renderWidget: renderStoredWidget });
  }
}

/** Android runs the handler when a widget is added or resized, and every `updatePeriodMillis`. */
export async function initializeWidgets(): Promise<void> {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
    renderWidget(await renderStoredWidget(widgetInfo)),
  );
}
