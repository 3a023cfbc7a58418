import { formatMoney, sumPricesByCurrency } from "@corkwell/domain/money";
import type { Bottle } from "@corkwell/schemas/bottles";
import { useMemo, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Text } from "@/components/ui/Text";
import { formatCount } from "@/lib/format-count";
import { openCellarFilter } from "@/lib/today/navigation";

export function SpendingCard({ bottles }: { bottles: readonly Bottle[] }): ReactNode {
  const totals = useMemo(() => sumPricesByCurrency(bottles), [bottles]);
  if (totals.length === 0) return null;
  return (
    <Card className="pb-2">
      <SectionTitle title="Money spent" detail="On bottles in stock" className="mb-1" />
      {totals.map(({ currency, amount, bottleCount }) => (
        <Pressable
          key={currency}
          role="button"
          onPress={() => openCellarFilter({ currency })}
          className="min-h-11 flex-row items-center gap-1 active:opacity-60"
        >
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="heading">{formatMoney(amount, currency)}</Text>
            <Text variant="secondary">{formatCount(bottleCount, "bottle")}</Text>
          </View>
          <Icon name="chevron-right" size={20} color="outline" />
        </Pressable>
      ))}
    </Card>
  );
}
