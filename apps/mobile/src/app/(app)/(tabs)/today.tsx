import { format } from "date-fns/format";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { CellarGate } from "@/components/sync/CellarGate";
import { CellarOverview } from "@/components/today/CellarOverview";
import { DailyPickSection } from "@/components/today/DailyPickSection";
import { ReminderRow } from "@/components/today/ReminderRow";
import { IconButton } from "@/components/ui/IconButton";
import { ListGroup } from "@/components/ui/ListGroup";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/TabHeader";
import { useCellarSync, useSyncOnFocus } from "@/hooks/use-cellar";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useDailyPick } from "@/hooks/use-daily-pick";

export default function TodayScreen(): ReactNode {
  const now = useCurrentTime();
  const { refetch: refetchPick } = useDailyPick();
  const { syncNow } = useCellarSync();
  useSyncOnFocus();

  const actions = (
    <>
      <IconButton icon="history" label="Past picks" onPress={() => router.push("/picks")} />
      <IconButton
        icon="bookmark-outline"
        label="Your wishlist"
        onPress={() => router.push("/wishlist")}
      />
    </>
  );
  return (
    <Screen
      header={<TabHeader title="Today" subtitle={format(now, "EEEE d MMMM")} actions={actions} />}
      onRefresh={() => Promise.all([refetchPick(), syncNow()])}
    >
      <DailyPickSection now={now} />
      <CellarGate>
        <CellarOverview currentYear={now.getFullYear()} />
      </CellarGate>
      <ListGroup>
        <ReminderRow />
      </ListGroup>
    </Screen>
  );
}
