import type { Point } from "./raster";

const MASK_THRESHOLD = 0.3;
const MIN_MEAN_PROBABILITY = 0.5;
const MIN_PIXEL_COUNT = 12;

/** Returns the pixels of each 4-connected region of text in the detector's probability map. */
export function findTextComponents(probabilities: Float32Array, width: number): Point[][] {
  const isPending = Uint8Array.from(probabilities, (value) => Number(value > MASK_THRESHOLD));
  const components: Point[][] = [];

  for (let seed = isPending.indexOf(1); seed !== -1; seed = isPending.indexOf(1, seed)) {
    const points: Point[] = [];
    const stack = [seed];
    let probabilitySum = 0;
    for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
      if (!isPending[index]) continue;
      isPending[index] = 0;
      const column = index % width;
      points.push({ x: column, y: (index - column) / width });
      probabilitySum += probabilities[index] ?? 0;
      stack.push(index - width, index + width);
      if (column > 0) stack.push(index - 1);
      if (column < width - 1) stack.push(index + 1);
    }
    const meanProbability = probabilitySum / points.length;
    if (points.length >= MIN_PIXEL_COUNT && meanProbability >= MIN_MEAN_PROBABILITY) {
      components.push(points);
    }
  }
  return components;
}
