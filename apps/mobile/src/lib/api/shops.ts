import type { Position } from "@corkwell/domain/geo";
import type { WineDescription } from "@corkwell/domain/wine";
import type {
  FeaturingShop,
  NearbyShopPage,
  ShopList,
  ShopProfile,
  UserCity,
} from "@corkwell/schemas/shops";
import type { ApiClient } from "./client";

export function getUserCity(api: ApiClient): Promise<UserCity> {
  return api.request({ path: "/me/city" });
}

export function setUserCity(api: ApiClient, cityId: number | null): Promise<UserCity> {
  return api.request({ method: "PUT", path: "/me/city", body: { cityId } });
}

export function getNearbyShopPage(
  api: ApiClient,
  origin: Position,
  cursor: string | undefined,
): Promise<NearbyShopPage> {
  const body = { ...origin, cursor };
  return api.request({ method: "POST", path: "/shops/nearby", body, isRepeatable: true });
}

export function findFeaturingShop(
  api: ApiClient,
  origin: Position,
  wine: WineDescription,
): Promise<FeaturingShop> {
  const body = { ...origin, wine };
  return api.request({ method: "POST", path: "/shops/featuring", body, isRepeatable: true });
}

export function listFollowedShops(api: ApiClient): Promise<ShopList> {
  return api.request({ path: "/me/shops" });
}

export function getShopProfile(api: ApiClient, shopId: string): Promise<ShopProfile> {
  return api.request({ path: `/shops/${encodeURIComponent(shopId)}` });
}
