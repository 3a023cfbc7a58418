import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { EmptyState } from "@/components/ui/EmptyState";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useBottles } from "@/hooks/use-cellar";
import { formatCount } from "@/lib/format-count";

interface ProgressStateProps {
  title: string;
  detail: string;
  fraction?: number;
}

export function ProgressState({ title, detail, fraction }: ProgressStateProps): ReactNode {
  return (
    <EmptyState icon="file-upload-outline" title={title} message={detail}>
      <View accessible role="progressbar" aria-label={title}>
        <ProgressBar fraction={fraction} />
      </View>
    </EmptyState>
  );
}

/** Counts the imported rows as the paged sync delivers them. */
export function ImportProgress({ wineCount }: { wineCount: number }): ReactNode {
  const rowCount = useBottles().length;
  const [initialRowCount] = useState(rowCount);
  const receivedCount = Math.min(wineCount, rowCount - initialRowCount);
  if (receivedCount <= 0)
    return <ProgressState title="Filling your cellar" detail="Sending your file" />;
  return (
    <ProgressState
      title="Filling your cellar"
      detail={`${receivedCount.toLocaleString("en")} of ${formatCount(wineCount, "wine")}`}
      fraction={receivedCount / wineCount}
    />
  );
}
