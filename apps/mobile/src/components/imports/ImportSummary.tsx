import type { ImportResult } from "@corkwell/schemas/imports";
import type { ReactNode } from "react";
import { View } from "react-native";
import { HeroCard } from "@/components/ui/HeroCard";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { formatCount } from "@/lib/format-count";

function Statistic({ count, label }: { count: number; label: string }): ReactNode {
  return (
    <View accessible className="grow">
      <Text variant="title">{count.toLocaleString("en")}</Text>
      <Text variant="secondary">{label}</Text>
    </View>
  );
}

function listWarnings(result: ImportResult): string[] {
  const hasQuantityColumn = result.columns.some(({ field }) => field === "quantity");
  return [
    result.advice,
    result.sheetNames.length > 1 && "This workbook has several sheets. Import them one at a time.",
    result.duplicateCount > 0 &&
      `You already have ${formatCount(result.duplicateCount, "wine")} from this file. Importing adds those bottles again.`,
    result.wineCount > 0 &&
      !hasQuantityColumn &&
      "We found no quantity column, so each row counts as one bottle.",
    result.reviewCount > 0 &&
      `We couldn’t tell the colour of ${formatCount(result.reviewCount, "wine")}. Look for the flag in your cellar.`,
    result.unreadValues.length > 0 &&
      "Unclear values go in each wine’s notes. See them under Skipped.",
  ].filter((warning) => typeof warning === "string");
}

export function ImportSummary({
  fileName,
  result,
}: {
  fileName: string;
  result: ImportResult;
}): ReactNode {
  const { newPlaceNames, excessBottleCount } = result;
  return (
    <>
      <HeroCard className="gap-3">
        <Text variant="overline" numberOfLines={1}>
          {fileName}
        </Text>
        <View className="flex-row flex-wrap gap-3">
          <Statistic count={result.wineCount} label="Wines" />
          <Statistic count={result.bottleCount} label="Bottles" />
          {result.updatedCount > 0 && <Statistic count={result.updatedCount} label="Updated" />}
          <Statistic count={result.skippedRowCount} label="Rows skipped" />
        </View>
        {newPlaceNames.length > 0 && (
          <Text variant="secondary" numberOfLines={4}>
            {formatCount(newPlaceNames.length, "new place")}: {newPlaceNames.join(", ")}
          </Text>
        )}
      </HeroCard>
      {excessBottleCount > 0 && (
        <Notice
          tone="error"
          message={`That’s ${formatCount(excessBottleCount, "bottle")} more than your plan holds. Nothing has been imported.`}
        />
      )}
      {listWarnings(result).map((warning) => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
    </>
  );
}
