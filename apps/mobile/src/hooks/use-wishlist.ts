import { memoizeByIdentity } from "@corkwell/domain/memoize";
import { getWineKey, type WineDescription } from "@corkwell/domain/wine";
import { createWishlistWine } from "@corkwell/domain/wishlist";
import type { WishlistItem, WishlistSource } from "@corkwell/schemas/wishlist";
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useApi } from "@/contexts/AccountProvider";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import type { ApiClient } from "@/lib/api/client";
import { getErrorMessage, type ErrorMessages } from "@/lib/api/error-messages";
import { deleteWishlistItem, listWishlistItems, saveWishlistItem } from "@/lib/api/wishlist";

const WISHLIST_KEY = ["wishlist"] as const;

const WISHLIST_MESSAGES: ErrorMessages = {
  network: "You need a connection to change your wishlist.",
  wishlist_full: "Your wishlist is full. Remove a wine to make room.",
};

const getItemWineKey = memoizeByIdentity((item: WishlistItem) => getWineKey(item.wine));

export function useWishlist(): UseQueryResult<WishlistItem[]> {
  const api = useApi();
  return useQuery({
    queryKey: WISHLIST_KEY,
    queryFn: () => listWishlistItems(api),
    meta: { persist: true },
  });
}

/** Returns the wishlist's item for `wine`, in any vintage. */
export function useWishlistItem(wine: WineDescription): WishlistItem | undefined {
  const wineKey = getWineKey(wine);
  return useWishlist().data?.find((item) => getItemWineKey(item) === wineKey);
}

type ListUpdate = (items: WishlistItem[], item: WishlistItem) => WishlistItem[];

const excludeItem: ListUpdate = (items, item) => items.filter(({ id }) => id !== item.id);

const includeItem: ListUpdate = (items, item) =>
  [item, ...excludeItem(items, item)].sort((left, right) =>
    right.savedAt.localeCompare(left.savedAt),
  );

/** Updates the cache optimistically. The shared `scope` sends the requests in order. */
function useWishlistMutation(
  sendRequest: (api: ApiClient, item: WishlistItem) => Promise<unknown>,
  applyUpdate: ListUpdate,
  revertUpdate: ListUpdate,
): (item: WishlistItem) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();

  function updateCache(updateList: ListUpdate, item: WishlistItem): void {
    queryClient.setQueryData<WishlistItem[]>(WISHLIST_KEY, (items = []) => updateList(items, item));
  }

  return useMutation({
    mutationKey: WISHLIST_KEY,
    scope: { id: "wishlist" },
    mutationFn: (item: WishlistItem) => sendRequest(api, item),
    async onMutate(item) {
      await queryClient.cancelQueries({ queryKey: WISHLIST_KEY });
      updateCache(applyUpdate, item);
    },
    onError(error, item) {
      updateCache(revertUpdate, item);
      showSnackbar({ message: getErrorMessage(error, WISHLIST_MESSAGES) });
    },
    onSettled() {
      const isLastMutation = queryClient.isMutating({ mutationKey: WISHLIST_KEY }) === 1;
      if (isLastMutation) void queryClient.invalidateQueries({ queryKey: WISHLIST_KEY });
    },
  }).mutate;
}

interface WishlistActions {
  saveWine(wine: WineDescription, source: WishlistSource, sourceName?: string): void;
  removeItem(item: WishlistItem): void;
  /** Undoes `removeItem`. */
  restoreItem(item: WishlistItem): void;
}

export function useWishlistActions(): WishlistActions {
  const saveItem = useWishlistMutation(saveWishlistItem, includeItem, excludeItem);
  const removeItem = useWishlistMutation(deleteWishlistItem, excludeItem, includeItem);

  function saveWine(wine: WineDescription, source: WishlistSource, sourceName = ""): void {
    const savedAt = new Date().toISOString();
    saveItem({ id: randomUUID(), wine: createWishlistWine(wine), source, sourceName, savedAt });
  }

  return { saveWine, removeItem, restoreItem: saveItem };
}
