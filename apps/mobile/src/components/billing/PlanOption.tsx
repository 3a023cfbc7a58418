import type { BillingPeriod, PaidPlan } from "@corkwell/domain/plans";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { findOffer, type PlanOffer } from "@/lib/billing/billing-service";
import { PERIOD_NOUNS, PLAN_NAMES } from "@/lib/billing/plan-text";
import { mergeClassNames } from "@/lib/class-names";
import { formatCount } from "@/lib/format-count";

interface PlanOptionProps {
  plan: PaidPlan;
  period: BillingPeriod;
  offers: PlanOffer[] | undefined;
  isSelected: boolean;
  onSelect(): void;
}

function countFreeMonths(offers: PlanOffer[], plan: PaidPlan): number {
  const monthlyOffer = findOffer(offers, plan, "monthly");
  const yearlyOffer = findOffer(offers, plan, "yearly");
  return monthlyOffer && yearlyOffer ? Math.round(12 - yearlyOffer.price / monthlyOffer.price) : 0;
}

export function PlanOption({
  plan,
  period,
  offers,
  isSelected,
  onSelect,
}: PlanOptionProps): ReactNode {
  const offer = findOffer(offers ?? [], plan, period);
  const freeMonthCount = period === "yearly" ? countFreeMonths(offers ?? [], plan) : 0;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      className={mergeClassNames(
        "flex-1 gap-0.5 rounded-xl border-2 bg-surface p-3 active:opacity-70",
        isSelected ? "border-primary" : "border-divider",
      )}
    >
      <View className="flex-row items-center justify-between">
        <Text variant="subheading" className="shrink">
          {PLAN_NAMES[plan]}
        </Text>
        <Icon
          name={isSelected ? "check-circle" : "circle-outline"}
          size={20}
          color={isSelected ? "primary" : "outline"}
        />
      </View>
      {!offers && <Skeleton className="h-5 w-24" />}
      {offer && (
        <Text variant="strong">
          {offer.displayPrice} a {PERIOD_NOUNS[period]}
        </Text>
      )}
      {freeMonthCount > 0 && (
        <Text variant="label" className="text-gold">
          {formatCount(freeMonthCount, "month")} free
        </Text>
      )}
    </Pressable>
  );
}
