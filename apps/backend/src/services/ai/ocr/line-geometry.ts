import type { Point } from "./raster";

/**
 * A band around a parabola, in image pixels. In the frame at `center` rotated by `angle`, the
 * centre line is `y = curvature * x²` for `x` within `±length / 2`.
 */
export interface LineBand {
  center: Point;
  angle: number;
  curvature: number;
  length: number;
  thickness: number;
  /** Root mean square distance of the component's pixels from the centre line. */
  residual: number;
}

/** The detector marks a shrunken core of each line. This is PaddleOCR's `unclip_ratio`. */
const UNCLIP_RATIO = 1.6;
/** The detector often misses a decorated first letter, so the ends get a wider margin. */
const END_MARGIN_RATIO = 1.7;
/** A component less elongated than this has no reliable direction and is read horizontally. */
const MIN_DIRECTED_ELONGATION = 1.8;
const MIN_CURVED_ELONGATION = 4;

function computeMean(points: Point[], getValue: (point: Point) => number): number {
  return points.reduce((sum, point) => sum + getValue(point), 0) / points.length;
}

function rotatePoint({ x, y }: Point, angle: number): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

function findPrincipalAxis(centeredPoints: Point[]): { angle: number; elongation: number } {
  const varianceX = computeMean(centeredPoints, ({ x }) => x * x);
  const varianceY = computeMean(centeredPoints, ({ y }) => y * y);
  const covariance = computeMean(centeredPoints, ({ x, y }) => x * y);
  const trace = varianceX + varianceY;
  const eigenvalueGap = Math.hypot(varianceX - varianceY, 2 * covariance);
  return {
    angle: Math.atan2(2 * covariance, varianceX - varianceY) / 2,
    elongation: Math.sqrt((trace + eigenvalueGap) / Math.max(trace - eigenvalueGap, 1e-6)),
  };
}

/** Least-squares coefficient of x² for centred points whose principal axis is the x axis. */
function fitCurvature(points: Point[]): number {
  const meanSquare = computeMean(points, ({ x }) => x * x);
  const covariance = computeMean(points, ({ x, y }) => (x * x - meanSquare) * y);
  return covariance / computeMean(points, ({ x }) => (x * x - meanSquare) ** 2);
}

/** Fits a band to one component. `pixelSize` is the side of a detector pixel in image pixels. */
export function fitLineBand(points: Point[], pixelSize: number): LineBand {
  const meanX = computeMean(points, ({ x }) => x);
  const meanY = computeMean(points, ({ y }) => y);
  const centeredPoints = points.map(({ x, y }) => ({ x: x - meanX, y: y - meanY }));
  const axis = findPrincipalAxis(centeredPoints);
  const angle = axis.elongation < MIN_DIRECTED_ELONGATION ? 0 : axis.angle;
  const alignedPoints = centeredPoints.map((point) => rotatePoint(point, -angle));

  const curvature = axis.elongation < MIN_CURVED_ELONGATION ? 0 : fitCurvature(alignedPoints);
  const start = alignedPoints.reduce((min, { x }) => Math.min(min, x), 0);
  const end = alignedPoints.reduce((max, { x }) => Math.max(max, x), 0);
  const coreLength = end - start + pixelSize;
  const coreThickness = (points.length * pixelSize ** 2) / coreLength + pixelSize;
  const margin = (UNCLIP_RATIO * coreLength * coreThickness) / (coreLength + coreThickness);

  const meanSquare = computeMean(alignedPoints, ({ x }) => x * x);
  const getCenterY = (x: number): number => curvature * (x * x - meanSquare);
  const middleX = (start + end) / 2;
  const offset = rotatePoint({ x: middleX, y: getCenterY(middleX) }, angle);
  return {
    center: { x: meanX + offset.x, y: meanY + offset.y },
    angle: angle + Math.atan(2 * curvature * middleX),
    curvature,
    length: coreLength + END_MARGIN_RATIO * margin,
    thickness: coreThickness + margin,
    residual: Math.sqrt(computeMean(alignedPoints, ({ x, y }) => (y - getCenterY(x)) ** 2)),
  };
}

/** Returns the same band with the opposite reading direction. */
export function reverseBand(band: LineBand): LineBand {
  const angle = band.angle > 0 ? band.angle - Math.PI : band.angle + Math.PI;
  return { ...band, angle, curvature: -band.curvature };
}

export function containsPoint(band: LineBand, { x, y }: Point): boolean {
  const local = rotatePoint({ x: x - band.center.x, y: y - band.center.y }, -band.angle);
  const distance = Math.abs(local.y - band.curvature * local.x ** 2);
  return Math.abs(local.x) <= band.length / 2 && distance <= band.thickness / 2;
}

/** Returns the mapping from a straight `width` × `height` crop to the band's image pixels. */
export function createBandProjection(
  band: LineBand,
  width: number,
  height: number,
): (column: number, row: number) => Point {
  const cosine = Math.cos(band.angle);
  const sine = Math.sin(band.angle);
  return (column, row) => {
    const along = ((column + 0.5) / width - 0.5) * band.length;
    const slope = 2 * band.curvature * along;
    const across = (((row + 0.5) / height - 0.5) * band.thickness) / Math.sqrt(1 + slope * slope);
    const localX = along - across * slope;
    const localY = band.curvature * along * along + across;
    return {
      x: band.center.x + localX * cosine - localY * sine,
      y: band.center.y + localX * sine + localY * cosine,
    };
  };
}
