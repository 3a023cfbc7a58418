import type { ImportColumn, ImportField } from "@corkwell/schemas/imports";
import { useState, type ReactNode } from "react";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { PickerSheet } from "@/components/ui/PickerSheet";
import { IMPORT_FIELD_LABELS } from "@/lib/imports/import-text";

const FIELD_OPTIONS = Object.entries(IMPORT_FIELD_LABELS).map(([field, label]) => ({
  value: field as ImportField,
  label,
}));

interface ColumnMappingProps {
  columns: ImportColumn[];
  /** The user's latest choices, which `columns` lacks while the preview reloads. */
  chosenFields: ImportField[] | undefined;
  onChange(fields: ImportField[]): void;
}

export function ColumnMapping({ columns, chosenFields, onChange }: ColumnMappingProps): ReactNode {
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const fields = chosenFields ?? columns.map(({ field }) => field);
  return (
    <>
      <ListGroup footer="Tap a column to change how we read it.">
        {columns.map(({ header, sample }, index) =>
          sample ? (
            <ListRow
              key={index}
              title={header || `Column ${index + 1}`}
              description={sample}
              value={IMPORT_FIELD_LABELS[fields[index] ?? "ignored"]}
              onPress={() => setEditedIndex(index)}
            />
          ) : null,
        )}
      </ListGroup>
      <PickerSheet
        visible={editedIndex !== null}
        title="Read this column as"
        options={FIELD_OPTIONS}
        value={fields[editedIndex ?? 0] ?? null}
        onSelect={(chosenField) =>
          onChange(fields.map((field, index) => (index === editedIndex ? chosenField : field)))
        }
        onClose={() => setEditedIndex(null)}
      />
    </>
  );
}
