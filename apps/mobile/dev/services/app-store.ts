import { formatMoney } from "@corkwell/domain/money";
import { STORE_PRODUCTS } from "@corkwell/domain/plans";
import { randomUUID } from "expo-crypto";
import type { AppStoreService } from "@/lib/device/app-store";

const PRICES = {
  decanter: { monthly: 3.99, yearly: 39.9 },
  sommelier: { monthly: 8.99, yearly: 89.9 },
};

/** Has fixed prices, and issues receipts that only the dev backend accepts. */
export function createDevAppStoreService(): AppStoreService {
  let receipts: string[] = [];
  return {
    listProducts: async () =>
      STORE_PRODUCTS.map(({ id, plan, period }) => ({
        id,
        price: PRICES[plan][period],
        displayPrice: formatMoney(PRICES[plan][period], "EUR"),
      })),
    async purchaseProduct(productId) {
      const { plan, period } = STORE_PRODUCTS.find(({ id }) => id === productId)!;
      const receipt = `dev:${plan}:${period}:${randomUUID()}`;
      receipts = [receipt];
      return { status: "purchased", receipt };
    },
    listReceipts: async () => receipts,
  };
}
