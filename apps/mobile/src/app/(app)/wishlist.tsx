import type { WishlistItem } from "@corkwell/schemas/wishlist";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { WishlistCard } from "@/components/wishlist/WishlistCard";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import { useWishlist, useWishlistActions } from "@/hooks/use-wishlist";
import { openBottleForm } from "@/lib/bottle-form/open-bottle-form";
import { openTab } from "@/lib/today/navigation";

export default function WishlistScreen(): ReactNode {
  const query = useWishlist();
  const { removeItem, restoreItem } = useWishlistActions();
  const showSnackbar = useSnackbar();

  function addToCellar(item: WishlistItem): void {
    openBottleForm({ fields: item.wine, onSaved: () => removeItem(item) });
  }

  function removeWithUndo(item: WishlistItem): void {
    removeItem(item);
    showSnackbar({
      message: "Removed from your wishlist",
      action: { label: "Undo", onPress: () => restoreItem(item) },
    });
  }

  return (
    <Screen header={<StackHeader title="Wishlist" />} scroll={false}>
      <QueryList
        query={query}
        renderItem={(item) => (
          <WishlistCard item={item} onPurchase={addToCellar} onRemove={removeWithUndo} />
        )}
        emptyState={
          <EmptyState
            icon="bookmark-outline"
            title="Nothing saved yet"
            message="Tap the bookmark on any wine you’d like to try. We’ll keep it here for you."
          >
            <Button
              label="See today’s wine"

              onPress={() => openTab("/today")}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
