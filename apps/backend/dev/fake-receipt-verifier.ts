import { STORE_PRODUCTS } from "@corkwell/domain/plans";
import { addMonths } from "date-fns/addMonths";
import { ApiError } from "../src/http/api-error";
import type { Clock } from "../src/services/clock";
import type { ReceiptVerifier, VerifiedTransaction } from "../src/services/receipts/types";

/** Accepts `dev:<plan>:<monthly|yearly>:<uuid>`, where the UUID identifies the subscription. */
export function createFakeReceiptVerifier(clock: Clock): ReceiptVerifier {
  async function verifyReceipt(receipt: string): Promise<VerifiedTransaction> {
    const [, choice, id] = receipt.match(/^dev:(\w+:\w+):([\da-fA-F-]{36})$/) ?? [];
    const product = STORE_PRODUCTS.find(({ plan, period }) => `${plan}:${period}` === choice);
    if (!product || !id)
      throw new ApiError(422, "invalid_receipt", "receipt is not dev:<plan>:<period>:<uuid>");
    const now = clock.getNow();
    const expiresAt = addMonths(now, product.period === "yearly" ? 12 : 1);
    return {
      ...product,
      id,
      buyerId: null,
      purchasedAt: now,
      signedAt: now,
      expiresAt,
      isRevoked: false,
    };
  }
  return { isConfigured: true, verifyReceipt, verifyNotification: verifyReceipt };
}
