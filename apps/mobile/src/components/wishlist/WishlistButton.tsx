import type { WineDescription } from "@corkwell/domain/wine";
import type { WishlistSource } from "@corkwell/schemas/wishlist";
import type { ReactNode } from "react";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { useServices } from "@/contexts/ServicesProvider";
import { useWishlistActions, useWishlistItem } from "@/hooks/use-wishlist";

interface WishlistButtonProps extends Pick<ButtonProps, "variant" | "size" | "className"> {
  wine: WineDescription;
  source: WishlistSource;
  /** The name of the shop or tasting. */
  sourceName?: string;
  /** The text while the wine is not saved. Without it, the button is a bookmark icon. */
  label?: string;
}

/** Saves `wine` to the wishlist, or removes it if it is saved. */
export function WishlistButton({
  wine,
  source,
  sourceName,
  label,
  variant = "tonal",
  size,
  className,
}: WishlistButtonProps): ReactNode {
  const { haptics } = useServices();
  const savedItem = useWishlistItem(wine);
  const { saveWine, removeItem } = useWishlistActions();

  function toggleSaved(): void {
    haptics.playTick();
    if (savedItem) removeItem(savedItem);
    else saveWine(wine, source, sourceName);
  }

  const icon = savedItem ? "bookmark" : "bookmark-outline";
  if (label) {
    return (
      <Button
        label={savedItem ? "Saved" : label}
        icon={icon}
        variant={variant}
        size={size}
        onPress={toggleSaved}
        className={className}
      />
    );
  }
  return (
    <IconButton
      label={savedItem ? `Remove ${wine.name} from wishlist` : `Save ${wine.name} to wishlist`}
      icon={icon}
      color={savedItem ? "gold" : "primary"}
      onPress={toggleSaved}
      className={className}
    />
  );
}
