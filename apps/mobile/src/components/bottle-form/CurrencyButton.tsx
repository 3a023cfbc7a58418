import { CURRENCIES } from "@corkwell/domain/money";
import { useState, type ReactNode } from "react";
import { Chip } from "@/components/ui/Chip";
import { PickerSheet } from "@/components/ui/PickerSheet";

const COMMON_CURRENCIES = ["EUR", "USD", "GBP", "CHF", "CAD", "AUD", "JPY"];

interface CurrencyButtonProps {
  currency: string;
  onChange(currency: string): void;
}

export function CurrencyButton({ currency, onChange }: CurrencyButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const codes = [...new Set([currency, ...COMMON_CURRENCIES, ...CURRENCIES])];
  return (
    <>
      <Chip
        label={currency}
        accessibilityLabel={`Currency, ${currency}`}
        onPress={() => setIsOpen(true)}
        className="-mr-2"
      />
      <PickerSheet
        visible={isOpen}
        title="Currency"
        options={codes.map((code) => ({ value: code, label: code }))}
        value={currency}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
