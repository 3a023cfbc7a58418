import { formatDistance } from "@corkwell/domain/geo";
import { getLocales } from "expo-localization";

/** Formats `meters` in the measurement system of the device. */
export function formatLocalDistance(meters: number): string {
  return formatDistance(meters, getLocales()[0]?.measurementSystem ?? "metric");
}
