import { wrapLongitude, type Position } from "@corkwell/domain/geo";

export interface MapRegion {
  center: Position;
  latitudeDelta: number;
  longitudeDelta: number;
}

const MIN_DELTA_DEGREES = 0.006;
const MAX_DELTA_DEGREES = 120;
/** The limit of the Web Mercator projection. MapKit rejects a region that extends past a pole. */
const MAX_LATITUDE = 85;
const PADDING_FACTOR = 1.6;
const MIN_MOVE_FRACTION = 0.3;

function getPaddedRange(values: number[]): { middle: number; delta: number } {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const delta = Math.max(MIN_DELTA_DEGREES, (max - min) * PADDING_FACTOR);
  return { middle: (min + max) / 2, delta: Math.min(MAX_DELTA_DEGREES, delta) };
}

/** Longitudes are taken relative to `anchor`, so the region can span the 180th meridian. */
export function fitRegion(anchor: Position, positions: readonly Position[] = []): MapRegion {
  const allPositions = [anchor, ...positions];
  const latitudes = getPaddedRange(allPositions.map(({ lat }) => lat));
  const offsets = getPaddedRange(allPositions.map(({ lng }) => wrapLongitude(lng - anchor.lng)));
  const maxCenterLatitude = MAX_LATITUDE - latitudes.delta / 2;
  return {
    center: {
      lat: Math.max(-maxCenterLatitude, Math.min(maxCenterLatitude, latitudes.middle)),
      lng: wrapLongitude(anchor.lng + offsets.middle),
    },
    latitudeDelta: latitudes.delta,
    longitudeDelta: offsets.delta,
  };
}

/** True if `position` is far from the centre of `region`, relative to the region's size. */
export function isOffCenter(region: MapRegion, position: Position): boolean {
  const { center, latitudeDelta, longitudeDelta } = region;
  const verticalFraction = (position.lat - center.lat) / latitudeDelta;
  const horizontalFraction = wrapLongitude(position.lng - center.lng) / longitudeDelta;
  return Math.hypot(verticalFraction, horizontalFraction) > MIN_MOVE_FRACTION;
}
