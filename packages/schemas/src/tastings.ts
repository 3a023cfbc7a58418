import { normalizeJoinCode } from "@corkwell/domain/join-codes";
import {
  MAX_FLIGHT_WINE_COUNT,
  MAX_TASTING_MEMBER_COUNT,
  MAX_TASTING_NAME_LENGTH,
  TASTING_CODE_LENGTH,
} from "@corkwell/domain/tastings/limits";
import { z } from "zod";
import {
  createTextSchema,
  idSchema,
  noteSchema,
  personSchema,
  scoreSchema,
  timestampSchema,
  wineSummarySchema,
  type WineSummary,
} from "./common";

/** Values of the fields that a flight wine omits or conceals. */
export const EMPTY_WINE: WineSummary = {
  name: "",
  producer: "",
  vintage: null,
  region: "",
  country: "",
  colour: null,
  grapes: [],
  labelImageKey: null,
};

export const tastingStatusSchema = z.enum(["draft", "live", "ended"]);
export type TastingStatus = z.infer<typeof tastingStatusSchema>;

export const tastingRatingSchema = z.object({
  userId: idSchema,
  score: scoreSchema.nullable(),
  note: noteSchema,
});
export type TastingRating = z.infer<typeof tastingRatingSchema>;

/** A flight wine without its ratings. */
export const flightWineSchema = wineSummarySchema.extend({
  id: idSchema,
  tastingId: idSchema,
  order: z.int().describe("Zero-based index in the flight."),
  revealed: z.boolean(),
  concealed: z
    .boolean()
    .describe('True while a blind tasting withholds the identity. The name is then "Wine 1" etc.'),
  aromas: z.array(z.string()).describe("Suggested note words. Generic for a concealed wine."),
});
export type FlightWine = z.infer<typeof flightWineSchema>;

export const tastingWineSchema = flightWineSchema.extend({
  bottleId: idSchema.nullable().describe("Null for everyone but the author of the flight."),
  scoredUserIds: z.array(idSchema),
  ratings: z.array(tastingRatingSchema).describe("Only the caller's own rating before reveal."),
});
export type TastingWine = z.infer<typeof tastingWineSchema>;

export const tastingMemberSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  joinedAt: timestampSchema,
  connected: z.boolean(),
});
export type TastingMember = z.infer<typeof tastingMemberSchema>;

export const tastingSchema = z.object({
  id: idSchema,
  hostId: idSchema.nullable().describe("Null after the host's account is purged."),
  name: z.string(),
  placeId: idSchema.nullable(),
  placeName: z.string().nullable(),
  code: z.string(),
  shareUrl: z.string(),
  status: tastingStatusSchema,
  startsAt: timestampSchema,
  blind: z.boolean(),
  currentWineId: idSchema.nullable().describe("Null unless the tasting is live."),
  wineOfNightId: idSchema.nullable(),
  wineCount: z.int().describe("Length of the flight. A late guest receives fewer `wines`."),
  wines: z.array(tastingWineSchema).describe("In flight order."),
  members: z.array(tastingMemberSchema).describe("In joining order."),
  invitees: z.array(personSchema).describe("Invited people who have not joined yet."),
  sequence: z
    .int()
    .describe("Sequence number of the latest socket event that this state includes."),
});
export type Tasting = z.infer<typeof tastingSchema>;

/** With `bottleId`, omitted fields are copied from that bottle. */
export const flightWineInputSchema = wineSummarySchema
  .partial()
  .required({ name: true })
  .extend({ bottleId: idSchema.nullish() });
export type FlightWineInput = z.infer<typeof flightWineInputSchema>;

export const tastingInputSchema = z.object({
  name: createTextSchema(MAX_TASTING_NAME_LENGTH).min(1),
  startsAt: timestampSchema,
  placeId: idSchema.nullish(),
  blind: z.boolean().optional(),
  wines: z.array(flightWineInputSchema).min(1).max(MAX_FLIGHT_WINE_COUNT),
});
export type TastingInput = z.infer<typeof tastingInputSchema>;

export const newTastingSchema = tastingInputSchema.extend({
  id: idSchema.optional().describe("A replay with the same id changes nothing."),
});
export type NewTasting = z.infer<typeof newTastingSchema>;

export const tastingCodeSchema = z.object({
  code: createTextSchema(40)
    .overwrite(normalizeJoinCode)
    .length(TASTING_CODE_LENGTH)
    .regex(/^[A-Z0-9]*$/, "Expected letters and digits"),
});

export const tastingInvitationsSchema = z.object({
  userIds: z.array(idSchema).min(1).max(MAX_TASTING_MEMBER_COUNT),
});

export const tastingMemberParamsSchema = z.object({ id: idSchema, userId: idSchema });

export const tastingListItemSchema = tastingSchema
  .pick({
    id: true,
    hostId: true,
    name: true,
    placeName: true,
    code: true,
    status: true,
    startsAt: true,
    blind: true,
    wineCount: true,
  })
  .extend({
    hostName: z.string().nullable(),
    invited: z.boolean().describe("True for an invitation. Accept it by joining with `code`."),
    memberCount: z.int(),
    currentWineOrder: z.int(),
    previewWines: z.array(wineSummarySchema).describe("Up to three wines that the caller may see."),
    wineOfNight: wineSummarySchema.extend({ groupAverage: z.number() }).nullable(),
  });
export type TastingListItem = z.infer<typeof tastingListItemSchema>;

export const tastingListSchema = z.object({
  tastings: z.array(tastingListItemSchema).describe("Live, then upcoming, then past."),
  cursor: z.string().nullable().describe("Null on the last page."),
});
export type TastingList = z.infer<typeof tastingListSchema>;
