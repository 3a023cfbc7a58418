import type { TastingListItem } from "@corkwell/schemas/tastings";
import type { ReactNode } from "react";
import { View } from "react-native";
import { LabelArt } from "@/components/ui/LabelArt";
import { ConcealedLabel } from "../FlightLabel";

const MAX_LABEL_COUNT = 3;
const ROTATION_STEP_DEGREES = 7;

/** The first labels of a flight, overlapping. Labels that the user may not see are concealed. */
export function LabelStack({
  tasting,
  width,
}: {
  tasting: TastingListItem;
  width: number;
}): ReactNode {
  const labelCount = Math.min(MAX_LABEL_COUNT, tasting.wineCount);
  return (
    <View aria-hidden className="flex-row px-1">
      {Array.from({ length: labelCount }, (_, index) => {
        const wine = tasting.previewWines[index];
        const rotation = (index - (labelCount - 1) / 2) * ROTATION_STEP_DEGREES;
        return (
          <View
            key={index}
            style={{
              marginLeft: index === 0 ? 0 : -width * 0.68,
              transform: [{ rotate: `${rotation}deg` }],
            }}
          >
            {wine ? <LabelArt wine={wine} width={width} /> : <ConcealedLabel width={width} />}
          </View>
        );
      })}
    </View>
  );
}
