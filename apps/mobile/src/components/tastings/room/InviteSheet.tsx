import type { Person } from "@corkwell/schemas/common";
import type { Tasting } from "@corkwell/schemas/tastings";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { Avatar } from "@/components/ui/Avatar";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/contexts/ServicesProvider";
import { useUser } from "@/hooks/use-account";
import { useCompanions } from "@/hooks/use-companions";
import { useTastingMutation } from "@/hooks/use-tastings";
import { inviteGuests } from "@/lib/api/tastings";
import { PALETTES } from "@/theme/tokens";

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
      <Card className="items-center gap-1">
        <View
          accessible
          role="img"
          aria-label="QR code for joining"
          className="mb-1 overflow-hidden rounded-xl"
        >
          <QRCode
            value={shareUrl}
            size={176}
            quietZone={14}
            color={PALETTES.light.onPrimaryContainer}
          />
        </View>
        <Text
          selectable
          variant="title"
          aria-label={[...code].join(" ")}
          className="tracking-[4px]"
        >
          {code}
        </Text>
        <Text variant="secondary" className="text-center">
          Scan it, or tap Join on the Tastings tab.
        </Text>
      </Card>
      {isHost && <CompanionList tasting={tasting} />}
    </BottomSheet>
  );
}
