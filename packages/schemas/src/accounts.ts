import { PLAN_STATUSES, PLANS } from "@corkwell/domain/plans";
import { z } from "zod";
import {
  countrySchema,
  createTextSchema,
  currencySchema,
  idSchema,
  personSchema,
  timestampSchema,
} from "./common";

export const MIN_PASSWORD_LENGTH = 8;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const passwordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(200);
export const displayNameSchema = createTextSchema(60).min(1);
const timeZoneSchema = z
  .string()
  .regex(/^[A-Za-z][\w/+-]{0,63}$/)
  .refine(isTimeZone, "Expected an IANA time zone");
const tokenSchema = z.string().trim().min(1).max(200);

export const userSchema = personSchema.extend({
  email: z.string(),
  birthYear: z.int(),
  country: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  householdId: idSchema,
  discoverable: z.boolean(),
  tourDone: z.boolean(),
  hasPassword: z.boolean(),
  friendCode: z.string(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const householdSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  inviteCode: z.string(),
  plan: z.enum(PLANS),
  planStatus: z.enum(PLAN_STATUSES),
  planRenewsAt: timestampSchema.nullable(),
  trialUsed: z.boolean(),
  members: z.array(personSchema.extend({ discoverable: z.boolean(), joinedAt: timestampSchema })),
});
export type Household = z.infer<typeof householdSchema>;

export const usageSchema = z.object({
  bottleCount: z.int(),
  bottleLimit: z.int(),
  aiTurnCount: z.int(),
  aiTurnLimit: z.int(),
});
export type Usage = z.infer<typeof usageSchema>;

export const accountSchema = z.object({
  user: userSchema,
  household: householdSchema,
  usage: usageSchema,
});
export type Account = z.infer<typeof accountSchema>;

export const userUpdateSchema = z
  .object({
    displayName: displayNameSchema,
    currency: currencySchema,
    timeZone: timeZoneSchema,
    discoverable: z.boolean(),
    tourDone: z.boolean(),
  })
  .partial();
export type UserUpdate = z.infer<typeof userUpdateSchema>;

/** `currentPassword` is required when the account has a password. */
export const passwordChangeSchema = z.object({
  password: passwordSchema,
  currentPassword: z.string().max(200).optional(),
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

/** `purpose` selects the wording of the email and the screen that its link opens. */
export const emailLinkRequestSchema = z.object({
  email: emailSchema,
  purpose: z.enum(["sign-in", "password-reset"]).default("sign-in"),
});
export type EmailLinkRequest = z.infer<typeof emailLinkRequestSchema>;

export const signUpProfileSchema = z.object({
  displayName: displayNameSchema,
  birthDate: z.iso.date().refine((date) => date >= "1900", "birthDate is before 1900"),
  country: countrySchema,
  timeZone: timeZoneSchema,
});
export type SignUpProfile = z.infer<typeof signUpProfileSchema>;

/** For an existing account, `password` replaces the stored password. */
export const linkVerificationSchema = z.object({
  token: tokenSchema,
  profile: signUpProfileSchema.optional(),
  password: passwordSchema.optional(),
});
export type LinkVerification = z.infer<typeof linkVerificationSchema>;

export const passwordSignInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(200),
});
export type PasswordSignIn = z.infer<typeof passwordSignInSchema>;

export const refreshRequestSchema = z.object({ refreshToken: tokenSchema });

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;

/** A person who may share an opening: a household member or a mutual follow. */
export const companionSchema = personSchema.extend({ relation: z.enum(["household", "friend"]) });
export type Companion = z.infer<typeof companionSchema>;
export const companionListSchema = z.object({ users: z.array(companionSchema) });
