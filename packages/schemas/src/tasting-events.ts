import { z } from "zod";
import { idSchema, noteSchema, scoreSchema } from "./common";
import {
  flightWineSchema,
  tastingMemberSchema,
  tastingRatingSchema,
  tastingSchema,
} from "./tastings";

/** First WebSocket subprotocol. The second one is the access token. */
export const BEARER_SUBPROTOCOL = "bearer";

export const eventIdSchema = z
  .string()
  .regex(/^[\x20-\x7e]{1,100}$/, "Expected 1 to 100 printable ASCII characters");

const commandSchema = z.object({ tastingId: idSchema, eventId: eventIdSchema });
const wineCommandSchema = commandSchema.extend({ tastingWineId: idSchema });

const ratingCommandSchema = z.discriminatedUnion("type", [
  wineCommandSchema.extend({ type: z.literal("score"), score: scoreSchema }),
  wineCommandSchema.extend({ type: z.literal("note"), note: noteSchema }),
]);
export type RatingCommand = z.infer<typeof ratingCommandSchema>;

const hostCommandSchema = z.discriminatedUnion("type", [
  wineCommandSchema.extend({ type: z.literal("reveal") }),
  wineCommandSchema.extend({ type: z.literal("next") }),
  commandSchema.extend({ type: z.literal("end") }),
]);
export type HostCommand = z.infer<typeof hostCommandSchema>;

/** A client message that changes the tasting. It is applied once per `eventId`. */
export type RoomCommand = RatingCommand | HostCommand;

export const clientMessageSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ping") }),
  commandSchema.extend({ type: z.literal("join") }),
  ...ratingCommandSchema.options,
  ...hostCommandSchema.options,
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

const ratingEventSchema = z.object({ tastingWineId: idSchema, userId: idSchema });
const wineEventSchema = z.object({
  tastingWineId: idSchema,
  wine: flightWineSchema,
  ratings: z.array(tastingRatingSchema).describe("Empty unless the wine is revealed."),
});

/** A change to a tasting. Before reveal, only the author receives `score` and `note` values. */
export const roomEventSchema = z.discriminatedUnion("type", [
  ratingEventSchema.extend({ type: z.literal("score"), score: scoreSchema.optional() }),
  ratingEventSchema.extend({ type: z.literal("note"), note: noteSchema }),
  wineEventSchema.extend({ type: z.literal("reveal") }),
  wineEventSchema.extend({ type: z.literal("next") }),
  z.object({ type: z.literal("start"), tastingWineId: idSchema }),
  z.object({ type: z.literal("end"), wineOfNightId: idSchema.nullable() }),
  z.object({ type: z.literal("host_changed"), hostId: idSchema }),
  z.object({ type: z.literal("member_joined"), member: tastingMemberSchema }),
  z.object({ type: z.literal("member_left"), userId: idSchema }),
  z.object({ type: z.literal("presence"), userId: idSchema, connected: z.boolean() }),
  z.object({ type: z.literal("edit") }),
  z.object({ type: z.literal("cancel") }),
]);
export type RoomEvent = z.infer<typeof roomEventSchema>;

const sequencedSchema = z.object({ tastingId: idSchema, sequence: z.int() });

export const serverMessageSchema = z.union([
  roomEventSchema.and(sequencedSchema),
  sequencedSchema.extend({ type: z.literal("join"), tasting: tastingSchema }),
  z.object({ type: z.literal("ack"), eventId: eventIdSchema }),
  z.object({
    type: z.literal("error"),
    eventId: eventIdSchema.nullable(),
    code: z.string(),
    message: z.string(),
  }),
  z.object({ type: z.literal("pong") }),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;
