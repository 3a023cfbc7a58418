import { normalizeJoinCode } from "@corkwell/domain/join-codes";
import { BILLING_PERIODS, PAID_PLANS, PLANS } from "@corkwell/domain/plans";
import { z } from "zod";
import { createTextSchema, personSchema } from "./common";

export const INVITE_CODE_LENGTH = 8;

export const invitationSchema = z.object({
  inviteCode: createTextSchema(40).transform(normalizeJoinCode),
});

export const householdPreviewSchema = z.object({
  memberNames: z.array(z.string()),
  plan: z.enum(PLANS),
});
export type HouseholdPreview = z.infer<typeof householdPreviewSchema>;

export const planChoiceSchema = z.object({
  plan: z.enum(PAID_PLANS),
  period: z.enum(BILLING_PERIODS),
});

const signedDataSchema = z.string().min(1).max(100_000);

export const purchaseSchema = z.object({ store: z.literal("apple"), receipt: signedDataSchema });

export const storeNotificationSchema = z.object({ signedPayload: signedDataSchema });

export const billingStatusSchema = z.object({
  acceptsPurchases: z.boolean().describe("False if this server has no store configured."),
  subscriptions: z
    .array(planChoiceSchema.extend({ payer: personSchema, willRenew: z.boolean() }))
    .describe("The members' current subscriptions, the one in effect first."),
});
export type BillingStatus = z.infer<typeof billingStatusSchema>;
