import type { WineSummary } from "@corkwell/schemas/common";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { formatFlightWineTitle } from "@/lib/tastings/tasting-text";
import { FlightLabel } from "./FlightLabel";

interface FlightWineSummaryProps {
  wine: WineSummary & { concealed?: boolean };
  detail?: string;
  numberOfLines?: number;
}

/** Label art, title and one line of detail. It fills the free width of its parent row. */
export function FlightWineSummary({
  wine,
  detail = wine.concealed ? "Hidden until the reveal" : wine.producer,
  numberOfLines = 2,
}: FlightWineSummaryProps): ReactNode {
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <FlightLabel wine={wine} width={42} />
      <View className="flex-1">
        <Text variant="subheading" numberOfLines={numberOfLines}>
          {formatFlightWineTitle(wine)}
        </Text>
        {detail ? (
          <Text variant="secondary" numberOfLines={numberOfLines}>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
