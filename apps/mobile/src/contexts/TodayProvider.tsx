import { useCallback, useEffect, type PropsWithChildren, type ReactNode } from "react";
import { useUpdateUser, useUser } from "@/hooks/use-account";
import { useBottles, useIsCellarLoaded } from "@/hooks/use-cellar";
import { useDailyPick } from "@/hooks/use-daily-pick";
import { useSignOutCleanup } from "@/hooks/use-sign-out";
import { getDeviceTimeZone } from "@/lib/locale";
import { openTab } from "@/lib/today/navigation";
import { buildWidgetTimeline } from "@/widgets/widget-timeline";
import { useServices } from "./ServicesProvider";

type PickQuery = ReturnType<typeof useDailyPick>;

/** Compares the time zones after each fetch of the pick, which follows every return to the foreground. */
function useTimeZoneSync({ dataUpdatedAt, refetch }: PickQuery): void {
  const storedTimeZone = useUser().timeZone;
  const { mutate: updateUser } = useUpdateUser();
  useEffect(() => {
    if (dataUpdatedAt === 0) return;
    const timeZone = getDeviceTimeZone();
    if (timeZone !== storedTimeZone) updateUser({ timeZone }, { onSuccess: () => refetch() });
  }, [dataUpdatedAt, storedTimeZone, updateUser, refetch]);
}

function useWidgetSync({ data: pick }: PickQuery): void {
  const { widgets } = useServices();
  const loadedBottles = useBottles();
  const bottles = useIsCellarLoaded() ? loadedBottles : undefined;
  useEffect(() => {
    void widgets.publishTimeline(buildWidgetTimeline({ pick, bottles }, new Date()));
  }, [widgets, pick, bottles]);
  useSignOutCleanup(
    useCallback(() => widgets.publishTimeline(buildWidgetTimeline(null, new Date())), [widgets]),
  );
}

function useReminderLifecycle(): void {
  const { notifications } = useServices();
  useEffect(() => notifications.subscribeToReminderPress(() => openTab("/today")), [notifications]);
  useSignOutCleanup(notifications.cancelReminder);
}

/** Keeps the pick, the widgets and the reminder current, whichever screen is open. */
export function TodayProvider({ children }: PropsWithChildren): ReactNode {
  // The first request fixes the day's pick, so it waits for the onboarding quiz.
  const pickQuery = useDailyPick({ enabled: useUser().tourDone });
  useTimeZoneSync(pickQuery);
  useWidgetSync(pickQuery);
  useReminderLifecycle();
  return children;
}
