import { getBoundingBoxes, getDistanceMeters, isNearby, type Position } from "@corkwell/domain/geo";
import type { WineDescription } from "@corkwell/domain/wine";
import type { NearbyShop, NearbyShopPage, Shop } from "@corkwell/schemas/shops";
import { resolveFeaturedWines } from "@corkwell/sommelier/discover/featured-wines";
import { listMatchKeys } from "@corkwell/sommelier/discover/match-keys";
import { sql } from "kysely";
import type { Database } from "../../database/connection";
import { createPage, decodeOffset } from "./offset-pages";
import { selectShops } from "./shops.controller";

/** The number of nearest shops whose featured wines are examined. */
export const CANDIDATE_SHOP_COUNT = 50;

const PAGE_SIZE = 20;
const MAX_LISTED_SHOP_COUNT = 400;

export function addDistance(shop: Shop, origin: Position): NearbyShop {
  return { ...shop, distanceMeters: getDistanceMeters(origin, shop) };
}

/**
 * Returns a radius in metres that contains at least `count` shops, or all shops if there are fewer.
 * The index orders by planar distance in degrees, so its result is only an upper bound.
 */
async function findSearchRadius(
  database: Database,
  origin: Position,
  count: number,
): Promise<number> {
  const positions = await database
    .selectFrom("shops")
    .select(["lat", "lng"])
    .orderBy(sql`point(lng, lat) <-> point(${origin.lng}, ${origin.lat})`)
    .limit(count)
    .execute();
  // One metre compensates for the rounding in getDistanceMeters.
  return 1 + Math.max(0, ...positions.map((position) => getDistanceMeters(origin, position)));
}

/** Returns the `count` nearest shops by great-circle distance, however far they are. */
export async function listNearestShops(
  database: Database,
  userId: string,
  origin: Position,
  count: number,
): Promise<NearbyShop[]> {
  const boxes = getBoundingBoxes(origin, await findSearchRadius(database, origin, count));
  const boxConditions = boxes.map(
    ({ south, west, north, east }) =>
      sql<boolean>`point(lng, lat) <@ box(point(${west}, ${south}), point(${east}, ${north}))`,
  );
  const angleCosine = sql`
    sind(lat) * sind(${origin.lat}) + cosd(lat) * cosd(${origin.lat}) * cosd(lng - ${origin.lng})`;
  const nearestIds = database
    .selectFrom("shops")
    .select("id")
    .where(({ or }) => or(boxConditions))
    .orderBy(angleCosine, "desc")
    .orderBy("id")
    .limit(count);
  const shops = await selectShops(database, userId)
    .where("id", "in", nearestIds)
    .orderBy(angleCosine, "desc")
    .orderBy("id")
    .execute();
  return shops.map((shop) => addDistance(shop, origin));
}

export async function getNearbyShopPage(
  database: Database,
  userId: string,
  origin: Position,
  pageCursor: string | undefined,
): Promise<NearbyShopPage> {
  const offset = decodeOffset(pageCursor);
  const count = Math.min(offset + PAGE_SIZE + 1, MAX_LISTED_SHOP_COUNT);
  const shops = await listNearestShops(database, userId, origin, count);
  const { items, cursor } = createPage(shops.slice(offset), offset, PAGE_SIZE);
  return { shops: items, cursor };
}

/** Returns the nearest nearby shop that features `wine` in any vintage. */
export async function findFeaturingShop(
  database: Database,
  userId: string,
  origin: Position,
  wine: WineDescription,
): Promise<NearbyShop | null> {
  const requestedKeys = listMatchKeys(wine);
  const shops = await listNearestShops(database, userId, origin, CANDIDATE_SHOP_COUNT);
  const featuringShop = shops.find(
    ({ distanceMeters, featured }) =>
      isNearby(distanceMeters) &&
      resolveFeaturedWines(featured)
        .flatMap(({ matchKeys }) => matchKeys)
        .some((key) => requestedKeys.includes(key)),
  );
  return featuringShop ?? null;
}
