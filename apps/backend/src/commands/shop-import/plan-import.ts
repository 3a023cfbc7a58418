import { getDistanceMeters } from "@corkwell/domain/geo";
import { normalizeText } from "@corkwell/domain/text";
import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import type { ShopRow } from "../../database/schema/discover";
import type { ShopEntry, ShopFields } from "./shop-entries";

const MAX_DUPLICATE_DISTANCE_METERS = 75;
/** A band is wider than MAX_DUPLICATE_DISTANCE_METERS, so a duplicate is at most one band away. */
const LATITUDE_BANDS_PER_DEGREE = 1000;

export type ImportStep = { source: string } & (
  { action: "create" | "update" | "keep"; shop: ShopRow } | { action: "reject"; error: string }
);

function getBandKey({ name, lat }: Pick<ShopRow, "name" | "lat">, bandOffset = 0): string {
  return `${Math.floor(lat * LATITUDE_BANDS_PER_DEGREE) + bandOffset} ${normalizeText(name)}`;
}

/** Finds a shop by its external id, or else by its name and position. */
class ShopIndex {
  private readonly shopsByExternalId = new Map<string, ShopRow>();
  private readonly shopsByBand = new Map<string, ShopRow[]>();

  addShop(shop: ShopRow): void {
    if (shop.externalId) this.shopsByExternalId.set(shop.externalId, shop);
    const bandKey = getBandKey(shop);
    this.shopsByBand.set(bandKey, [...(this.shopsByBand.get(bandKey) ?? []), shop]);
  }

  findShop(fields: ShopFields): ShopRow | undefined {
    return (
      this.shopsByExternalId.get(fields.externalId ?? "") ??
      [0, -1, 1]
        .flatMap((bandOffset) => this.shopsByBand.get(getBandKey(fields, bandOffset)) ?? [])
        .find((shop) => isSamePosition(shop, fields))
    );
  }
}

function isSamePosition(shop: ShopRow, fields: ShopFields): boolean {
  return getDistanceMeters(shop, fields) <= MAX_DUPLICATE_DISTANCE_METERS;
}

/** Guards against two files that both number their rows 1, 2, 3. */
function isUnrelatedShop(shop: ShopRow, fields: ShopFields): boolean {
  return normalizeText(shop.name) !== normalizeText(fields.name) && !isSamePosition(shop, fields);
}

function mergeShop(storedShop: ShopRow | undefined, fields: ShopFields): ShopRow {
  return {
    id: storedShop?.id ?? randomUUID(),
    externalId: storedShop?.externalId ?? (fields.externalId || null),
    name: fields.name,
    lat: fields.lat,
    lng: fields.lng,
    address: fields.address ?? storedShop?.address ?? "",
    hoursText: fields.hoursText ?? storedShop?.hoursText ?? "",
    featured: fields.featured ?? storedShop?.featured ?? [],
  };
}

/** Returns one step for each entry. A shop that is absent from `entries` is left unchanged. */
export function planImport(
  entries: readonly ShopEntry[],
  storedShops: readonly ShopRow[],
): ImportStep[] {
  const index = new ShopIndex();
  for (const shop of storedShops) index.addShop(shop);
  const sourcesByShopId = new Map<string, string>();

  return entries.map((entry): ImportStep => {
    if ("error" in entry) return { ...entry, action: "reject" };
    const { source, fields } = entry;
    const matchedShop = index.findShop(fields);
    const earlierSource = matchedShop && sourcesByShopId.get(matchedShop.id);
    if (earlierSource) return { source, action: "reject", error: `Duplicate of ${earlierSource}` };
    if (matchedShop && isUnrelatedShop(matchedShop, fields)) {
      const error = `id "${fields.externalId}" belongs to "${matchedShop.name}" at another position`;
      return { source, action: "reject", error };
    }

    const shop = mergeShop(matchedShop, fields);
    index.addShop(shop);
    sourcesByShopId.set(shop.id, source);
    if (!matchedShop) return { source, action: "create", shop };
    return { source, action: isDeepStrictEqual(shop, matchedShop) ? "keep" : "update", shop };
  });
}
