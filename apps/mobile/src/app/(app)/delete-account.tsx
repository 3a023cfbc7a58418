import type { Account } from "@corkwell/schemas/accounts";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { DownloadDataRow } from "@/components/profile/DownloadDataRow";
import { Button } from "@/components/ui/Button";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { QueryState } from "@/components/ui/QueryState";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useApi } from "@/contexts/AccountProvider";
import { useConfirm } from "@/contexts/ConfirmProvider";
import { useAccount } from "@/hooks/use-account";
import { useIsPayer } from "@/hooks/use-billing";
import { useSignOut } from "@/hooks/use-sign-out";
import { getErrorMessage } from "@/lib/api/error-messages";
import { deleteAccount } from "@/lib/api/membership";

function describeCellarOutcome({ user, household }: Account): {
  title: string;
  description: string;
} {
  const successor = household.members.find(({ id }) => id !== user.id);
  if (!successor)
    return {
      title: "Your cellar is erased",
      description: "Every bottle, place and label photo goes with your account.",
    };
  const description =
    household.ownerId === user.id
      ? `${successor.displayName} becomes the owner, and every bottle stays.`
      : "Every bottle stays with your household.";
  return { title: "The cellar stays", description };
}

export default function DeleteAccountScreen(): ReactNode {
  const api = useApi();
  const confirm = useConfirm();
  const accountQuery = useAccount();
  const isPayer = useIsPayer();
  const { signOut } = useSignOut();
  const deletion = useMutation({ mutationFn: () => deleteAccount(api), onSuccess: signOut });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Delete your account?",
      message: "This can’t be undone.",
      confirmLabel: "Delete",
      destructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Screen
      header={<StackHeader title="Delete account" />}
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          disabled={!accountQuery.data}
          loading={deletion.isPending}
          onPress={confirmDeletion}
          className="flex-1"
        />
      }
    >
      {deletion.error && <Notice tone="error" message={getErrorMessage(deletion.error)} />}
      {isPayer && (
        <Notice
          tone="warning"
          message="This doesn’t cancel your subscription. Cancel it separately in the App Store, or you will keep being charged."
        />
      )}
      <QueryState query={accountQuery}>
        {(account) => (
          <ListGroup title="What happens">
            <ListRow
              icon="eye-off-outline"
              title="You disappear at once"
              description="You are signed out everywhere, and nobody can see your profile."
            />
            <ListRow
              icon="eraser"
              title="Your records are erased"
              description="Ratings, notes, taste, chats and wishlist are gone within 30 days."
            />
            <ListRow icon="bottle-wine-outline" {...describeCellarOutcome(account)} />
          </ListGroup>
        )}
      </QueryState>
      <ListGroup title="Before you go">
        <DownloadDataRow />
      </ListGroup>
    </Screen>
  );
}
