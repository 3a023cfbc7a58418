import { PLAN_LIMITS, PLANS, type PaidPlan, type Plan } from "@corkwell/domain/plans";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { PLAN_NAMES } from "@/lib/billing/plan-text";
import { mergeClassNames } from "@/lib/class-names";

const INSIGHTS_BY_PLAN: Record<Plan, string> = {
  glass: "Tasting recap",
  decanter: "Group charts and trends",
  sommelier: "All tasting insights",
};

/** Three columns cannot hold larger text on a narrow phone. */
const MAX_FONT_SCALE = 1.3;

function Limit({ count, label }: { count: number; label: string }): ReactNode {
  return (
    <View className="items-center">
      <Text variant="subheading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {count.toLocaleString("en")}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} className="text-center">
        {label}
      </Text>
    </View>
  );
}

interface PlanComparisonProps {
  currentPlan: Plan;
  selectedPlan: PaidPlan;
  onSelect(plan: PaidPlan): void;
}

export function PlanComparison({
  currentPlan,
  selectedPlan,
  onSelect,
}: PlanComparisonProps): ReactNode {
  return (
    <Card className="p-1.5">
      <View className="flex-row">
        {PLANS.map((plan) => (
          <Pressable
            key={plan}
            onPress={plan === "glass" ? undefined : () => onSelect(plan)}
            className={mergeClassNames(
              "flex-1 items-center gap-2 rounded-lg px-1 py-3",
              plan === selectedPlan && "bg-primary-container",
            )}
          >
            <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE} className="text-primary">
              {PLAN_NAMES[plan]}
            </Text>
            <Limit count={PLAN_LIMITS[plan].bottleLimit} label="bottles" />
            <Limit count={PLAN_LIMITS[plan].aiTurnLimit} label={"questions\na month"} />
            <Text
              variant="caption"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className="text-center font-medium text-foreground"
            >
              {INSIGHTS_BY_PLAN[plan]}
            </Text>
            {plan === currentPlan && (
              <Text variant="overline" maxFontSizeMultiplier={MAX_FONT_SCALE} className="mt-auto">
                Your plan
              </Text>
            )}
          </Pressable>
        ))}
      </View>
      <Text variant="caption" className="py-1.5 text-center">
        A label scan counts as one question.
      </Text>
    </Card>
  );
}
