import { useQueryClient } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { CurrencySheet } from "@/components/cellar/CurrencySheet";
import { ListRow } from "@/components/ui/ListRow";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import { useUpdateUser, useUser } from "@/hooks/use-account";
import { getErrorMessage } from "@/lib/api/error-messages";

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
      <CurrencySheet
        visible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        currency={user.currency}
        onSelect={saveCurrency}
      />
    </>
  );
}
