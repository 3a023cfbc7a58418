import type { SubscriptionRow } from "../../database/schema/billing";

export interface VerifiedTransaction extends Omit<
  SubscriptionRow,
  "payerId" | "graceExpiresAt" | "willRenew"
> {
  /** The user id that the app attached to the purchase. */
  buyerId: string | null;
  /** Present only in a server notification. */
  renewal?: Pick<SubscriptionRow, "graceExpiresAt" | "willRenew">;
}

/** Both methods throw a 422 for data that the store did not sign for this app. */
export interface ReceiptVerifier {
  isConfigured: boolean;
  verifyReceipt(receipt: string): Promise<VerifiedTransaction>;
  /** Returns null for a notification that carries no transaction. */
  verifyNotification(signedPayload: string): Promise<VerifiedTransaction | null>;
}
