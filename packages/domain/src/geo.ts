import { getBoundsOfDistance, getDistance } from "geolib";

/** WGS 84 degrees. */
export interface Position {
  lat: number;
  lng: number;
}

export interface BoundingBox {
  south: number;
  west: number;
  north: number;
  east: number;
}

export type MeasurementSystem = "metric" | "us" | "uk";

export const NEARBY_RADIUS_METERS = 25_000;

const METERS_PER_MILE = 1609.344;

/** A distance below `maxShortMeters` is shown in the short unit. */
const DISTANCE_UNITS = {
  metric: { short: ["m", 1], long: ["km", 1000], maxShortMeters: 995 },
  us: { short: ["ft", 0.3048], long: ["mi", METERS_PER_MILE], maxShortMeters: 300 },
  uk: { short: ["yd", 0.9144], long: ["mi", METERS_PER_MILE], maxShortMeters: 450 },
} as const;

export function getDistanceMeters(from: Position, to: Position): number {
  return getDistance(from, to);
}

export function isNearby(distanceMeters: number): boolean {
  return distanceMeters <= NEARBY_RADIUS_METERS;
}

/** Returns one box that contains the circle, or two if the circle crosses the 180th meridian. */
export function getBoundingBoxes(center: Position, radiusMeters: number): BoundingBox[] {
  const [southWest, northEast] = getBoundsOfDistance(center, radiusMeters);
  if (!southWest || !northEast) throw new Error("getBoundsOfDistance returned no corners");
  const box = {
    south: southWest.latitude,
    west: southWest.longitude,
    north: northEast.latitude,
    east: northEast.longitude,
  };
  if (box.west <= box.east) return [box];
  return [
    { ...box, east: 180 },
    { ...box, west: -180 },
  ];
}

/** Returns the equivalent angle in [-180, 180). */
export function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.floor((degrees + 180) / 360);
}

export function formatDistance(meters: number, system: MeasurementSystem): string {
  const { short, long, maxShortMeters } = DISTANCE_UNITS[system];
  const isShort = meters < maxShortMeters;
  const [symbol, metersPerUnit] = isShort ? short : long;
  const value = meters / metersPerUnit;
  if (isShort) return `${Math.max(10, Math.round(value / 10) * 10)} ${symbol}`;
  return `${value.toLocaleString("en", { maximumFractionDigits: value < 10 ? 1 : 0 })} ${symbol}`;
}
