import type { Person } from "@corkwell/schemas/common";
import type { Tasting } from "@corkwell/schemas/tastings";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { Avatar } from "@/components/ui/Avatar";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { useConfirm } from "@/contexts/ConfirmProvider";
import { useUser } from "@/hooks/use-account";
import { useTastingMutation } from "@/hooks/use-tastings";
import { cancelTasting, removeMember } from "@/lib/api/tastings";

export function returnToTastings(): void {
  router.dismissTo("/tastings");
}

function GuestRow({ tasting, guest }: { tasting: Tasting; guest: Person }): ReactNode {
  const confirm = useConfirm();
  const removal = useTastingMutation((api) => removeMember(api, tasting.id, guest.id));

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${guest.displayName}?`,
      message: "Their scores and notes leave with them, and the code won’t let them back in.",
      confirmLabel: "Remove",
      destructive: true,
    });
    if (isConfirmed) removal.mutate();
  }

  return (
    <ListRow
      title={guest.displayName}
      description={tasting.invitees.includes(guest) ? "Invited" : undefined}
      leading={<Avatar name={guest.displayName} />}
      trailing={
        <Button
          variant="text"
          size="small"
          label="Remove"
          accessibilityLabel={`Remove ${guest.displayName}`}
          loading={removal.isPending}
          onPress={confirmRemoval}
        />
      }
    />
  );
}

function HostActions({ tasting }: { tasting: Tasting }): ReactNode {
  const confirm = useConfirm();
  const [isManagingGuests, setIsManagingGuests] = useState(false);
  const cancellation = useTastingMutation((api) => cancelTasting(api, tasting.id), {
    onSuccess: returnToTastings,
  });
  const guests = tasting.members
    .filter(({ userId }) => userId !== tasting.hostId)
    .map(({ userId, displayName }) => ({ id: userId, displayName }))
    .concat(tasting.invitees);

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Cancel this tasting?",
      message:
        "It disappears for everyone, along with any scores and notes. There will be no recap.",
      confirmLabel: "Call it off",
      cancelLabel: "Keep it",
      destructive: true,
    });
    if (isConfirmed) cancellation.mutate();
  }

  return (
    <>
      <ListGroup>
        {tasting.status === "draft" && (
          <ListRow
            icon="pencil-outline"
            title="Edit tasting"
            onPress={() => router.push(`/tastings/${tasting.id}/edit`)}
          />
        )}
        {guests.length > 0 && (
          <ListRow
            icon="account-multiple-outline"
            title="Manage guests"
            onPress={() => setIsManagingGuests(true)}
          />
        )}
        <ListRow
          destructive
          icon="calendar-remove-outline"
          title="Cancel tasting"
          onPress={confirmCancellation}
        />
      </ListGroup>
      <BottomSheet
        visible={isManagingGuests}
        title="Guests"
        onClose={() => setIsManagingGuests(false)}
      >
        <ListGroup>
          {guests.length === 0 && <ListRow title="It’s just you for now." />}
          {guests.map((guest) => (
            <GuestRow key={guest.id} tasting={tasting} guest={guest} />
          ))}
        </ListGroup>
      </BottomSheet>
    </>
  );
}

function GuestActions({ tasting }: { tasting: Tasting }): ReactNode {
  const confirm = useConfirm();
  const userId = useUser().id;
  const departure = useTastingMutation((api) => removeMember(api, tasting.id, userId), {
    onSuccess: returnToTastings,
  });

  async function confirmDeparture(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Leave this tasting?",
      message:
        tasting.status === "live"
          ? "Your scores and notes leave with you. Just heading home early? Close this screen instead, and you’ll still get your recap."
          : "You can come back with the code.",
      confirmLabel: "Leave",
      cancelLabel: "Stay",
      destructive: true,
    });
    if (isConfirmed) departure.mutate();
  }

  return (
    <ListGroup>
      <ListRow destructive icon="exit-to-app" title="Leave tasting" onPress={confirmDeparture} />
    </ListGroup>
  );
}

export function RoomActions({ tasting }: { tasting: Tasting }): ReactNode {
  const isHost = useUser().id === tasting.hostId;
  return isHost ? <HostActions tasting={tasting} /> : <GuestActions tasting={tasting} />;
}
