import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { HeroCard } from "@/components/ui/HeroCard";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { useAccount } from "@/hooks/use-account";
import { useBillingStatus } from "@/hooks/use-billing";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { describePlanStatus, PLAN_NAMES } from "@/lib/billing/plan-text";

interface UsageMeterProps {
  label: string;
  count: number;
  limit: number;
}

function UsageMeter({ label, count, limit }: UsageMeterProps): ReactNode {
  return (
    <View accessible className="gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="secondary">{label}</Text>
        <Text variant="label">
          {count.toLocaleString("en")} of {limit.toLocaleString("en")}
        </Text>
      </View>
      <ProgressBar fraction={count / limit} color="gold" />
    </View>
  );
}

export function PlanCard(): ReactNode {
  const { data: account, isLoading, refetch } = useAccount();
  const billingStatus = useBillingStatus().data;
  useRefetchOnFocus(refetch);
  if (!account) return isLoading && <Skeleton className="h-48 rounded-hero" />;

  const { household, usage } = account;
  return (
    <HeroCard className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View>
          <Text variant="overline">Your plan</Text>
          <Text variant="heading">{PLAN_NAMES[household.plan]}</Text>
        </View>
        <Button
          label="See plans"
          size="small"
          variant="tonal"
          onPress={() => router.navigate("/paywall")}
        />
      </View>
      <UsageMeter label="Bottles" count={usage.bottleCount} limit={usage.bottleLimit} />
      <UsageMeter label="Questions and scans" count={usage.aiTurnCount} limit={usage.aiTurnLimit} />
      <Text variant="secondary">{describePlanStatus(household, billingStatus)}</Text>
    </HeroCard>
  );
}
