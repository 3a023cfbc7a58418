import type { Person } from "@corkwell/schemas/common";
import type { Tasting } from "@corkwell/schemas/tastings";
import { useState, type ReactNode } from "react";
import { Avatar } from "@/components/ui/Avatar";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { JoinCodeCard } from "@/components/ui/JoinCodeCard";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/contexts/ServicesProvider";
import { useUser } from "@/hooks/use-account";
import { useCompanions } from "@/hooks/use-companions";
import { useTastingMutation } from "@/hooks/use-tastings";
import { inviteGuests } from "@/lib/api/tastings";

function CompanionAction({ tasting, person }: { tasting: Tasting; person: Person }): ReactNode {
  const invitation = useTastingMutation((api) => inviteGuests(api, tasting.id, [person.id]));
  if (tasting.members.some(({ userId }) => userId === person.id))
    return <Text variant="secondary">Joined</Text>;
  if (tasting.invitees.some(({ id }) => id === person.id))
    return <Text variant="secondary">Invited</Text>;
  return (
    <Button
      variant="tonal"
      size="small"
      label="Invite"
      accessibilityLabel={`Invite ${person.displayName}`}
      loading={invitation.isPending}
      onPress={() => invitation.mutate()}
    />
  );
}

function CompanionList({ tasting }: { tasting: Tasting }): ReactNode {
  const companions = useCompanions().data ?? [];
  if (companions.length === 0) return null;
  return (
    <ListGroup title="Household and friends">
      {companions.map((person) => (
        <ListRow
          key={person.id}
          title={person.displayName}
          leading={<Avatar name={person.displayName} />}
          trailing={<CompanionAction tasting={tasting} person={person} />}
        />
      ))}
    </ListGroup>
  );
}

export function InviteSheet({
  tasting,
  onClose,
}: {
  tasting: Tasting;
  onClose(): void;
}): ReactNode {
  const { clipboard, sharing } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  const isHost = useUser().id === tasting.hostId;
  const { name, code, shareUrl } = tasting;

  async function copyCode(): Promise<void> {
    await clipboard.copyText(code);
    setIsCopied(true);
  }

  return (
    <BottomSheet
      visible
      title="Invite people"
      onClose={onClose}
      footer={
        <>
          <Button
            variant="tonal"
            icon={isCopied ? "check" : "content-copy"}
            label={isCopied ? "Copied" : "Copy code"}
            onPress={copyCode}
            className="flex-1"
          />
          <Button
            icon="share-variant-outline"
            label="Share link"
            onPress={() =>
              sharing.shareText(`Join “${name}” on Corkwell with code ${code}: ${shareUrl}`)
            }
            className="flex-1"
          />
        </>
      }
    >
      <JoinCodeCard
        code={code}
        qrValue={shareUrl}
        hint="Scan it, or tap Join on the Tastings tab."
      />
      {isHost && <CompanionList tasting={tasting} />}
    </BottomSheet>
  );
}
