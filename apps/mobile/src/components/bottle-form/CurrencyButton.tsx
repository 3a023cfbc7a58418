import { useState, type ReactNode } from "react";
import { CurrencySheet } from "@/components/cellar/CurrencySheet";
import { Chip } from "@/components/ui/Chip";

interface CurrencyButtonProps {
  currency: string;
  onChange(currency: string): void;
}

export function CurrencyButton({ currency, onChange }: CurrencyButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={currency}
        accessibilityLabel={`Currency, ${currency}`}
        onPress={() => setIsOpen(true)}
        className="-mr-2"
      />
      <CurrencySheet
        visible={isOpen}
        currency={currency}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
