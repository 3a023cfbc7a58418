import type { ConversationSummary } from "@corkwell/schemas/chat";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { useConfirm } from "@/contexts/ConfirmProvider";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import { useDeleteConversation } from "@/hooks/use-conversations";
import { getErrorMessage } from "@/lib/api/error-messages";
import { formatDay } from "@/lib/cellar/wine-text";

export function ConversationRow({ id, title, updatedAt }: ConversationSummary): ReactNode {
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const deleteMutation = useDeleteConversation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Delete this conversation?",
      message: `“${title}” will be gone for good.`,
      confirmLabel: "Delete",
      destructive: true,
    });
    if (!isConfirmed) return;
    deleteMutation.mutate(id, {
      onError: (error) => showSnackbar({ message: getErrorMessage(error) }),
    });
  }

  return (
    <ListRow
      icon="chat-processing-outline"
      title={title}
      description={formatDay(updatedAt)}
      onPress={() => router.dismissTo({ pathname: "/sommelier", params: { conversationId: id } })}
      trailing={
        <IconButton
          icon="trash-can-outline"
          label={`Delete ${title}`}
          color="muted"
          disabled={deleteMutation.isPending}
          onPress={confirmDeletion}
          className="-mx-2.5"
        />
      }
    />
  );
}
