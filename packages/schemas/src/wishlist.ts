import { z } from "zod";
import { createTextSchema, idSchema, timestampSchema, wineSummarySchema } from "./common";

export const MAX_WISHLIST_ITEM_COUNT = 500;

export const WISHLIST_SOURCES = ["daily_pick", "chat", "tasting", "shop", "discover"] as const;
export type WishlistSource = (typeof WISHLIST_SOURCES)[number];

/** Has no label photo, because the photo usually belongs to another household. */
export const wishlistWineSchema = wineSummarySchema.omit({ labelImageKey: true });
export type WishlistWine = z.infer<typeof wishlistWineSchema>;

export const wishlistItemSchema = z.object({
  id: idSchema,
  wine: wishlistWineSchema,
  source: z.enum(WISHLIST_SOURCES),
  sourceName: createTextSchema(200).describe("The name of the shop or tasting, or empty."),
  savedAt: timestampSchema,
});
export type WishlistItem = z.infer<typeof wishlistItemSchema>;

export const newWishlistItemSchema = wishlistItemSchema
  .partial({ sourceName: true, savedAt: true })
  .extend({ wine: wishlistWineSchema.partial().required({ name: true }) });
export type NewWishlistItem = z.infer<typeof newWishlistItemSchema>;

export const wishlistSchema = z.object({ items: z.array(wishlistItemSchema) });
export type Wishlist = z.infer<typeof wishlistSchema>;
