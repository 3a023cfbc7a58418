import type { Person } from "@corkwell/schemas/common";
import { useState, type ReactNode } from "react";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { useConfirm } from "@/contexts/ConfirmProvider";
import { useBlockMutation } from "@/hooks/use-community-mutations";
import { ReportSheet } from "./ReportSheet";

interface ModerationSheetProps {
  person: Person;
  /** With it, a report is about this opening instead of `person`. */
  openingId?: string;
  onBlocked?(): void;
  onClose(): void;
}

export function ModerationSheet({
  person,
  openingId,
  onBlocked,
  onClose,
}: ModerationSheetProps): ReactNode {
  const [isReporting, setIsReporting] = useState(false);
  const blockMutation = useBlockMutation(person, onBlocked);
  const confirm = useConfirm();

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Block ${person.displayName}?`,
      message:
        "You’ll stop following each other and won’t see each other in Discover. We won’t tell them.",
      confirmLabel: "Block",
      destructive: true,
    });
    if (!isConfirmed) return;
    blockMutation.mutate(true);
    onClose();
  }

  if (isReporting) {
    return (
      <ReportSheet
        targetType={openingId ? "opening" : "user"}
        targetId={openingId ?? person.id}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet visible title={person.displayName} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="flag-outline"
          title={openingId ? "Report this post" : "Report this profile"}
          onPress={() => setIsReporting(true)}
        />
        <ListRow
          destructive
          icon="account-cancel-outline"
          title={`Block ${person.displayName}`}
          onPress={confirmBlock}
        />
      </ListGroup>
    </BottomSheet>
  );
}
