import { formatScore } from "@corkwell/domain/tastings/scores";
import type { RecapWine, TastingInsights } from "@corkwell/schemas/tasting-recaps";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Text } from "@/components/ui/Text";
import { AxisPoint, ChartRow, getScorePercentage } from "./ChartMarks";

/** The diameter of the dot for a score that everyone gave. A dot's area is its share of the scores. */
const MAX_DOT_SIZE = 15;
const MIN_DOT_SIZE = 5;

function SpreadRow({ name, scores }: { name: string; scores: number[] }): ReactNode {
  const minScore = Math.min(...scores);
  const maxScore = Math.max(...scores);
  const rangeText = [...new Set([minScore, maxScore])].map(formatScore).join("–");
  return (
    <ChartRow
      name={name}
      description={rangeText}
      value={<Text variant="secondary">{rangeText}</Text>}
    >
      <View
        className="absolute h-0.5 bg-primary/40"
        style={{
          left: getScorePercentage(minScore),
          width: getScorePercentage(maxScore - minScore),
        }}
      />
      {[...new Set(scores)].map((score) => {
        const share = scores.filter((other) => other === score).length / scores.length;
        const size = Math.max(MIN_DOT_SIZE, MAX_DOT_SIZE * Math.sqrt(share));
        return (
          <AxisPoint key={score} score={score}>
            <View className="rounded-full bg-primary" style={{ width: size, height: size }} />
          </AxisPoint>
        );
      })}
    </ChartRow>
  );
}

export function ScoreSpreadCard({
  wines,
  insights,
}: {
  wines: RecapWine[];
  insights: TastingInsights;
}): ReactNode {
  const { scoreSpreads, mostDivisiveWineId } = insights;
  const getWineName = (wineId: string): string => wines.find(({ id }) => id === wineId)?.name ?? "";
  return (
    <Card className="gap-1.5">
      <SectionTitle title="Score spread" detail="Lowest to highest" />
      <View>
        {scoreSpreads.map(({ tastingWineId, scores }) => (
          <SpreadRow key={tastingWineId} name={getWineName(tastingWineId)} scores={scores} />
        ))}
      </View>
      <View className="mt-1 flex-row items-center gap-2 rounded-lg bg-gold-container px-3 py-2.5">
        <Icon
          name={mostDivisiveWineId ? "call-split" : "handshake-outline"}
          size={18}
          color="gold"
        />
        <Text variant="label" className="flex-1">
          {mostDivisiveWineId
            ? `Most divisive: ${getWineName(mostDivisiveWineId)}`
            : "The table agreed on every wine"}
        </Text>
      </View>
    </Card>
  );
}
