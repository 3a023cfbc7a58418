import { useState, type ReactNode } from "react";
import { Switch } from "react-native-paper";
import { ListRow } from "@/components/ui/ListRow";
import { PickerSheet } from "@/components/ui/PickerSheet";
import { useReminder } from "@/hooks/use-reminder";

const DEFAULT_HOUR = 9;

function formatHour(hour: number): string {
  return `${hour}:00 am`;
}

const HOUR_OPTIONS = [7, 8, 9, 10, 11].map((hour) => ({
  value: String(hour),
  label: formatHour(hour),
}));

export function ReminderRow(): ReactNode {
  const { hour, setHour } = useReminder();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <ListRow
        icon="bell-outline"
        title="Morning reminder"
        description={
          hour === null ? "For your Wine of the Day" : `Every day at ${formatHour(hour)}`
        }
        onPress={() => setIsPickerVisible(true)}
        trailing={
          <Switch
            accessibilityLabel="Morning reminder"
            value={hour !== null}
            onValueChange={(isOn) => setHour(isOn ? DEFAULT_HOUR : null)}
          />
        }
      />
      <PickerSheet
        visible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title="Remind me at"
        options={HOUR_OPTIONS}
        value={String(hour)}
        onSelect={(value) => setHour(Number(value))}
      />
    </>
  );
}
