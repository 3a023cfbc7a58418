import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Paywall } from "@/components/billing/Paywall";
import { QueryState } from "@/components/ui/QueryState";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useAccount } from "@/hooks/use-account";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";

export default function PaywallScreen(): ReactNode {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  const accountQuery = useAccount();
  useRefetchOnFocus(accountQuery.refetch);
  const header = <StackHeader title="Plans" icon="close" />;

  if (accountQuery.data)
    return <Paywall header={header} account={accountQuery.data} reason={reason} />;
  return (
    <Screen header={header}>
      <QueryState query={accountQuery}>{() => null}</QueryState>
    </Screen>
  );
}
