import type { DailyPick, ScorePart } from "@corkwell/schemas/daily-picks";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";

function PartPoints({ part: { key, points } }: { part: ScorePart }): ReactNode {
  if (key === "base") return <Text variant="subheading">{points}</Text>;
  return (
    <Text variant="subheading" className={points > 0 ? "text-ready" : "text-past"}>
      {points > 0 ? `+${points}` : `−${-points}`}
    </Text>
  );
}

export function ScoreBreakdown({ pick }: { pick: DailyPick }): ReactNode {
  return (
    <Card className="gap-2.5 py-3">
      {pick.parts.map((part) => (
        <View key={part.key} accessible className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="label">{part.label}</Text>
            <Text variant="secondary">{part.detail}</Text>
          </View>
          <PartPoints part={part} />
        </View>
      ))}
      <View
        accessible
        className="flex-row items-center justify-between border-t border-divider pt-2.5"
      >
        <Text variant="strong">Your match</Text>
        <Text variant="heading" className="text-primary">
          {pick.score}
        </Text>
      </View>
    </Card>
  );
}
