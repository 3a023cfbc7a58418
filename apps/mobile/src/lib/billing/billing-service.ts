import {
  getProductId,
  STORE_PRODUCTS,
  type BillingPeriod,
  type PaidPlan,
  type StoreProduct,
} from "@corkwell/domain/plans";
import type { BillingStatus } from "@corkwell/schemas/membership";
import type { ApiClient } from "../api/client";
import type { AppStoreService, StorePrice, StorePurchase } from "../device/app-store";

export type PlanOffer = StoreProduct & StorePrice;

export interface BillingService {
  /** Empty if this device has no store or the store is unreachable. */
  getPlans(): Promise<PlanOffer[]>;
  startTrial(plan: PaidPlan, period: BillingPeriod): Promise<void>;
  purchasePlan(plan: PaidPlan, period: BillingPeriod): Promise<StorePurchase["status"]>;
  /** Returns whether the store had a subscription to restore. */
  restorePurchases(): Promise<boolean>;
  getStatus(): Promise<BillingStatus>;
}

export function findOffer(
  offers: PlanOffer[],
  plan: PaidPlan,
  period: BillingPeriod,
): PlanOffer | undefined {
  return offers.find((offer) => offer.plan === plan && offer.period === period);
}

export function createBillingService(
  api: ApiClient,
  store: AppStoreService,
  userId: string,
): BillingService {
  const sendReceipt = (receipt: string): Promise<void> =>
    api.request({
      method: "POST",
      path: "/billing/purchases",
      body: { store: "apple", receipt },
      isRepeatable: true,
    });

  return {
    async getPlans() {
      const prices = await store.listProducts(STORE_PRODUCTS.map(({ id }) => id)).catch(() => []);
      return STORE_PRODUCTS.flatMap((product) => {
        const price = prices.find(({ id }) => id === product.id);
        return price ? [{ ...product, ...price }] : [];
      });
    },
    startTrial: (plan, period) =>
      api.request({ method: "POST", path: "/billing/trial", body: { plan, period } }),
    async purchasePlan(plan, period) {
      const purchase = await store.purchaseProduct(getProductId(plan, period), userId);
      if (purchase.status === "purchased") await sendReceipt(purchase.receipt);
      return purchase.status;
    },
    async restorePurchases() {
      const receipts = await store.listReceipts();
      for (const receipt of receipts) await sendReceipt(receipt);
      return receipts.length > 0;
    },
    getStatus: () => api.request({ path: "/billing/status" }),
  };
}
