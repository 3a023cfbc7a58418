import { getWineKey } from "@corkwell/domain/wine";
import { createWishlistWine } from "@corkwell/domain/wishlist";
import {
  MAX_WISHLIST_ITEM_COUNT,
  type NewWishlistItem,
  type WishlistItem,
} from "@corkwell/schemas/wishlist";
import type { Database } from "../../database/connection";
import type { WishlistItemRow } from "../../database/schema/daily-picks";
import { ApiError, createNotFoundError } from "../../http/api-error";
import { clampToNow } from "../../services/clock";
import type { CoreServices } from "../../services/core-services";

function serializeWishlistItem(row: WishlistItemRow): WishlistItem {
  const { id, wine, source, sourceName, savedAt } = row;
  return { id, wine, source, sourceName, savedAt: savedAt.toISOString() };
}

/** Returns the newest item first. */
export async function listWishlistItems(
  database: Database,
  userId: string,
): Promise<WishlistItem[]> {
  const rows = await database
    .selectFrom("wishlistItems")
    .selectAll()
    .where("userId", "=", userId)
    .orderBy("savedAt", "desc")
    .orderBy("id")
    .execute();
  return rows.map(serializeWishlistItem);
}

async function assertWishlistCapacity(database: Database, userId: string): Promise<void> {
  const { itemCount } = await database
    .selectFrom("wishlistItems")
    .select(({ fn }) => fn.countAll<number>().as("itemCount"))
    .where("userId", "=", userId)
    .executeTakeFirstOrThrow();
  if (itemCount >= MAX_WISHLIST_ITEM_COUNT) {
    throw new ApiError(
      409,
      "wishlist_full",
      `A wishlist has at most ${MAX_WISHLIST_ITEM_COUNT} items`,
    );
  }
}

/** If the wishlist already has the wine, in any vintage, returns that item unchanged. */
export function saveWishlistItem(
  { database, clock }: CoreServices,
  userId: string,
  { id, wine, source, sourceName = "", savedAt }: NewWishlistItem,
): Promise<WishlistItem> {
  const wineKey = getWineKey(wine);
  return database.transaction().execute(async (transaction) => {
    // The row lock serializes the duplicate and capacity checks of concurrent saves.
    await transaction
      .selectFrom("users")
      .select("id")
      .where("id", "=", userId)
      .forNoKeyUpdate()
      .execute();
    const storedRow = await transaction
      .selectFrom("wishlistItems")
      .selectAll()
      .where("userId", "=", userId)
      .where((condition) => condition.or({ id, wineKey }))
      .executeTakeFirst();
    if (storedRow) return serializeWishlistItem(storedRow);

    await assertWishlistCapacity(transaction, userId);
    const row: WishlistItemRow = {
      userId,
      id,
      wineKey,
      wine: createWishlistWine(wine),
      source,
      sourceName,
      savedAt: clampToNow(clock, savedAt),
    };
    await transaction.insertInto("wishlistItems").values(row).execute();
    return serializeWishlistItem(row);
  });
}

export async function deleteWishlistItem(
  database: Database,
  userId: string,
  id: string,
): Promise<void> {
  await database
    .deleteFrom("wishlistItems")
    .where("userId", "=", userId)
    .where("id", "=", id)
    .returning("id")
    .executeTakeFirstOrThrow(() => createNotFoundError("Wishlist item", id));
}
