import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { TastingForm } from "@/components/tastings/form/TastingForm";
import { ErrorState } from "@/components/ui/ErrorState";
import { Screen } from "@/components/ui/Screen";
import { SkeletonList } from "@/components/ui/Skeleton";
import { StackHeader } from "@/components/ui/StackHeader";
import { useTasting } from "@/hooks/use-tastings";
import { editTasting } from "@/lib/api/tastings";
import { navigateBack } from "@/lib/navigation";
import { createFormValues } from "@/lib/tastings/tasting-form-values";
import { TASTING_ERROR_MESSAGES } from "@/lib/tastings/tasting-text";

const TITLE = "Edit tasting";

export default function EditTastingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: tasting, error, refetch } = useTasting(id);

  if (!tasting) {
    return (
      <Screen header={<StackHeader icon="close" title={TITLE} />}>
        {error ? (
          <ErrorState error={error} messages={TASTING_ERROR_MESSAGES} onRetry={refetch} />
        ) : (
          <SkeletonList />
        )}
      </Screen>
    );
  }
  return (
    <TastingForm
      title={TITLE}
      submitLabel="Save changes"
      createInitialValues={() => createFormValues(tasting)}
      saveTasting={(api, input) => editTasting(api, id, input)}
      onSaved={navigateBack}
    />
  );
}
