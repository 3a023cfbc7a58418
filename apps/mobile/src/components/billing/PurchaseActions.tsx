import { TRIAL_DAYS, type BillingPeriod, type PaidPlan } from "@corkwell/domain/plans";
import type { Household } from "@corkwell/schemas/accounts";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import { useBillingAction, useBillingStatus, useIsPayer } from "@/hooks/use-billing";
import type { PlanOffer } from "@/lib/billing/billing-service";
import { PERIOD_NOUNS, PLAN_NAMES } from "@/lib/billing/plan-text";
import { navigateBack } from "@/lib/navigation";

interface PurchaseActionsProps {
  household: Household;
  plan: PaidPlan;
  period: BillingPeriod;
  offer: PlanOffer | undefined;
}

export function PurchaseActions({
  household,
  plan,
  period,
  offer,
}: PurchaseActionsProps): ReactNode {
  const showSnackbar = useSnackbar();
  const subscription = useBillingStatus().data?.subscriptions[0];
  const isPayer = useIsPayer();
  const trial = useBillingAction((billing) => billing.startTrial(plan, period));
  const purchase = useBillingAction((billing) => billing.purchasePlan(plan, period));
  const canStartTrial = !household.trialUsed && household.plan === "glass";
  const canSubscribe = offer && !(subscription?.plan === plan && subscription.period === period);

  function closePaywall(message: string): void {
    showSnackbar({ message });
    navigateBack();
  }

  function startTrial(): void {
    trial.mutate(undefined, {
      onSuccess: () => closePaywall(`Your ${PLAN_NAMES[plan]} trial has started`),
    });
  }

  function purchasePlan(): void {
    purchase.mutate(undefined, {
      onSuccess(status) {
        if (status === "purchased") closePaywall("Thank you. Your subscription is confirmed.");
        if (status === "pending")
          closePaywall("Your plan starts as soon as the purchase is approved.");
      },
    });
  }

  return (
    <View className="flex-1 gap-1">
      {subscription && !isPayer && (
        <Text variant="caption" className="pb-1 text-center">
          {subscription.payer.displayName} already pays for {PLAN_NAMES[subscription.plan]}, and
          would need to cancel it.
        </Text>
      )}
      {canStartTrial && (
        <Button
          label={`Start ${TRIAL_DAYS}-day free trial`}
          loading={trial.isPending}
          disabled={purchase.isPending}
          onPress={startTrial}
        />
      )}
      {canSubscribe && (
        <Button
          label={`Subscribe for ${offer.displayPrice} a ${PERIOD_NOUNS[period]}`}
          variant={canStartTrial ? "text" : "primary"}
          loading={purchase.isPending}
          disabled={trial.isPending}
          onPress={purchasePlan}
        />
      )}
      {!canStartTrial && !canSubscribe && (
        <Button
          label={`Stay on ${PLAN_NAMES[household.plan]}`}
          variant="tonal"
          onPress={navigateBack}
        />
      )}
    </View>
  );
}
