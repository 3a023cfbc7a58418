import type { WishlistSource, WishlistWine } from "@corkwell/schemas/wishlist";

export interface WishlistItemRow {
  userId: string;
  id: string;
  /** `getWineKey(wine)`. Unique for a user. */
  wineKey: string;
  wine: WishlistWine;
  source: WishlistSource;
  sourceName: string;
  savedAt: Date;
}

export interface DailyPickTables {
  wishlistItems: WishlistItemRow;
}
