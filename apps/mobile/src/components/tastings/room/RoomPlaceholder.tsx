import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Skeleton } from "@/components/ui/Skeleton";
import { useRoomClient } from "@/contexts/TastingsProvider";
import type { RoomClosure } from "@/lib/tastings/room-client";
import { returnToTastings } from "./RoomActions";

const CLOSURE_TEXTS: Record<RoomClosure, { title: string; message: string }> = {
  cancelled: {
    title: "This tasting is off",
    message: "It has been cancelled. There’s always another bottle.",
  },
  removed: { title: "You’ve left the table", message: "You’re no longer part of this tasting." },
  not_found: {
    title: "We couldn’t find this tasting",
    message: "It may have been cancelled, or you’re no longer on its guest list.",
  },
};

interface RoomPlaceholderProps {
  closure: RoomClosure | null;
  isReconnecting: boolean;
}

/** The content of a room that is closed, unreachable or loading. */
export function RoomPlaceholder({ closure, isReconnecting }: RoomPlaceholderProps): ReactNode {
  const client = useRoomClient();
  if (closure) {
    return (
      <EmptyState icon="calendar-remove-outline" {...CLOSURE_TEXTS[closure]}>
        <Button label="Back to tastings" onPress={returnToTastings} />
      </EmptyState>
    );
  }
  if (isReconnecting) {
    return (
      <EmptyState
        icon="sync"
        title="Reconnecting…"
        message="We can’t reach the table yet. You’ll be seated as soon as we can."
      >
        <Button variant="tonal" label="Try again" onPress={() => client.checkConnection()} />
      </EmptyState>
    );
  }
  return (
    <>
      <Skeleton className="h-28 rounded-xl" />
      <Skeleton className="h-64 rounded-xl" />
      <Skeleton className="h-32 rounded-xl" />
    </>
  );
}
