import { CURRENCIES } from "@corkwell/domain/money";
import type { ReactNode } from "react";
import { PickerSheet } from "@/components/ui/PickerSheet";

const COMMON_CURRENCIES = ["EUR", "USD", "GBP", "CHF", "CAD", "AUD", "JPY"];

interface CurrencySheetProps {
  visible: boolean;
  currency: string;
  onSelect(currency: string): void;
  onClose(): void;
}

export function CurrencySheet({ currency, ...sheetProps }: CurrencySheetProps): ReactNode {
  const codes = [...new Set([currency, ...COMMON_CURRENCIES, ...CURRENCIES])];
  return (
    <PickerSheet
      title="Currency"
      options={codes.map((code) => ({ value: code, label: code }))}
      value={currency}
      {...sheetProps}
    />
  );
}
