import type { PickContent } from "@corkwell/schemas/daily-picks";
import type { WishlistSource, WishlistWine } from "@corkwell/schemas/wishlist";

export interface DailyPickRow {
  userId: string;
  date: string;
  catalogId: string;
  content: PickContent;
}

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
  dailyPicks: DailyPickRow;
  wishlistItems: WishlistItemRow;
}
