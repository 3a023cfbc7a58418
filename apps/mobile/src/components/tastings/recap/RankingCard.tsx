import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Text } from "@/components/ui/Text";

export interface RankingRow {
  key: string;
  name: string;
  detail: string;
  value: string;
  barWidth: `${number}%`;
}

export function RankingCard({ title, rows }: { title: string; rows: RankingRow[] }): ReactNode {
  if (rows.length === 0) return null;
  return (
    <Card className="gap-3">
      <SectionTitle title={title} detail="All your tastings" />
      {rows.map(({ key, name, detail, value, barWidth }) => (
        <View key={key} accessible className="gap-1">
          <View className="flex-row items-baseline gap-2">
            <Text variant="label" numberOfLines={1} className="shrink">
              {name}
            </Text>
            <Text variant="caption" className="grow">
              {detail}
            </Text>
            <Text variant="label">{value}</Text>
          </View>
          <View className="h-1.5 rounded-full bg-surface-variant">
            <View className="h-1.5 rounded-full bg-primary" style={{ width: barWidth }} />
          </View>
        </View>
      ))}
    </Card>
  );
}
