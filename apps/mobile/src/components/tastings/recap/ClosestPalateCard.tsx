import type { PaidPlan } from "@corkwell/domain/plans";
import { formatScore } from "@corkwell/domain/tastings/scores";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useInsights } from "@/hooks/use-tastings";
import { describeAgreement } from "@/lib/tastings/tasting-text";

interface ClosestPalateCardProps {
  tastingId: string;
  plan: PaidPlan;
}

export function ClosestPalateCard({ tastingId, plan }: ClosestPalateCardProps): ReactNode {
  const agreement = useInsights(tastingId, plan).data?.closestPalate;
  if (!agreement) return null;
  const { person, agreedWineCount, meanDifference } = agreement;
  return (
    <Card className="flex-row items-center gap-3">
      <Avatar name={person.displayName} />
      <View className="flex-1">
        <Text variant="strong">{`Closest to your palate: ${person.displayName}`}</Text>
        <Text variant="secondary">
          {agreedWineCount > 0
            ? `Within half a point on ${describeAgreement(agreement)}`
            : `Your scores were still ${formatScore(meanDifference)} apart on average`}
        </Text>
      </View>
    </Card>
  );
}
