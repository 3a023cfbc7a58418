import { z } from "zod";
import { cursorQuerySchema, idSchema } from "./common";
import { newWishlistItemSchema, wishlistWineSchema } from "./wishlist";

export const MAX_FEATURED_WINE_COUNT = 50;
export const MAX_FEATURED_TITLE_LENGTH = 200;

/** Rounds to about a centimetre. A subnormal number would raise an underflow in PostgreSQL. */
function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(7));
}

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90).overwrite(roundDegrees),
  lng: z.number().min(-180).max(180).overwrite(roundDegrees),
});

export const shopSchema = positionSchema.extend({
  id: idSchema,
  name: z.string(),
  address: z.string(),
  hoursText: z.string(),
  featured: z.array(z.string()),
  isFollowing: z.boolean(),
});
export type Shop = z.infer<typeof shopSchema>;

export const shopListSchema = z.object({ shops: z.array(shopSchema) });
export type ShopList = z.infer<typeof shopListSchema>;

export const nearbyShopSchema = shopSchema.extend({ distanceMeters: z.number() });
export type NearbyShop = z.infer<typeof nearbyShopSchema>;

export const nearbyShopRequestSchema = positionSchema.extend(cursorQuerySchema.shape);

export const nearbyShopPageSchema = z.object({
  shops: z.array(nearbyShopSchema).describe("Nearest first, at any distance."),
  cursor: z.string().nullable(),
});
export type NearbyShopPage = z.infer<typeof nearbyShopPageSchema>;

export const featuredWineSchema = z.object({
  title: z.string().describe("The entry of the shop's `featured` list."),
  wine: wishlistWineSchema,
  matchScore: z.int().nullable().describe("Null without a taste profile or a known style."),
});
export type FeaturedWine = z.infer<typeof featuredWineSchema>;

export const shopProfileSchema = shopSchema.extend({
  featuredWines: z.array(featuredWineSchema).describe("Best match first."),
  isFromOpenStreetMap: z.boolean(),
});
export type ShopProfile = z.infer<typeof shopProfileSchema>;

export const featuringShopRequestSchema = positionSchema.extend({
  wine: newWishlistItemSchema.shape.wine,
});

export const featuringShopSchema = z.object({ shop: nearbyShopSchema.nullable() });
export type FeaturingShop = z.infer<typeof featuringShopSchema>;

const citySchema = positionSchema.extend({
  id: z.int().describe("GeoNames id."),
  name: z.string(),
  state: z.string(),
  country: z.string(),
});

export const citySelectionSchema = z.object({ cityId: z.int().nullable() });

export const userCitySchema = z.object({ city: citySchema.nullable() });
export type UserCity = z.infer<typeof userCitySchema>;
