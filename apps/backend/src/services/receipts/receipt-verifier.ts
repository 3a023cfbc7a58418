import type { PaidPlan } from "@corkwell/domain/plans";
import { z } from "zod";
import { ApiError } from "../../http/api-error";
import type { Clock } from "../clock";

export const receiptEnvironmentSchema = z.object({ APPLE_BUNDLE_ID: z.string().optional() });

export interface ReceiptVerifier {
  verifyReceipt(receipt: string): Promise<{ plan: PaidPlan; expiresAt: Date }>;
}

export const createReceiptVerifier: (
  environment: z.infer<typeof receiptEnvironmentSchema>,
  clock: Clock,
) => ReceiptVerifier = () => ({
  verifyReceipt: () =>
    Promise.reject(new ApiError(422, "store_not_configured", "No store is configured")),
});
