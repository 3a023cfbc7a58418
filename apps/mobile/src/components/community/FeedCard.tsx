import { formatWineTitle } from "@corkwell/domain/wine";
import type { FeedOpening } from "@corkwell/schemas/community";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ScoreBadge } from "@/components/cellar/ScoreBadge";
import { DirectoryRow } from "@/components/discover/DirectoryRow";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { LabelArt } from "@/components/ui/LabelArt";
import { Text } from "@/components/ui/Text";
import { WishlistButton } from "@/components/wishlist/WishlistButton";
import { useUser } from "@/hooks/use-account";
import { formatDay, joinDetails } from "@/lib/cellar/wine-text";

interface FeedCardProps {
  opening: FeedOpening;
  onShowOptions(): void;
}

export function FeedCard({ opening, onShowOptions }: FeedCardProps): ReactNode {
  const { openedBy, openerName, openedAt, wine, score } = opening;
  const isOwnOpening = useUser().id === openedBy;
  const detail = joinDetails(wine.producer, wine.region);
  return (
    <Card className="gap-2 pb-3 pl-3 pr-1 pt-2">
      <DirectoryRow
        href={`/people/${openedBy}`}
        leading={<Avatar name={openerName} size={36} />}
        title={isOwnOpening ? "You" : openerName}
        detail={joinDetails("Opened a bottle", formatDay(openedAt))}
      >
        {!isOwnOpening && (
          <IconButton
            icon="dots-horizontal"
            color="muted"
            label={`Options for ${wine.name}`}
            onPress={onShowOptions}
          />
        )}
      </DirectoryRow>
      <View className="flex-row items-center gap-3">
        <LabelArt wine={wine} width={63} />
        <View className="flex-1 items-start gap-0.5">
          <Text variant="subheading" numberOfLines={3}>
            {formatWineTitle(wine)}
          </Text>
          {detail ? (
            <Text variant="secondary" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
          {score !== null && <ScoreBadge score={score} />}
        </View>
        <WishlistButton wine={wine} source="discover" />
      </View>
    </Card>
  );
}
