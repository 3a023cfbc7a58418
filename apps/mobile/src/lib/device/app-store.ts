import { requireOptionalNativeModule } from "expo";

export interface StorePrice {
  id: string;
  price: number;
  displayPrice: string;
}

export type StorePurchase =
  { status: "purchased"; receipt: string } | { status: "pending" | "cancelled" };

export interface AppStoreService {
  listProducts(productIds: string[]): Promise<StorePrice[]>;
  purchaseProduct(productId: string, userId: string): Promise<StorePurchase>;
  /** Returns the signed transaction of each current subscription. */
  listReceipts(): Promise<string[]>;
}

const UNAVAILABLE_STORE: AppStoreService = {
  listProducts: async () => [],
  purchaseProduct: async () => ({ status: "cancelled" }),
  listReceipts: async () => [],
};

/** The native module, modules/store-kit, exists on iOS only. */
export function createAppStoreService(): AppStoreService {
  return requireOptionalNativeModule<AppStoreService>("CorkwellStoreKit") ?? UNAVAILABLE_STORE;
}
