import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";

export function ScoreBadge({ score }: { score: number }): ReactNode {
  return (
    <View accessible aria-label={`${score} out of 5`} className="flex-row items-center gap-0.5">
      <Icon name="star" size={16} color="gold" />
      <Text variant="strong">{score.toFixed(1)}</Text>
    </View>
  );
}
