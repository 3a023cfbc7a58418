import { memoizeByIdentity } from "./memoize";
import { getWineKey, type WineDescription } from "./wine";

export interface BottledWine extends WineDescription {
  vintage: number | null;
  volumeMl: number;
}

const getMemoizedWineKey = memoizeByIdentity(getWineKey);

/** True for the same wine, vintage and bottle size, however its name is spelled. */
export function isSameWine(left: BottledWine, right: BottledWine): boolean {
  return (
    left.vintage === right.vintage &&
    left.volumeMl === right.volumeMl &&
    getMemoizedWineKey(left) === getMemoizedWineKey(right)
  );
}

export function countBottles(bottles: readonly { quantity: number }[]): number {
  return bottles.reduce((bottleCount, bottle) => bottleCount + bottle.quantity, 0);
}
