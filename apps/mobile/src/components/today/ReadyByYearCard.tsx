import { countReadyBottlesByYear } from "@corkwell/domain/cellar-summary";
import type { Bottle } from "@corkwell/schemas/bottles";
import { useMemo, type ReactNode } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Text } from "@/components/ui/Text";
import { mergeClassNames } from "@/lib/class-names";
import { formatCount } from "@/lib/format-count";
import { openCellarFilter } from "@/lib/today/navigation";

const MAX_YEAR_COUNT = 8;
const MIN_COLUMN_WIDTH = 44;
/** The screen margins and the card padding. */
const HORIZONTAL_INSET = 56;
const BAR_HEIGHTS = { min: 2, max: 64 };

interface ReadyByYearCardProps {
  bottles: readonly Bottle[];
  currentYear: number;
}

export function ReadyByYearCard({ bottles, currentYear }: ReadyByYearCardProps): ReactNode {
  const chartWidth = useWindowDimensions().width - HORIZONTAL_INSET;
  const yearCount = Math.min(MAX_YEAR_COUNT, Math.floor(chartWidth / MIN_COLUMN_WIDTH));
  const columns = useMemo(
    () => countReadyBottlesByYear(bottles, currentYear, yearCount),
    [bottles, currentYear, yearCount],
  );
  const maxCount = Math.max(...columns.map(({ bottleCount }) => bottleCount));
  if (maxCount === 0) return null;

  return (
    <Card className="gap-2 px-3 pb-3">
      <SectionTitle title="Bottles ready, by year" className="px-1" />
      <View className="flex-row">
        {columns.map(({ year, bottleCount }) => (
          <Pressable
            key={year}
            role="button"
            aria-label={`${year}: ${formatCount(bottleCount, "bottle")} ready`}
            onPress={() => openCellarFilter({ readyYear: String(year) })}
            className="flex-1 items-center justify-end gap-1 px-1 active:opacity-60"
          >
            <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit>
              {bottleCount}
            </Text>
            <View
              className={mergeClassNames(
                "w-full rounded",
                year === currentYear ? "bg-primary" : "bg-primary-container",
              )}
              style={{
                height: Math.max(BAR_HEIGHTS.min, (bottleCount / maxCount) * BAR_HEIGHTS.max),
              }}
            />
            <Text
              variant="caption"
              numberOfLines={1}
              adjustsFontSizeToFit
            >{`’${String(year).slice(2)}`}</Text>
          </Pressable>
        ))}
      </View>
    </Card>
  );
}
