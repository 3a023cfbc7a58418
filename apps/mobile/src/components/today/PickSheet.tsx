import type { DailyPick } from "@corkwell/schemas/daily-picks";
import type { ReactNode } from "react";
import { View } from "react-native";
import { NearbyShopLink } from "@/components/discover/NearbyShopLink";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { WishlistButton } from "@/components/wishlist/WishlistButton";
import { askAboutPick } from "@/lib/today/navigation";
import { PickSummary } from "./PickSummary";
import { ScoreBreakdown } from "./ScoreBreakdown";

function PickNote({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-2.5 px-1">
      <Icon name={icon} size={18} color="gold" />
      <Text variant="secondary" className="flex-1 text-foreground">
        {text}
      </Text>
    </View>
  );
}

interface PickSheetProps {
  pick: DailyPick;
  showsReason?: boolean;
  onClose(): void;
}

export function PickSheet({ pick, showsReason = false, onClose }: PickSheetProps): ReactNode {
  function askSommelier(): void {
    onClose();
    askAboutPick(pick);
  }

  return (
    <BottomSheet
      visible
      title="Why this wine?"
      onClose={onClose}
      footer={
        <>
          <Button label="Ask sommelier" variant="tonal" className="grow" onPress={askSommelier} />
          <WishlistButton
            wine={pick.wine}
            source="daily_pick"
            label="Wishlist"
            variant="primary"
            className="grow"
          />
        </>
      }
    >
      <PickSummary pick={pick} />
      {showsReason && <Text>{pick.reason}</Text>}
      <ScoreBreakdown pick={pick} />
      <PickNote icon="tag-outline" text={pick.priceNote} />
      {pick.seasonNote ? <PickNote icon="weather-partly-cloudy" text={pick.seasonNote} /> : null}
      <NearbyShopLink wine={pick.wine} className="-my-2 gap-3 px-1" />
    </BottomSheet>
  );
}
