import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { LiveRoom } from "@/components/tastings/room/LiveRoom";
import { Lobby } from "@/components/tastings/room/Lobby";
import { RoomPlaceholder } from "@/components/tastings/room/RoomPlaceholder";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useTastingRoom } from "@/hooks/use-tasting-room";

export default function TastingRoomScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { tasting, closure, isConnected, isReconnecting } = useTastingRoom(id);

  if (closure || !tasting) {
    return (
      <Screen header={<StackHeader icon="down" />} offlineMessage={null}>
        <RoomPlaceholder closure={closure} isReconnecting={isReconnecting} />
      </Screen>
    );
  }
  if (tasting.status === "ended") return <Redirect href={`/tastings/${id}/recap`} />;

  const currentWine = tasting.wines.find((wine) => wine.id === tasting.currentWineId);
  if (!currentWine) return <Lobby tasting={tasting} isReconnecting={isReconnecting} />;
  return (
    <LiveRoom
      key={currentWine.id}
      tasting={tasting}
      currentWine={currentWine}
      isConnected={isConnected}
      isReconnecting={isReconnecting}
    />
  );
}
