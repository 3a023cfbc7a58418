import type { CellarSummary } from "@corkwell/domain/cellar-summary";
import { WINDOW_STATUSES } from "@corkwell/domain/window-status";
import { formatWineTitle } from "@corkwell/domain/wine";
import type { Bottle } from "@corkwell/schemas/bottles";
import type { DailyPick } from "@corkwell/schemas/daily-picks";
import { WINDOW_STATUS_STYLES } from "@/components/ui/WindowStatusBadge";
import { COLOUR_LABELS, joinDetails } from "@/lib/cellar/wine-text";
import { formatCount } from "@/lib/format-count";
import { formatPickDate, getWineHeading, isPickExpired } from "@/lib/today/pick-text";
import {
  HERO_GRADIENT,
  PALETTES,
  WINE_COLOUR_SWATCHES,
  type ColorName,
  type Palette,
} from "@/theme/tokens";
import type { SchemeColor, WidgetColors, WidgetContent, WidgetName } from "./widget-types";

const MAX_ROW_COUNT = 5;
const HEADLINE_SIZES = { text: 17, number: 36 };
const CELLAR_URL = "corkwell:///";
const LOADING_TEXT = { headline: "Not loaded yet", caption: "Tap to update" };

function getWidgetColors({ surface, foreground, muted, gold }: Palette): WidgetColors {
  return { gradientStart: surface, gradientEnd: surface, foreground, muted, accent: gold };
}

const SURFACE_COLORS = {
  light: getWidgetColors(PALETTES.light),
  dark: getWidgetColors(PALETTES.dark),
};
const HERO_COLORS = {
  ...getWidgetColors(PALETTES.hero),
  gradientStart: HERO_GRADIENT[0],
  gradientEnd: HERO_GRADIENT[1],
};

const WIDGET_DEFAULTS: Record<WidgetName, Pick<WidgetContent, "title" | "url" | "colors">> = {
  WineOfTheDay: {
    title: "Wine of the Day",
    url: "corkwell:///today",
    colors: { light: HERO_COLORS, dark: HERO_COLORS },
  },
  MyCellar: { title: "My Cellar", url: CELLAR_URL, colors: SURFACE_COLORS },
  DrinkingWindow: { title: "Drinking Window", url: CELLAR_URL, colors: SURFACE_COLORS },
};

function createContent(
  name: WidgetName,
  fields: Pick<WidgetContent, "headline" | "caption"> & Partial<WidgetContent>,
): WidgetContent {
  const emptyFields = { footnote: "", body: "", segments: [], rows: [] };
  const content = {
    ...WIDGET_DEFAULTS[name],
    ...emptyFields,
    headlineSize: HEADLINE_SIZES.text,
    ...fields,
  };
  const texts = [content.title, content.headline, content.caption, content.footnote];
  return { ...content, accessibilityLabel: texts.filter(Boolean).join(", ") };
}

function getSchemeColor(name: ColorName): SchemeColor {
  return { light: PALETTES.light[name], dark: PALETTES.dark[name] };
}

function createBreakdown(
  groups: { label: string; bottleCount: number; color: SchemeColor }[],
): Pick<WidgetContent, "segments" | "rows"> {
  const totalCount = groups.reduce((sum, { bottleCount }) => sum + bottleCount, 0);
  return {
    segments: groups.map(({ bottleCount, color }) => ({
      fraction: bottleCount / totalCount,
      color,
    })),
    rows: groups.slice(0, MAX_ROW_COUNT).map(({ label, bottleCount, color }) => ({
      label,
      value: bottleCount.toLocaleString("en"),
      color,
    })),
  };
}

export function createSignedOutContent(name: WidgetName): WidgetContent {
  return createContent(name, { headline: "Sign in to Corkwell", caption: "Tap to open" });
}

export function createPickContent(pick: DailyPick | undefined, time: Date): WidgetContent {
  if (!pick || isPickExpired(pick, time)) {
    return createContent("WineOfTheDay", {
      headline: "A new wine is waiting",
      caption: "Tap to see it",
    });
  }
  const { title, subtitle } = getWineHeading(pick.wine);
  return createContent("WineOfTheDay", {
    headline: title,
    caption: subtitle,
    // The date keeps the widget accurate if the system delays its next update.
    footnote: joinDetails(`${pick.score} match`, formatPickDate(pick)),
    body: pick.description,
  });
}

function createEmptyCellarContent(name: WidgetName, headline: string): WidgetContent {
  return createContent(name, { headline, caption: "Tap to scan a label", url: "corkwell:///scan" });
}

export function createCellarContent(summary: CellarSummary<Bottle> | undefined): WidgetContent {
  if (!summary) return createContent("MyCellar", LOADING_TEXT);
  if (summary.bottleCount === 0)
    return createEmptyCellarContent("MyCellar", "Your cellar is empty");
  const groups = summary.colourCounts.map(({ colour, bottleCount }) => ({
    label: COLOUR_LABELS[colour],
    bottleCount,
    color: { light: WINE_COLOUR_SWATCHES[colour], dark: WINE_COLOUR_SWATCHES[colour] },
  }));
  return createContent("MyCellar", {
    headline: summary.bottleCount.toLocaleString("en"),
    headlineSize: HEADLINE_SIZES.number,
    caption: joinDetails(
      summary.bottleCount === 1 ? "bottle" : "bottles",
      formatCount(summary.wineCount, "wine"),
    ),
    ...createBreakdown(groups),
  });
}

export function createWindowContent(summary: CellarSummary<Bottle> | undefined): WidgetContent {
  if (!summary) return createContent("DrinkingWindow", LOADING_TEXT);
  if (summary.bottleCount === 0)
    return createEmptyCellarContent("DrinkingWindow", "Nothing to open yet");
  const { statusCounts, drinkSoonRows } = summary;
  const { segments, rows: statusRows } = createBreakdown(
    WINDOW_STATUSES.filter((status) => statusCounts[status] > 0).map((status) => ({
      label: WINDOW_STATUS_STYLES[status].label,
      bottleCount: statusCounts[status],
      color: getSchemeColor(WINDOW_STATUS_STYLES[status].color),
    })),
  );
  const wineRows = drinkSoonRows.slice(0, MAX_ROW_COUNT).map((bottle) => ({
    label: formatWineTitle(bottle),
    value: `by ’${String(bottle.windowTo).slice(2)}`,
    color: getSchemeColor("gold"),
  }));
  return createContent("DrinkingWindow", {
    url: statusCounts.ready > 0 ? `${CELLAR_URL}?windowStatus=ready` : CELLAR_URL,
    headline: statusCounts.ready.toLocaleString("en"),
    headlineSize: HEADLINE_SIZES.number,
    caption: "ready to drink",
    footnote: wineRows.length > 0 ? `Drink ${formatCount(drinkSoonRows.length, "wine")} soon` : "",
    segments,
    rows: wineRows.length > 0 ? wineRows : statusRows,
  });
}
