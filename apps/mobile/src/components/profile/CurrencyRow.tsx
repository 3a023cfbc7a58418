import { CURRENCIES } from "@corkwell/domain/money";
import { useState, type ReactNode } from "react";
import { ListRow } from "@/components/ui/ListRow";
import { PickerSheet } from "@/components/ui/PickerSheet";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import { useUpdateUser, useUser } from "@/hooks/use-account";
import { getErrorMessage } from "@/lib/api/error-messages";
import { useQueryClient } from "@tanstack/react-query";

const OPTIONS = CURRENCIES.map((currency) => ({ value: currency, label: currency }));

export function CurrencyRow(): ReactNode {
  const user = useUser();
  const userUpdate = useUpdateUser();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function saveCurrency(currency: string): void {
    userUpdate.mutate(
      { currency },
      {
        onSuccess: () => queryClient.invalidateQueries(),
        onError: (error) => showSnackbar({ message: getErrorMessage(error) }),
      },
    );
  }

  return (
    <>
      <ListRow
        icon="cash-multiple"
        title="Currency"
        value={user.currency}
        onPress={() => setIsPickerVisible(true)}
      />
      <PickerSheet
        title="Currency"
        visible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        options={OPTIONS}
        value={user.currency}
        onSelect={saveCurrency}
      />
    </>
  );
}
