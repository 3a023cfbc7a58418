import type { ImportRecord } from "@corkwell/schemas/imports";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { HeroCard } from "@/components/ui/HeroCard";
import { Text } from "@/components/ui/Text";
import { useConfirm } from "@/contexts/ConfirmProvider";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import { useUndoImport } from "@/hooks/use-imports";
import { getErrorMessage } from "@/lib/api/error-messages";
import { formatDay, joinDetails } from "@/lib/cellar/wine-text";
import { describeImport } from "@/lib/imports/import-text";

export function LatestImportCard({ record }: { record: ImportRecord }): ReactNode {
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const importUndo = useUndoImport();

  async function undoImport(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Undo this import?",
      message:
        "The bottles it added leave your cellar, with any photos and notes you gave them, and the wines it changed go back. Your ratings stay.",
      confirmLabel: "Undo",
      destructive: true,
    });
    if (!isConfirmed) return;
    try {
      await importUndo.mutateAsync(record.id);
      showSnackbar({ message: "Import undone" });
    } catch (error) {
      showSnackbar({ message: getErrorMessage(error) });
    }
  }

  return (
    <HeroCard className="gap-2">
      <Text variant="overline">{joinDetails("Latest import", formatDay(record.createdAt))}</Text>
      <Text role="heading" variant="title">
        {describeImport(record)}
      </Text>
      <View className="mt-2 flex-row flex-wrap gap-2">
        <Button label="See my cellar" size="small" onPress={() => router.dismissTo("/")} />
        <Button
          label="Undo import"
          size="small"
          variant="tonal"
          loading={importUndo.isPending}
          onPress={undoImport}
        />
      </View>
    </HeroCard>
  );
}
