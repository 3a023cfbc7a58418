import { formatScore } from "@corkwell/domain/tastings/scores";
import type { RecapWine } from "@corkwell/schemas/tasting-recaps";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Text } from "@/components/ui/Text";
import { AxisPoint, ChartRow, ChartTitle, GroupMark, OwnMark } from "./ChartMarks";

function ComparisonRow({ wine, showsGroup }: { wine: RecapWine; showsGroup: boolean }): ReactNode {
  const { name, myScore, groupAverage } = wine;
  if (groupAverage === null) return null;
  const groupText = formatScore(groupAverage);
  return (
    <ChartRow
      name={name}
      description={`you ${myScore ?? "did not score"}, group ${groupText}`}
      value={
        <>
          <Text variant="label">{myScore === null ? "–" : formatScore(myScore)}</Text>
          {showsGroup && (
            <Text variant="secondary" className="min-w-7 pl-1 text-right">
              {groupText}
            </Text>
          )}
        </>
      }
    >
      {showsGroup && (
        <AxisPoint score={groupAverage}>
          <GroupMark />
        </AxisPoint>
      )}
      {myScore !== null && (
        <AxisPoint score={myScore}>
          <OwnMark />
        </AxisPoint>
      )}
    </ChartRow>
  );
}

export function ScoreComparisonCard({ wines }: { wines: RecapWine[] }): ReactNode {
  const hasOtherScores = wines.some(
    ({ scoreCount, myScore }) => scoreCount > (myScore === null ? 0 : 1),
  );
  return (
    <Card className="gap-1.5 pb-3">
      {hasOtherScores ? (
        <ChartTitle title="You and the group" />
      ) : (
        <SectionTitle title="Your scores" />
      )}
      <View>
        {wines.map((wine) => (
          <ComparisonRow key={wine.id} wine={wine} showsGroup={hasOtherScores} />
        ))}
      </View>
    </Card>
  );
}
