import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native-paper";
import { Button } from "@/components/ui/Button";
import { HeroCard } from "@/components/ui/HeroCard";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { Text } from "@/components/ui/Text";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import { useExportCellar, useLatestImport } from "@/hooks/use-imports";
import { getErrorMessage } from "@/lib/api/error-messages";
import { LatestImportCard } from "./LatestImportCard";

const SOURCES = [
  {
    icon: "database-outline",
    title: "CellarTracker",
    description: "Export My Cellar from its website",
  },
  {
    icon: "fruit-grapes-outline",
    title: "Vivino",
    description: "Export your data and use cellar.csv",
  },
  { icon: "fridge-outline", title: "InVintory", description: "Export your collection" },
  {
    icon: "table-large",
    title: "Your own spreadsheet",
    description: "Excel, CSV or TSV, with a header row",
  },
] as const;

export function ImportStart({ onChooseFile }: { onChooseFile(): void }): ReactNode {
  const showSnackbar = useSnackbar();
  const latestImport = useLatestImport();
  const cellarExport = useExportCellar();

  function exportCellar(): void {
    if (cellarExport.isPending) return;
    cellarExport.mutate(undefined, {
      onError: (error) => showSnackbar({ message: getErrorMessage(error) }),
    });
  }

  return (
    <Screen
      header={<StackHeader title="Import and export" />}
      footer={
        <Button
          icon="file-upload-outline"
          label="Choose a file"
          onPress={onChooseFile}
          className="flex-1"
        />
      }
    >
      {latestImport ? (
        <LatestImportCard record={latestImport} />
      ) : (
        <HeroCard className="gap-2">
          <Text variant="overline">No retyping</Text>
          <Text variant="title">Bring your cellar</Text>
          <Text>
            We fill in missing colours, grapes and drinking windows. You see everything before a
            bottle is added.
          </Text>
        </HeroCard>
      )}
      <ListGroup title="Import from">
        {SOURCES.map((source) => (
          <ListRow key={source.title} {...source} onPress={onChooseFile} />
        ))}
      </ListGroup>
      <ListGroup
        title="Export"
        footer="Edit the file in a spreadsheet and import it again to update many wines at once."
      >
        <ListRow
          icon="file-download-outline"
          title="Export my cellar"
          description="Every wine, as a CSV file"
          trailing={cellarExport.isPending && <ActivityIndicator size={20} />}
          onPress={exportCellar}
        />
      </ListGroup>
    </Screen>
  );
}
