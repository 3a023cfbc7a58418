import { summarizeCellar } from "@corkwell/domain/cellar-summary";
import type { Bottle } from "@corkwell/schemas/bottles";
import type { DailyPick } from "@corkwell/schemas/daily-picks";
import { compareAsc } from "date-fns/compareAsc";
import { isPickExpired } from "@/lib/today/pick-text";
import {
  createCellarContent,
  createPickContent,
  createSignedOutContent,
  createWindowContent,
} from "./widget-content";
import type { WidgetTimeline, WidgetTimelineEntry } from "./widget-types";

/** A field is undefined until the phone has loaded it. */
export interface AccountData {
  pick: DailyPick | undefined;
  bottles: readonly Bottle[] | undefined;
}

const SIGNED_OUT_CONTENTS: WidgetTimelineEntry["contents"] = {
  WineOfTheDay: createSignedOutContent("WineOfTheDay"),
  MyCellar: createSignedOutContent("MyCellar"),
  DrinkingWindow: createSignedOutContent("DrinkingWindow"),
};

function buildEntry(data: AccountData | null, time: Date): WidgetTimelineEntry {
  const startTime = time.getTime();
  if (!data) return { startTime, contents: SIGNED_OUT_CONTENTS };
  const summary = data.bottles && summarizeCellar(data.bottles, time.getFullYear());
  return {
    startTime,
    contents: {
      WineOfTheDay: createPickContent(data.pick, time),
      MyCellar: createCellarContent(summary),
      DrinkingWindow: createWindowContent(summary),
    },
  };
}

/**
 * Computes the content of every widget, for both platforms. `data` is null when signed out. Later
 * entries cover what changes while the app is closed: the pick expires, and a new year begins.
 */
export function buildWidgetTimeline(data: AccountData | null, now: Date): WidgetTimeline {
  const changeTimes = [new Date(now.getFullYear() + 1, 0, 1)];
  if (data?.pick && !isPickExpired(data.pick, now)) changeTimes.push(new Date(data.pick.expiresAt));
  return [
    buildEntry(data, now),
    ...changeTimes.sort(compareAsc).map((time) => buildEntry(data, time)),
  ];
}

export function getCurrentEntry(timeline: WidgetTimeline, now: Date): WidgetTimelineEntry {
  return timeline.filter(({ startTime }) => startTime <= now.getTime()).at(-1) ?? timeline[0];
}
