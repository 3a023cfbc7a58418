import type { PaidPlan } from "@corkwell/domain/plans";
import { addMonths } from "date-fns/addMonths";
import { ApiError } from "../src/http/api-error";
import type { Clock } from "../src/services/clock";
import type { ReceiptVerifier } from "../src/services/receipts/receipt-verifier";

const DEV_RECEIPT = /^dev:(decanter|sommelier):(monthly|yearly):([\da-f-]{36})$/;

/** Accepts `dev:<plan>:<monthly|yearly>:<uuid>`. */
export function createFakeReceiptVerifier(clock: Clock): ReceiptVerifier {
  return {
    async verifyReceipt(receipt) {
      const [, plan, period] = receipt.match(DEV_RECEIPT) ?? [];
      if (!plan)
        throw new ApiError(422, "invalid_receipt", "receipt is not dev:<plan>:<period>:<uuid>");
      return {
        plan: plan as PaidPlan,
        expiresAt: addMonths(clock.getNow(), period === "yearly" ? 12 : 1),
      };
    },
  };
}
