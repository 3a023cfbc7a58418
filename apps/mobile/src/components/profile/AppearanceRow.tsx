import { useState, type ReactNode } from "react";
import { ListRow } from "@/components/ui/ListRow";
import { PickerSheet } from "@/components/ui/PickerSheet";
import { useAppearance } from "@/contexts/AppearanceProvider";
import { APPEARANCE_PREFERENCES } from "@/lib/device/appearance";

const LABELS = { system: "Automatic", light: "Light", dark: "Dark" };
const OPTIONS = APPEARANCE_PREFERENCES.map((value) => ({ value, label: LABELS[value] }));

export function AppearanceRow(): ReactNode {
  const { preference, savePreference } = useAppearance();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <ListRow
        icon="theme-light-dark"
        title="Appearance"
        value={LABELS[preference]}
        onPress={() => setIsPickerVisible(true)}
      />
      <PickerSheet
        title="Appearance"
        visible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        options={OPTIONS}
        value={preference}
        onSelect={savePreference}
      />
    </>
  );
}
