import { DEFAULT_CELLAR_SORT, type CellarSort } from "@corkwell/domain/cellar-sort";
import type { ReactNode } from "react";
import { PickerSheet } from "@/components/ui/PickerSheet";

const SORTS: (CellarSort & { label: string })[] = [
  { key: "added", direction: "descending", label: "Recently added" },
  { key: "added", direction: "ascending", label: "Longest in the cellar" },
  { key: "drinkBy", direction: "ascending", label: "Drink by, soonest first" },
  { key: "name", direction: "ascending", label: "Name, A to Z" },
  { key: "vintage", direction: "ascending", label: "Vintage, oldest first" },
  { key: "vintage", direction: "descending", label: "Vintage, youngest first" },
];

interface CellarSortSheetProps {
  visible: boolean;
  sort: CellarSort;
  onChange(sort: CellarSort): void;
  onClose(): void;
}

export function CellarSortSheet({
  visible,
  sort,
  onChange,
  onClose,
}: CellarSortSheetProps): ReactNode {
  return (
    <PickerSheet
      visible={visible}
      title="Sort by"
      options={SORTS.map(({ label }, index) => ({ value: index, label }))}
      value={SORTS.findIndex(
        ({ key, direction }) => key === sort.key && direction === sort.direction,
      )}
      onSelect={(index) => onChange(SORTS[index] ?? DEFAULT_CELLAR_SORT)}
      onClose={onClose}
    />
  );
}
