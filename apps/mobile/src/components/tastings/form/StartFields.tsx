import { set } from "date-fns/set";
import { startOfToday } from "date-fns/startOfToday";
import { useState, type ReactNode } from "react";
import {
  DatePickerModal,
  en,
  registerTranslation,
  TimePickerModal,
} from "react-native-paper-dates";
import { FieldRow } from "@/components/ui/FieldRow";
import { SelectField } from "@/components/ui/SelectField";
import { formatStartDay, formatStartTime } from "@/lib/tastings/tasting-text";

registerTranslation("en", en);

interface StartFieldsProps {
  /** An ISO timestamp. */
  value: string;
  onChange(value: string): void;
}

export function StartFields({ value, onChange }: StartFieldsProps): ReactNode {
  const [openPicker, setOpenPicker] = useState<"date" | "time" | null>(null);
  const startsAt = new Date(value);
  const time = { hours: startsAt.getHours(), minutes: startsAt.getMinutes() };
  const closePicker = (): void => setOpenPicker(null);

  function confirmStart(date: Date): void {
    closePicker();
    onChange(date.toISOString());
  }

  return (
    <FieldRow>
      <SelectField
        label="Date"
        value={formatStartDay(startsAt)}
        onPress={() => setOpenPicker("date")}
      />
      <SelectField
        label="Time"
        value={formatStartTime(startsAt)}
        onPress={() => setOpenPicker("time")}
      />
      {openPicker === "date" && (
        <DatePickerModal
          visible
          locale="en"
          mode="single"
          label="Tasting date"
          saveLabel="Done"
          date={startsAt}
          validRange={{ startDate: startOfToday() }}
          onConfirm={({ date = startsAt }) => confirmStart(set(date, { ...time, seconds: 0 }))}
          onDismiss={closePicker}
        />
      )}
      {openPicker === "time" && (
        <TimePickerModal
          visible
          label="Tasting time"
          confirmLabel="Done"
          {...time}
          onConfirm={(newTime) => confirmStart(set(startsAt, newTime))}
          onDismiss={closePicker}
        />
      )}
    </FieldRow>
  );
}
