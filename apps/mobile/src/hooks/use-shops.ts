import type { Position } from "@corkwell/domain/geo";
import type { WineDescription } from "@corkwell/domain/wine";
import { createWishlistWine } from "@corkwell/domain/wishlist";
import type { NearbyShop, Shop, ShopProfile } from "@corkwell/schemas/shops";
import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "@/contexts/AccountProvider";
import {
  findFeaturingShop,
  getNearbyShopPage,
  getShopProfile,
  listFollowedShops,
} from "@/lib/api/shops";
import { DISCOVER_QUERY_KEY } from "@/lib/discover/query-keys";
import { usePagedQuery, type PagedQuery } from "./use-paged-query";
import { useSearchOrigin } from "./use-search-origin";

export function useNearbyShops(center: Position): PagedQuery<NearbyShop> {
  const api = useApi();
  return usePagedQuery(
    [...DISCOVER_QUERY_KEY, "nearby-shops", center],
    (cursor) => getNearbyShopPage(api, center, cursor),
    ({ shops }) => shops,
  );
}

export function useFollowedShops(): UseQueryResult<Shop[]> {
  const api = useApi();
  return useQuery({
    queryKey: [...DISCOVER_QUERY_KEY, "followed-shops"],
    queryFn: async () => (await listFollowedShops(api)).shops,
  });
}

export function useShopProfile(shopId: string): UseQueryResult<ShopProfile> {
  const api = useApi();
  return useQuery({
    queryKey: [...DISCOVER_QUERY_KEY, "shop", shopId],
    queryFn: () => getShopProfile(api, shopId),
  });
}

/** Returns a nearby shop that features `wine`. It never prompts for the location. */
export function useFeaturingShop(description: WineDescription): NearbyShop | null {
  const api = useApi();
  const position = useSearchOrigin().origin?.position;
  const wine = createWishlistWine(description);
  const { data } = useQuery({
    queryKey: ["featuring-shop", position, wine],
    queryFn: position ? () => findFeaturingShop(api, position, wine) : skipToken,
  });
  return data?.shop ?? null;
}
