import { useMutation, useQuery } from "@tanstack/react-query";
import { useServices } from "@/contexts/ServicesProvider";
import { useSnackbar } from "@/contexts/SnackbarProvider";

interface Reminder {
  /** The local hour, or null while the reminder is off. */
  hour: number | null;
  setHour(hour: number | null): void;
}

export function useReminder(): Reminder {
  const { notifications } = useServices();
  const showSnackbar = useSnackbar();
  const { data: scheduledHour = null, refetch } = useQuery({
    queryKey: ["reminder-hour"],
    queryFn: () => notifications.getReminderHour(),
    // The permission can change in the system settings at any time.
    staleTime: 0,
  });

  async function updateSchedule(hour: number | null): Promise<void> {
    if (hour === null) return notifications.cancelReminder();
    if (await notifications.requestPermission()) return notifications.scheduleReminder(hour);
    showSnackbar({
      message: "Allow notifications for Corkwell to get your reminder.",
      action: { label: "Settings", onPress: () => notifications.openSettings() },
    });
  }

  const mutation = useMutation({
    mutationFn: updateSchedule,
    onError: () => showSnackbar({ message: "We couldn’t change your reminder. Please try again." }),
    onSettled: () => refetch(),
  });
  return {
    hour: mutation.isPending ? mutation.variables : scheduledHour,
    setHour: mutation.mutate,
  };
}
