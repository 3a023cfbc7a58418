import type { Account } from "@corkwell/schemas/accounts";
import type { Person } from "@corkwell/schemas/common";
import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { useConfirm } from "@/contexts/ConfirmProvider";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import { useBillingStatus } from "@/hooks/use-billing";
import { useHouseholdChange } from "@/hooks/use-household-change";
import { getErrorMessage } from "@/lib/api/error-messages";
import { leaveHousehold, removeMember } from "@/lib/api/membership";
import { describeLeaving, describeRemoval } from "@/lib/household/household-text";

export function MemberList({ account: { user, household } }: { account: Account }): ReactNode {
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const change = useHouseholdChange();
  const payerIds = useBillingStatus().data?.subscriptions.map(({ payer }) => payer.id) ?? [];
  const reportFailure = (error: Error): void => showSnackbar({ message: getErrorMessage(error) });

  async function confirmLeaving(): Promise<void> {
    const message = describeLeaving(payerIds.includes(user.id));
    const isConfirmed = await confirm({
      title: "Leave this household?",
      message,
      confirmLabel: "Leave",
      destructive: true,
    });
    if (!isConfirmed) return;
    change.mutate(leaveHousehold, {
      onSuccess: () => showSnackbar({ message: "You now have a cellar of your own" }),
      onError: reportFailure,
    });
  }

  async function confirmRemoval({ id, displayName }: Person): Promise<void> {
    const message = describeRemoval(displayName, payerIds.includes(id));
    const isConfirmed = await confirm({
      title: `Remove ${displayName}?`,
      message,
      confirmLabel: "Remove",
      destructive: true,
    });
    if (!isConfirmed) return;
    change.mutate((api) => removeMember(api, id), { onError: reportFailure });
  }

  function renderAction(member: Person): ReactNode {
    const buttonProps = { variant: "outlined", size: "small", disabled: change.isPending } as const;
    if (household.members.length === 1) return null;
    if (member.id === user.id)
      return <Button {...buttonProps} label="Leave" onPress={confirmLeaving} />;
    if (household.ownerId !== user.id) return null;
    return (
      <Button
        {...buttonProps}
        label="Remove"
        accessibilityLabel={`Remove ${member.displayName}`}
        onPress={() => confirmRemoval(member)}
      />
    );
  }

  return (
    <ListGroup footer="A household shares one cellar and one plan. Each of you has your own ratings, taste, chats and wishlist.">
      {household.members.map((member) => (
        <ListRow
          key={member.id}
          leading={<Avatar name={member.displayName} size={40} />}
          title={member.id === user.id ? `${member.displayName} (you)` : member.displayName}
          description={
            member.id === household.ownerId
              ? "Owner"
              : `Since ${format(member.joinedAt, "MMM yyyy")}`
          }
          trailing={renderAction(member)}
        />
      ))}
    </ListGroup>
  );
}
