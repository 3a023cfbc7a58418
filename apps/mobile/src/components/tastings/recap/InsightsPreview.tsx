import type { PaidPlan } from "@corkwell/domain/plans";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { PLAN_NAMES } from "@/lib/billing/plan-text";
import { openPaywall } from "@/lib/navigation";

interface Preview {
  title: string;
  features: [icon: IconName, text: string][];
}

const PREVIEWS: Record<PaidPlan, Preview> = {
  decanter: {
    title: "There’s more in this glass",
    features: [
      ["account-heart-outline", "Whose palate is closest to yours"],
      ["call-split", "The wine that split the table"],
      ["chart-timeline-variant", "How your scores move, night by night"],
    ],
  },
  sommelier: {
    title: "See all your tastings at once",
    features: [
      ["account-group-outline", "Who you agree with most, over time"],
      ["fruit-grapes-outline", "The grapes and regions you score highest"],
    ],
  },
};

/** Describes the insights that `plan` adds. It shows no data, real or invented. */
export function InsightsPreview({ plan }: { plan: PaidPlan }): ReactNode {
  const { title, features } = PREVIEWS[plan];
  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <Text variant="overline">{`With ${PLAN_NAMES[plan]}`}</Text>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
      </View>
      {features.map(([icon, text]) => (
        <View key={text} className="flex-row items-center gap-3">
          <View className="h-8 w-8 items-center justify-center rounded-full bg-gold-container">
            <Icon name={icon} size={18} color="gold" />
          </View>
          <Text variant="secondary" className="flex-1 text-foreground">
            {text}
          </Text>
        </View>
      ))}
      <Button
        variant="tonal"
        size="small"
        label="See plans"
        onPress={() => openPaywall("plan_required")}
      />
    </Card>
  );
}
