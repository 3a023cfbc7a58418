import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native-paper";
import { ListRow } from "@/components/ui/ListRow";
import { useApi } from "@/contexts/AccountProvider";
import { useServices } from "@/contexts/ServicesProvider";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import { getErrorMessage } from "@/lib/api/error-messages";
import { downloadPersonalData } from "@/lib/api/membership";

export function DownloadDataRow(): ReactNode {
  const api = useApi();
  const { sharing } = useServices();
  const showSnackbar = useSnackbar();
  const download = useMutation({
    async mutationFn() {
      const text = JSON.stringify(await downloadPersonalData(api), null, 2);
      await sharing.shareTextFile({
        name: "corkwell-data.json",
        text,
        mimeType: "application/json",
      });
    },
    onError: (error) => showSnackbar({ message: getErrorMessage(error) }),
  });
  return (
    <ListRow
      icon="tray-arrow-down"
      title="Download my data"
      trailing={download.isPending && <ActivityIndicator size={20} />}
      onPress={download.isPending ? undefined : download.mutate}
    />
  );
}
