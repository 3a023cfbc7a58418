/** config/widget-plugins.js declares a native widget for each name. */
export const WIDGET_NAMES = ["WineOfTheDay", "MyCellar", "DrinkingWindow"] as const;
export type WidgetName = (typeof WIDGET_NAMES)[number];

export type ColorScheme = "light" | "dark";
export type SchemeColor = Record<ColorScheme, string>;

export interface WidgetColors {
  gradientStart: string;
  gradientEnd: string;
  foreground: string;
  muted: string;
  accent: string;
}

export interface WidgetRow {
  label: string;
  value: string;
  color: SchemeColor;
}

/**
 * What one widget shows. An unused field is an empty string or array, never null: iOS stores the
 * content in UserDefaults, which rejects null.
 */
export interface WidgetContent {
  title: string;
  url: string;
  accessibilityLabel: string;
  colors: Record<ColorScheme, WidgetColors>;
  headline: string;
  headlineSize: number;
  caption: string;
  footnote: string;
  /** The parts of a stacked bar. Their fractions add up to 1. */
  segments: { fraction: number; color: SchemeColor }[];
  /** Only the medium size shows `body` and `rows`. */
  body: string;
  rows: WidgetRow[];
}

export interface WidgetTimelineEntry {
  /** In milliseconds since the epoch. */
  startTime: number;
  contents: Record<WidgetName, WidgetContent>;
}

/** In ascending order of `startTime`. */
export type WidgetTimeline = [WidgetTimelineEntry, ...WidgetTimelineEntry[]];
