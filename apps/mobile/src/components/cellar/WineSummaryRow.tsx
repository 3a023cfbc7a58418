import { formatWineTitle } from "@corkwell/domain/wine";
import type { WineSummary } from "@corkwell/schemas/common";
import type { ReactNode } from "react";
import { View } from "react-native";
import { LabelArt } from "@/components/ui/LabelArt";
import { Text } from "@/components/ui/Text";
import { usePendingPhotoUri } from "@/hooks/use-cellar";

interface WineSummaryRowProps {
  wine: WineSummary;
  bottleId: string;
  detail: string;
  trailing?: ReactNode;
}

export function WineSummaryRow({
  wine,
  bottleId,
  detail,
  trailing,
}: WineSummaryRowProps): ReactNode {
  const photoUri = usePendingPhotoUri(bottleId);
  return (
    <View className="flex-row items-center gap-3">
      <LabelArt wine={wine} localUri={photoUri} width={42} />
      <View className="flex-1">
        <Text variant="subheading" numberOfLines={2}>
          {formatWineTitle(wine)}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {detail}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
