import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { JoinHouseholdSheet } from "@/components/household/JoinHouseholdSheet";
import { MemberList } from "@/components/household/MemberList";
import { Button } from "@/components/ui/Button";
import { JoinCodeCard } from "@/components/ui/JoinCodeCard";
import { QueryState } from "@/components/ui/QueryState";
import { Screen } from "@/components/ui/Screen";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { StackHeader } from "@/components/ui/StackHeader";
import { useServices } from "@/contexts/ServicesProvider";
import { useAccount } from "@/hooks/use-account";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";

export default function HouseholdScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code?: string }>();
  const { sharing } = useServices();
  const accountQuery = useAccount();
  const [isJoining, setIsJoining] = useState(Boolean(code));
  useRefetchOnFocus(accountQuery.refetch);
  const inviteCode = accountQuery.data?.household.inviteCode;

  const footer = inviteCode ? (
    <>
      <Button
        label="I have a code"
        variant="tonal"
        onPress={() => setIsJoining(true)}
        className="flex-1"
      />
      <Button
        label="Invite"
        icon="share-variant-outline"
        onPress={() =>
          sharing.shareText(
            `Share my wine cellar on Corkwell. Open Profile, then Household, and enter ${inviteCode}.`,
          )
        }
        className="flex-1"
      />
    </>
  ) : undefined;

  return (
    <Screen
      header={<StackHeader title="Household" />}
      footer={footer}
      onRefresh={accountQuery.refetch}
    >
      <QueryState query={accountQuery}>
        {(account) => (
          <>
            <MemberList account={account} />
            <SectionTitle title="Invite someone you live with" />
            <JoinCodeCard
              code={account.household.inviteCode}
              qrValue={`corkwell://household?code=${account.household.inviteCode}`}
              hint="Anyone with this code can join, and then see and edit your whole cellar."
            />
            {isJoining && (
              <JoinHouseholdSheet
                account={account}
                initialCode={code ?? ""}
                onClose={() => setIsJoining(false)}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
