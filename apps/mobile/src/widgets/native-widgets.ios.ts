import { createWidget } from "expo-widgets";
import { IosWidgetLayout } from "./IosWidgetLayout";
import { buildWidgetTimeline } from "./widget-timeline";
import { WIDGET_NAMES, type WidgetTimeline } from "./widget-types";

/** `createWidget` stores the layout for the extension. */
const WIDGETS = WIDGET_NAMES.map((name) => ({ name, widget: createWidget(name, IosWidgetLayout) }));

export async function publishTimeline(timeline: WidgetTimeline): Promise<void> {
  for (const { name, widget } of WIDGETS) {
    widget.updateTimeline(
      timeline.map(({ startTime, contents }) => ({
        date: new Date(startTime),
        props: { content: contents[name] },
      })),
    );
  }
}

/** Gives a new installation the signed-out content. Without a timeline, a widget is blank. */
export async function initializeWidgets(): Promise<void> {
  const timelines = await Promise.all(WIDGETS.map(({ widget }) => widget.getTimeline()));
  if (timelines.flat().length === 0) await publishTimeline(buildWidgetTimeline(null, new Date()));
}
