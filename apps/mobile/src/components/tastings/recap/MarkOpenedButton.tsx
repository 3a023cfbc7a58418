import type { RecapWine, TastingRecap } from "@corkwell/schemas/tasting-recaps";
import { subHours } from "date-fns/subHours";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Chip } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import { useBottle, useOpenings, usePlaceName } from "@/hooks/use-cellar";
import { useCellarCommand } from "@/hooks/use-cellar-command";

/** An opening this long before the start, such as for decanting, counts as the tasting's. */
const EARLY_OPENING_HOURS = 12;

interface MarkOpenedButtonProps {
  recap: TastingRecap;
  wine: RecapWine;
}

/** Renders nothing unless `wine` came from the user's cellar. */
export function MarkOpenedButton({ recap, wine }: MarkOpenedButtonProps): ReactNode {
  const runCommand = useCellarCommand();
  const showSnackbar = useSnackbar();
  const bottle = useBottle(wine.bottleId);
  const placeId = usePlaceName(recap.placeId) ? recap.placeId : null;
  const earliestTime = subHours(recap.startsAt, EARLY_OPENING_HOURS);
  const isOpened = useOpenings().some(
    (opening) => opening.bottleId === wine.bottleId && new Date(opening.openedAt) >= earliestTime,
  );

  function markOpened(bottleId: string): Promise<void> {
    return runCommand(async (actions) => {
      const openingId = await actions.openBottle({ bottleId, participantIds: [], placeId });
      // A rating keeps the opening off the Today tab. Its score is null, because the tasting's
      // score already counts towards the taste profile.
      await actions.rateOpening(openingId, { score: null, note: wine.myNote });
      const undoOpening = (): Promise<void> => runCommand(() => actions.undoOpening(openingId));
      showSnackbar({
        message: "One bottle taken out of your cellar",
        action: { label: "Undo", onPress: undoOpening },
      });
    });
  }

  if (isOpened) {
    return (
      <View className="flex-row items-center gap-1">
        <Icon name="check-circle" size={14} color="ready" />
        <Text variant="caption" className="font-semibold text-ready">
          Marked as opened
        </Text>
      </View>
    );
  }
  if (!bottle || bottle.quantity === 0) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <Chip
        icon="bottle-wine-outline"
        label="Mark as opened"
        onPress={() => markOpened(bottle.id)}
      />
      <Text variant="caption">{`${bottle.quantity} in your cellar`}</Text>
    </View>
  );
}
