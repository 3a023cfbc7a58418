import type { Bottle } from "@corkwell/schemas/bottles";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/ui/IconButton";
import { StackHeader } from "@/components/ui/StackHeader";
import { useDeleteBottle } from "@/hooks/use-delete-bottle";
import { navigateBack } from "@/lib/navigation";
import { ThemeScope } from "@/theme/ThemeScope";
import { HERO_GRADIENT } from "@/theme/tokens";

/** Stays in place above `BottleHero`, whose gradient starts with the same color. */
export function BottleHeader({ bottle }: { bottle: Bottle }): ReactNode {
  const insets = useSafeAreaInsets();
  const deleteBottle = useDeleteBottle();
  return (
    <ThemeScope
      palette="hero"
      style={{ paddingTop: insets.top, backgroundColor: HERO_GRADIENT[0] }}
    >
      <StackHeader
        actions={
          <>
            <IconButton
              icon="pencil-outline"
              label="Edit"
              onPress={() => router.push(`/bottles/${bottle.id}/edit`)}
            />
            <IconButton
              icon="trash-can-outline"
              label="Delete wine"
              onPress={() => deleteBottle(bottle, navigateBack)}
            />
          </>
        }
      />
    </ThemeScope>
  );
}
