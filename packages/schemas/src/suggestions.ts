import { z } from "zod";
import { idSchema } from "./common";
import { userSummarySchema } from "./community";
import { featuredWineSchema, nearbyShopSchema } from "./shops";

const reasonSchema = z.string().describe("One line of plain text.");

const wineSuggestionSchema = featuredWineSchema.extend({
  id: idSchema.describe("The same for every vintage and shop."),
  shop: nearbyShopSchema.pick({ id: true, name: true, distanceMeters: true }),
  reason: reasonSchema,
  reasonKind: z.enum([
    "wishlist",
    "daily_pick",
    "friend_rating",
    "taste",
    "followed_shop",
    "nearby",
  ]),
});
export type WineSuggestion = z.infer<typeof wineSuggestionSchema>;

const shopSuggestionSchema = nearbyShopSchema.extend({ reason: reasonSchema });
export type ShopSuggestion = z.infer<typeof shopSuggestionSchema>;

const userSuggestionSchema = userSummarySchema.extend({ reason: reasonSchema });
export type UserSuggestion = z.infer<typeof userSuggestionSchema>;

export const suggestionsSchema = z.object({
  wines: z.array(wineSuggestionSchema),
  shops: z.array(shopSuggestionSchema),
  users: z.array(userSuggestionSchema),
  hasNearbyShops: z.boolean().describe("If false, `shops` holds the nearest shops instead."),
  hasTasteProfile: z.boolean(),
});
export type Suggestions = z.infer<typeof suggestionsSchema>;

export const dismissalSchema = z.object({
  targetType: z.enum(["wine", "shop", "user"]),
  targetId: idSchema,
});
export type Dismissal = z.infer<typeof dismissalSchema>;
