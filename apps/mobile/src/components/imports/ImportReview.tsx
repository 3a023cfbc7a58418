import type { ImportResult } from "@corkwell/schemas/imports";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import { useConfirmImport, useImportPreview } from "@/hooks/use-imports";
import { ApiError, hasErrorCode } from "@/lib/api/api-error";
import { getErrorMessage } from "@/lib/api/error-messages";
import type { ImportRequest } from "@/lib/api/imports";
import { formatCount } from "@/lib/format-count";
import { IMPORT_ERROR_MESSAGES } from "@/lib/imports/import-text";
import { openPaywall } from "@/lib/navigation";
import { ImportPreview } from "./ImportPreview";
import { ImportProgress, ProgressState } from "./ImportProgress";

interface ImportReviewProps {
  request: ImportRequest;
  onChange(request: ImportRequest): void;
  onChooseFile(): void;
  onClose(): void;
}

export function ImportReview({
  request,
  onChange,
  onChooseFile,
  onClose,
}: ImportReviewProps): ReactNode {
  const showSnackbar = useSnackbar();
  const preview = useImportPreview(request);
  const confirmation = useConfirmImport();
  useHardwareBack(useIsFocused() ? onClose : undefined);
  const header = <StackHeader title="Check your import" icon="close" onBack={onClose} />;

  function confirmImport(): void {
    confirmation.mutate(request, {
      onSuccess: onClose,
      onError(error) {
        if (hasErrorCode(error, "bottle_limit_reached")) openPaywall("bottle_limit_reached");
        else showSnackbar({ message: getErrorMessage(error, IMPORT_ERROR_MESSAGES) });
      },
    });
  }

  function getMainAction(result: ImportResult): { label: string; onPress(): void } {
    if (result.excessBottleCount > 0)
      return { label: "See larger plans", onPress: () => openPaywall("bottle_limit_reached") };
    if (result.bottleCount > 0)
      return {
        label: `Import ${formatCount(result.bottleCount, "bottle")}`,
        onPress: confirmImport,
      };
    if (result.updatedCount > 0)
      return {
        label: `Update ${formatCount(result.updatedCount, "wine")}`,
        onPress: confirmImport,
      };
    return { label: "Choose another file", onPress: onChooseFile };
  }

  if (preview.error) {
    const isFileError =
      preview.error instanceof ApiError && preview.error.code in IMPORT_ERROR_MESSAGES;
    return (
      <Screen header={header}>
        <EmptyState
          icon="file-alert-outline"
          title="We couldn’t read that file"
          message={getErrorMessage(preview.error, IMPORT_ERROR_MESSAGES)}
        >
          {isFileError ? (
            <Button label="Choose another file" onPress={onChooseFile} />
          ) : (
            <Button label="Try again" onPress={() => preview.refetch()} />
          )}
        </EmptyState>
      </Screen>
    );
  }
  if (!preview.data)
    return (
      <Screen header={header}>
        <ProgressState title="Reading your file" detail={request.file.name} />
      </Screen>
    );
  if (confirmation.isPending)
    return (
      <Screen header={header}>
        <ImportProgress wineCount={preview.data.wineCount} />
      </Screen>
    );
  return (
    <Screen
      header={header}
      footer={
        <Button {...getMainAction(preview.data)} loading={preview.isFetching} className="flex-1" />
      }
    >
      <ImportPreview request={request} result={preview.data} onChange={onChange} />
    </Screen>
  );
}
