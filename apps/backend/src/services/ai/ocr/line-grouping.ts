import { createBandProjection, fitLineBand, type LineBand } from "./line-geometry";
import type { Point } from "./raster";

interface Fragment {
  points: Point[];
  band: LineBand;
}

/** Bounds the pairwise comparison on photos of dense text. The largest components are kept. */
const MAX_COMPONENT_COUNT = 120;
const MAX_THICKNESS_RATIO = 1.7;
/** Largest distance between the ends of two fragments, in line thicknesses. */
const MAX_END_DISTANCE = 1.1;
const MAX_RESIDUAL_GROWTH = 1.25;

/** Returns the union of `left` and `right` if one parabola describes both, otherwise null. */
function joinFragments(left: Fragment, right: Fragment, pixelSize: number): Fragment | null {
  const maxThickness = Math.max(left.band.thickness, right.band.thickness);
  const minThickness = Math.min(left.band.thickness, right.band.thickness);
  if (maxThickness > MAX_THICKNESS_RATIO * minThickness) return null;

  const leftEnd = createBandProjection(left.band, 1, 1)(0.5, 0);
  const rightStart = createBandProjection(right.band, 1, 1)(-0.5, 0);
  const endDistance = Math.hypot(rightStart.x - leftEnd.x, rightStart.y - leftEnd.y);
  if (endDistance > MAX_END_DISTANCE * maxThickness) return null;

  const points = left.points.concat(right.points);
  const band = fitLineBand(points, pixelSize);
  const maxResidual = MAX_RESIDUAL_GROWTH * Math.max(left.band.residual, right.band.residual);
  return band.residual <= maxResidual ? { points, band } : null;
}

/** The detector splits curved, script and widely spaced lines. This returns one band per line. */
export function groupIntoBands(components: Point[][], pixelSize: number): LineBand[] {
  const fragments = components
    .toSorted((first, second) => second.length - first.length)
    .slice(0, MAX_COMPONENT_COUNT)
    .map((points) => ({ points, band: fitLineBand(points, pixelSize) }))
    .sort((first, second) => first.band.center.x - second.band.center.x);

  const lines: Fragment[] = [];
  for (const fragment of fragments) {
    const joinedLines = lines.map((line) => joinFragments(line, fragment, pixelSize));
    const lineIndex = joinedLines.findIndex((joinedLine) => joinedLine !== null);
    const joinedLine = joinedLines[lineIndex];
    if (joinedLine) lines[lineIndex] = joinedLine;
    else lines.push(fragment);
  }
  return lines.map(({ band }) => band);
}
