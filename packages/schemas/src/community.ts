import { z } from "zod";
import {
  createTextSchema,
  cursorQuerySchema,
  idSchema,
  personSchema,
  scoreSchema,
  timestampSchema,
  wineSummarySchema,
} from "./common";

export const MAX_REPORT_DETAILS_LENGTH = 1000;

export const followTargetSchema = z.object({
  targetType: z.enum(["user", "shop"]),
  targetId: idSchema,
});
export type FollowTarget = z.infer<typeof followTargetSchema>;

export const userSummarySchema = personSchema.extend({
  isFollowing: z.boolean().describe("The caller follows this user."),
  isFollower: z.boolean().describe("This user follows the caller."),
});
export type UserSummary = z.infer<typeof userSummarySchema>;

export const userSearchQuerySchema = z.object({ query: createTextSchema(100).default("") });

export const userListSchema = z.object({ users: z.array(userSummarySchema) });
export type UserList = z.infer<typeof userListSchema>;

export const userPageSchema = userListSchema.extend({ cursor: z.string().nullable() });
export type UserPage = z.infer<typeof userPageSchema>;

export const relationSchema = z.enum(["friends", "following", "followers"]);
export type Relation = z.infer<typeof relationSchema>;

export const connectionQuerySchema = cursorQuerySchema.extend({ relation: relationSchema });
export type ConnectionQuery = z.infer<typeof connectionQuerySchema>;

export const userProfileSchema = userSummarySchema.extend({
  details: z
    .object({
      cityName: z.string().nullable(),
      styleLabels: z.array(z.string()),
      followerCount: z.int().describe("Counts discoverable users only."),
      followingCount: z.int().describe("Counts discoverable users only."),
      openingCount: z.int(),
      isCellarPublished: z.boolean(),
    })
    .nullable()
    .describe("Null unless the user is discoverable."),
});
export type UserProfile = z.infer<typeof userProfileSchema>;
export type ProfileDetails = NonNullable<UserProfile["details"]>;

const publishedBottleSchema = wineSummarySchema.extend({ id: idSchema });
export type PublishedBottle = z.infer<typeof publishedBottleSchema>;

export const publishedCellarSchema = z.object({
  bottles: z.array(publishedBottleSchema),
  cursor: z.string().nullable(),
});
export type PublishedCellar = z.infer<typeof publishedCellarSchema>;

export const feedQuerySchema = cursorQuerySchema.extend({
  scope: z.enum(["everyone", "following"]).default("everyone"),
  userId: idSchema.optional().describe("Selects one user's openings, and overrides `scope`."),
});
export type FeedQuery = z.infer<typeof feedQuerySchema>;

const feedOpeningSchema = z.object({
  id: idSchema,
  openedBy: idSchema,
  openerName: z.string(),
  openedAt: timestampSchema,
  wine: wineSummarySchema,
  score: scoreSchema.nullable().describe("The opener's score."),
});
export type FeedOpening = z.infer<typeof feedOpeningSchema>;

export const feedPageSchema = z.object({
  openings: z.array(feedOpeningSchema),
  cursor: z.string().nullable(),
});
export type FeedPage = z.infer<typeof feedPageSchema>;

export const friendCodeRequestSchema = z.object({ friendCode: createTextSchema(40).min(1) });

export const blockListSchema = z.object({ users: z.array(personSchema) });
export type BlockList = z.infer<typeof blockListSchema>;

export const reportSchema = z.object({
  targetType: z.enum(["user", "opening"]),
  targetId: idSchema,
  reason: z.enum(["offensive", "harassment", "spam", "underage", "other"]),
  details: createTextSchema(MAX_REPORT_DETAILS_LENGTH).default(""),
});
export type Report = z.infer<typeof reportSchema>;
