import type { NewWishlistItem, Wishlist, WishlistItem } from "@corkwell/schemas/wishlist";
import { hasErrorCode } from "./api-error";
import type { ApiClient } from "./client";

export async function listWishlistItems(api: ApiClient): Promise<WishlistItem[]> {
  const { items } = await api.request<Wishlist>({ path: "/wishlist" });
  return items;
}

export function saveWishlistItem(api: ApiClient, body: NewWishlistItem): Promise<WishlistItem> {
  return api.request({ method: "POST", path: "/wishlist", body, isRepeatable: true });
}

/** Succeeds also if a retry or another phone has already deleted the item. */
export async function deleteWishlistItem(api: ApiClient, { id }: WishlistItem): Promise<void> {
  try {
    await api.request({ method: "DELETE", path: `/wishlist/${id}` });
  } catch (error) {
    if (!hasErrorCode(error, "not_found")) throw error;
  }
}
