import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Bar } from "react-native-progress";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useBottles } from "@/hooks/use-cellar";
import { formatCount } from "@/lib/format-count";
import { useColors } from "@/theme/ThemeScope";

interface ProgressCardProps {
  title: string;
  detail: string;
  /** From 0 to 1. The bar is indeterminate until it exceeds 0. */
  fraction?: number;
}

export function ProgressCard({ title, detail, fraction = 0 }: ProgressCardProps): ReactNode {
  const colors = useColors();
  return (
    <Card className="gap-2">
      <Text variant="subheading">{title}</Text>
      <View accessible role="progressbar" aria-label={title}>
        <Bar
          progress={fraction}
          indeterminate={fraction === 0}
          width={null}
          borderWidth={0}
          color={colors.primary}
          unfilledColor={colors.surfaceVariant}
        />
      </View>
      <Text variant="secondary">{detail}</Text>
    </Card>
  );
}

/** Counts the imported rows as the paged sync delivers them. */
export function ImportProgress({ wineCount }: { wineCount: number }): ReactNode {
  const rowCount = useBottles().length;
  const [initialRowCount] = useState(rowCount);
  const receivedCount = Math.min(wineCount, rowCount - initialRowCount);
  if (receivedCount <= 0)
    return <ProgressCard title="Filling your cellar" detail="Sending your file" />;
  return (
    <ProgressCard
      title="Filling your cellar"
      detail={`${receivedCount.toLocaleString("en")} of ${formatCount(wineCount, "wine")}`}
      fraction={receivedCount / wineCount}
    />
  );
}
