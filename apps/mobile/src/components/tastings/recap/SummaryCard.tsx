import type { TastingRecap } from "@corkwell/schemas/tasting-recaps";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Text } from "@/components/ui/Text";
import { formatDay } from "@/lib/cellar/wine-text";
import { FlightWineSummary } from "../FlightWineSummary";

export function SummaryCard({ recap }: { recap: TastingRecap }): ReactNode {
  const favouriteWine = recap.wines.find(({ id }) => id === recap.favouriteWineId);
  return (
    <Card className="gap-2">
      <SectionTitle title="Your night" detail={formatDay(recap.startsAt)} />
      <Text>{recap.summary}</Text>
      {favouriteWine && (
        <View className="mt-1 flex-row items-center gap-3 rounded-lg bg-surface-variant p-2 pr-4">
          <FlightWineSummary wine={favouriteWine} detail="Your favourite" />
          <Icon name="heart" size={20} color="primary" />
        </View>
      )}
    </Card>
  );
}
