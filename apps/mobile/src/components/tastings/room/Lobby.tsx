import type { Tasting } from "@corkwell/schemas/tastings";
import { differenceInHours } from "date-fns/differenceInHours";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { HeroCard } from "@/components/ui/HeroCard";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Screen } from "@/components/ui/Screen";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Text } from "@/components/ui/Text";
import { useConfirm } from "@/contexts/ConfirmProvider";
import { useUser } from "@/hooks/use-account";
import { useTasting, useTastingMutation } from "@/hooks/use-tastings";
import { startTasting } from "@/lib/api/tastings";
import { formatCount } from "@/lib/format-count";
import { formatStart } from "@/lib/tastings/tasting-text";
import { FlightWineSummary } from "../FlightWineSummary";
import { InviteSheet } from "./InviteSheet";
import { MemberGrid } from "./MemberGrid";
import { RoomActions } from "./RoomActions";
import { RoomHeader } from "./RoomHeader";

/** Starting at least this long before `startsAt` needs a confirmation. */
const EARLY_START_HOURS = 3;

function DetailRow({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={18} color="gold" />
      <Text className="flex-1">{text}</Text>
    </View>
  );
}

function ArrivalsCard({ tasting }: { tasting: Tasting }): ReactNode {
  const people = [
    ...tasting.members.map((member) => ({
      ...member,
      status: member.connected ? "Here" : "Coming",
    })),
    ...tasting.invitees.map(({ id, displayName }) => ({
      userId: id,
      displayName,
      connected: false,
      status: "Invited",
    })),
  ];
  const arrivedCount = people.filter(({ connected }) => connected).length;
  return (
    <Card className="gap-3">
      <SectionTitle title="Who’s here" detail={`${arrivedCount} of ${people.length} arrived`} />
      <MemberGrid
        members={people}
        showsStatus
        describeStatus={({ status }) => status}
        renderBadge={({ displayName, connected }) => (
          <View>
            <Avatar
              name={displayName}
              size={44}
              className={connected ? undefined : "bg-surface-variant"}
            />
            {connected && (
              <View className="absolute -bottom-0.5 -right-0.5 h-4 w-4 rounded-full border-2 border-surface bg-ready" />
            )}
          </View>
        )}
      />
    </Card>
  );
}

function FlightCard({ tasting, isHost }: { tasting: Tasting; isHost: boolean }): ReactNode {
  const isDisclosed = isHost && tasting.blind;
  const disclosedWines = useTasting(tasting.id, isDisclosed).data?.wines;
  const wines = isDisclosed && disclosedWines ? disclosedWines : tasting.wines;
  return (
    <Card className="gap-3">
      <SectionTitle
        title="The flight"
        detail={isDisclosed ? "Hidden from guests" : formatCount(tasting.wineCount, "wine")}
      />
      {wines.map((wine) => (
        <View key={wine.id} className="flex-row">
          <FlightWineSummary wine={wine} />
        </View>
      ))}
    </Card>
  );
}

export function Lobby({
  tasting,
  isReconnecting,
}: {
  tasting: Tasting;
  isReconnecting: boolean;
}): ReactNode {
  const confirm = useConfirm();
  const [isInviting, setIsInviting] = useState(false);
  const start = useTastingMutation((api) => startTasting(api, tasting.id));
  const isHost = useUser().id === tasting.hostId;
  const hostName =
    tasting.members.find(({ userId }) => userId === tasting.hostId)?.displayName ?? "the host";

  async function confirmStart(): Promise<void> {
    const canStart =
      differenceInHours(tasting.startsAt, new Date()) < EARLY_START_HOURS ||
      (await confirm({
        title: "Start early?",
        message: `It’s planned for ${formatStart(tasting.startsAt)}. Once it starts, the flight can’t be changed.`,
        confirmLabel: "Start now",
      }));
    if (canStart) start.mutate();
  }

  const hostFooter = (
    <>
      <Button
        variant="tonal"
        icon="account-plus-outline"
        label="Invite"
        onPress={() => setIsInviting(true)}
        className="px-5"
      />
      <Button
        icon="glass-wine"
        label="Start tasting"
        loading={start.isPending}
        onPress={confirmStart}
        className="flex-1"
      />
    </>
  );
  const guestFooter = (
    <View className="min-h-12 flex-1 flex-row items-center justify-center gap-2">
      <Icon name="timer-sand" size={20} color="muted" />
      <Text className="shrink text-muted">{`Waiting for ${hostName} to start`}</Text>
    </View>
  );

  return (
    <Screen
      header={
        <RoomHeader
          title="Lobby"
          tasting={tasting}
          isReconnecting={isReconnecting}
          onShowCode={() => setIsInviting(true)}
        />
      }
      footer={isHost ? hostFooter : guestFooter}
      offlineMessage={null}
    >
      <HeroCard className="gap-1.5">
        <Text variant="overline">{tasting.blind ? "Blind tasting" : "Tasting"}</Text>
        <Text role="heading" variant="title" className="mb-1">
          {tasting.name}
        </Text>
        <DetailRow icon="calendar-blank-outline" text={formatStart(tasting.startsAt)} />
        {tasting.placeName ? (
          <DetailRow icon="map-marker-outline" text={tasting.placeName} />
        ) : null}
        <DetailRow icon="account-outline" text={`Hosted by ${isHost ? "you" : hostName}`} />
      </HeroCard>
      <ArrivalsCard tasting={tasting} />
      <FlightCard tasting={tasting} isHost={isHost} />
      <RoomActions tasting={tasting} />
      {isInviting && <InviteSheet tasting={tasting} onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
