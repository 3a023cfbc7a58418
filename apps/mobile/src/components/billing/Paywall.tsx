import { PAID_PLANS, type BillingPeriod, type PaidPlan } from "@corkwell/domain/plans";
import type { Account } from "@corkwell/schemas/accounts";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { HeroCard } from "@/components/ui/HeroCard";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { usePlanOffers } from "@/hooks/use-billing";
import { findOffer } from "@/lib/billing/billing-service";
import { getPaywallHeading } from "@/lib/billing/plan-text";
import { PlanComparison } from "./PlanComparison";
import { PlanOption } from "./PlanOption";
import { PurchaseActions } from "./PurchaseActions";
import { SubscriptionTerms } from "./SubscriptionTerms";

const PERIOD_OPTIONS = [
  { value: "monthly", label: "Monthly" },
  { value: "yearly", label: "Yearly" },
] as const;

interface PaywallProps {
  header: ReactNode;
  account: Account;
  reason: string | undefined;
}

export function Paywall({ header, account, reason }: PaywallProps): ReactNode {
  const { household } = account;
  const offers = usePlanOffers();
  const [plan, setPlan] = useState<PaidPlan>(household.plan === "glass" ? "decanter" : "sommelier");
  const [period, setPeriod] = useState<BillingPeriod>("yearly");
  const { title, message } = getPaywallHeading(reason, account);

  return (
    <Screen
      header={header}
      footer={
        <PurchaseActions
          household={household}
          plan={plan}
          period={period}
          offer={findOffer(offers ?? [], plan, period)}
        />
      }
    >
      <HeroCard className="gap-1.5">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text>{message}</Text>
      </HeroCard>
      <PlanComparison currentPlan={household.plan} selectedPlan={plan} onSelect={setPlan} />
      {offers?.length === 0 ? (
        <Notice message="Subscribing isn’t available on this device right now." />
      ) : (
        <SegmentedControl options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      )}
      <View role="radiogroup" className="flex-row gap-3">
        {PAID_PLANS.map((option) => (
          <PlanOption
            key={option}
            plan={option}
            period={period}
            offers={offers}
            isSelected={option === plan}
            onSelect={() => setPlan(option)}
          />
        ))}
      </View>
      <SubscriptionTerms hasStore={Boolean(offers?.length)} />
    </Screen>
  );
}
