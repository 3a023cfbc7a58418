import { MAX_FLIGHT_WINE_COUNT } from "@corkwell/domain/tastings/limits";
import { EMPTY_WINE } from "@corkwell/schemas/tastings";
import { useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { BottlePicker } from "@/components/cellar/BottlePicker";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Text } from "@/components/ui/Text";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import { createFlightEntry, moveEntry, type FlightEntry } from "@/lib/tastings/tasting-form-values";
import { FlightRows } from "./FlightRows";
import { FlightWineSheet } from "./FlightWineSheet";
import { LabelPhotoSheet } from "./LabelPhotoSheet";

type OpenSheet =
  { type: "cellar" | "photo" } | { type: "wine"; entry: FlightEntry; scanMessage?: string };

interface SourceButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

function SourceButton({ icon, label, onPress }: SourceButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="flex-1 items-center gap-1 rounded-xl border border-dashed border-outline px-1 py-3 active:opacity-60"
    >
      <Icon name={icon} color="primary" />
      <Text variant="label" className="text-center text-primary">
        {label}
      </Text>
    </Pressable>
  );
}

interface FlightEditorProps {
  entries: FlightEntry[];
  hasError: boolean;
  onChange(update: (entries: FlightEntry[]) => FlightEntry[]): void;
}

export function FlightEditor({ entries, hasError, onChange }: FlightEditorProps): ReactNode {
  const showSnackbar = useSnackbar();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const isNewEntry = (entry: FlightEntry): boolean => !entries.some(({ key }) => key === entry.key);

  function saveEntry(entry: FlightEntry): void {
    closeSheet();
    if (isNewEntry(entry)) onChange((current) => [...current, entry]);
    else onChange((current) => current.map((other) => (other.key === entry.key ? entry : other)));
  }

  function removeEntry(entry: FlightEntry, index: number): void {
    onChange((current) => current.filter(({ key }) => key !== entry.key));
    const restoreEntry = (): void =>
      onChange((current) => moveEntry([entry, ...current], 0, index));
    showSnackbar({
      message: `Removed ${entry.name}`,
      action: { label: "Undo", onPress: restoreEntry },
    });
  }

  return (
    <View className="gap-2">
      <SectionTitle
        title="The flight"
        detail={entries.length > 1 ? "Drag to reorder" : undefined}
      />
      {entries.length === 0 ? (
        <Text variant="secondary" className="mb-1">
          Add the wines in the order you’ll pour them. Light before bold and dry before sweet works
          well.
        </Text>
      ) : (
        <FlightRows
          entries={entries}
          onReorder={(reorderedEntries) => onChange(() => reorderedEntries)}
          onEdit={(entry) => setSheet({ type: "wine", entry })}
          onRemove={removeEntry}
        />
      )}
      {hasError && <Notice tone="error" message="Add at least one wine to the flight." />}
      {entries.length < MAX_FLIGHT_WINE_COUNT ? (
        <View className="flex-row gap-2">
          <SourceButton
            icon="bottle-wine-outline"
            label="From cellar"
            onPress={() => setSheet({ type: "cellar" })}
          />
          <SourceButton
            icon="camera-outline"
            label="Label photo"
            onPress={() => setSheet({ type: "photo" })}
          />
          <SourceButton
            icon="pencil-outline"
            label="Type it in"
            onPress={() => setSheet({ type: "wine", entry: createFlightEntry(EMPTY_WINE, null) })}
          />
        </View>
      ) : (
        <Notice message={`That’s a full flight: ${MAX_FLIGHT_WINE_COUNT} wines is the most.`} />
      )}

      <BottlePicker
        visible={sheet?.type === "cellar"}
        onSelect={(bottle) => saveEntry(createFlightEntry(bottle, bottle.id))}
        onDismiss={closeSheet}
      />
      {sheet?.type === "photo" && (
        <LabelPhotoSheet
          onScanned={(wine, scanMessage) =>
            setSheet({ type: "wine", entry: createFlightEntry(wine, null), scanMessage })
          }
          onClose={closeSheet}
        />
      )}
      {sheet?.type === "wine" && (
        <FlightWineSheet
          entry={sheet.entry}
          isNew={isNewEntry(sheet.entry)}
          scanMessage={sheet.scanMessage}
          onSave={saveEntry}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
