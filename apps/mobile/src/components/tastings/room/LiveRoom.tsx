import type { Tasting, TastingWine } from "@corkwell/schemas/tastings";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { Pressable } from "react-native";
import { ScoreBadge } from "@/components/cellar/ScoreBadge";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import { useUser } from "@/hooks/use-account";
import { getUserRating } from "@/lib/tastings/room-reducer";
import { FlightWineSummary } from "../FlightWineSummary";
import { HostControls } from "./HostControls";
import { InviteSheet } from "./InviteSheet";
import { RatingCard } from "./RatingCard";
import { RevealCard } from "./RevealCard";
import { RoomActions } from "./RoomActions";
import { RoomHeader } from "./RoomHeader";
import { TableCard } from "./TableCard";
import { WineHeader } from "./WineHeader";

function EarlierWines({
  wines,
  onSelect,
}: {
  wines: TastingWine[];
  onSelect(wineId: string): void;
}): ReactNode {
  const userId = useUser().id;
  if (wines.length === 0) return null;
  return (
    <Card className="gap-3">
      <SectionTitle title="Poured so far" detail="Tap to look back" />
      {wines.map((wine) => {
        const { score } = getUserRating(wine, userId);
        return (
          <Pressable
            key={wine.id}
            role="button"
            onPress={() => onSelect(wine.id)}
            className="flex-row items-center gap-2 active:opacity-60"
          >
            <FlightWineSummary wine={wine} />
            {score !== null && <ScoreBadge score={score} />}
            <Icon name="chevron-right" size={20} color="outline" />
          </Pressable>
        );
      })}
    </Card>
  );
}

function useHostChangeSnackbar(hostId: string | null, message: string): void {
  const showSnackbar = useSnackbar();
  const previousHostId = useRef(hostId);
  useEffect(() => {
    if (previousHostId.current !== hostId) showSnackbar({ message });
    previousHostId.current = hostId;
  }, [hostId, message, showSnackbar]);
}

interface LiveRoomProps {
  tasting: Tasting;
  currentWine: TastingWine;
  isConnected: boolean;
  isReconnecting: boolean;
}

/** Mount it with `key={currentWine.id}`, so that the next wine replaces an earlier one on screen. */
export function LiveRoom({
  tasting,
  currentWine,
  isConnected,
  isReconnecting,
}: LiveRoomProps): ReactNode {
  const [isInviting, setIsInviting] = useState(false);
  const [selectedWineId, setSelectedWineId] = useState(currentWine.id);
  const wine = tasting.wines.find(({ id }) => id === selectedWineId) ?? currentWine;
  const isCurrentWine = wine === currentWine;
  const isHost = useUser().id === tasting.hostId;
  const host = tasting.members.find(({ userId }) => userId === tasting.hostId);
  const hasHostControls = isHost && (isCurrentWine || !wine.revealed);

  useHostChangeSnackbar(
    tasting.hostId,
    isHost ? "You’re the host now." : `${host?.displayName} is the host now.`,
  );

  return (
    <Screen
      key={wine.id}
      header={
        <RoomHeader
          title={tasting.name}
          tasting={tasting}
          isReconnecting={isReconnecting}
          onShowCode={() => setIsInviting(true)}
        />
      }
      footer={
        hasHostControls && <HostControls tasting={tasting} wine={wine} disabled={!isConnected} />
      }
      offlineMessage={null}
    >
      {!isCurrentWine && (
        <Notice
          icon="history"
          message={`The table is on wine ${currentWine.order + 1}.`}
          actionLabel="Catch up"
          onAction={() => setSelectedWineId(currentWine.id)}
        />
      )}
      <WineHeader tasting={tasting} wine={wine} />
      <RatingCard key={wine.id} wine={wine} />
      {wine.revealed ? (
        <RevealCard members={tasting.members} wine={wine} />
      ) : (
        <TableCard members={tasting.members} wine={wine} />
      )}
      {isConnected && !isHost && !host?.connected && (
        <Notice message="The host has stepped away. After 10 minutes, the first guest to have joined takes over." />
      )}
      <EarlierWines
        wines={tasting.wines.filter(({ id, order }) => order < currentWine.order && id !== wine.id)}
        onSelect={setSelectedWineId}
      />
      <RoomActions tasting={tasting} />
      {isInviting && <InviteSheet tasting={tasting} onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
