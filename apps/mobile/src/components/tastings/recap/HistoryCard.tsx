import { formatScore } from "@corkwell/domain/tastings/scores";
import type { TastingHistoryEntry } from "@corkwell/schemas/tasting-recaps";
import { format } from "date-fns/format";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import Svg, { Polyline } from "react-native-svg";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useColors } from "@/theme/ThemeScope";
import { ChartTitle, GroupMark, OwnMark } from "./ChartMarks";

const PLOT_HEIGHT = 84;
const MARK_RADIUS = 6;
/** Space above the highest average and below the lowest, in score points. */
const AXIS_MARGIN = 0.15;

export function HistoryCard({ history }: { history: TastingHistoryEntry[] }): ReactNode {
  const colors = useColors();
  const [plotWidth, setPlotWidth] = useState(0);
  const averages = history.flatMap(({ myAverage, groupAverage }) => [myAverage, groupAverage]);
  const axisMax = Math.max(...averages) + AXIS_MARGIN;
  const axisMin = Math.min(...averages) - AXIS_MARGIN;
  const getOffset = (score: number): number =>
    ((axisMax - score) / (axisMax - axisMin)) * PLOT_HEIGHT;
  const getPoints = (series: "myAverage" | "groupAverage"): string =>
    history
      .map(
        (entry, index) =>
          `${((index + 0.5) * plotWidth) / history.length},${getOffset(entry[series])}`,
      )
      .join(" ");

  return (
    <Card className="gap-2">
      <ChartTitle title="Night by night" />
      <View className="flex-row" onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}>
        <View aria-hidden className="absolute">
          <Svg width={plotWidth} height={PLOT_HEIGHT}>
            <Polyline
              points={getPoints("groupAverage")}
              fill="none"
              stroke={colors.gold}
              strokeWidth={1.5}
              strokeDasharray="4 4"
            />
            <Polyline
              points={getPoints("myAverage")}
              fill="none"
              stroke={colors.primary}
              strokeWidth={2}
            />
          </Svg>
        </View>
        {history.map(({ tastingId, name, startsAt, myAverage, groupAverage }) => (
          <View
            key={tastingId}
            accessible
            aria-label={`${name}: you averaged ${formatScore(myAverage)}, the group ${formatScore(groupAverage)}`}
            className="flex-1 items-center"
          >
            <View
              className="mb-1.5 w-full items-center border-b border-divider"
              style={{ height: PLOT_HEIGHT }}
            >
              <View className="absolute" style={{ top: getOffset(groupAverage) - MARK_RADIUS }}>
                <GroupMark />
              </View>
              <View className="absolute" style={{ top: getOffset(myAverage) - MARK_RADIUS }}>
                <OwnMark />
              </View>
            </View>
            <Text variant="label" maxFontSizeMultiplier={1.3}>
              {formatScore(myAverage)}
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={1.2} className="px-0.5 text-center">
              {format(startsAt, "d MMM")}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
