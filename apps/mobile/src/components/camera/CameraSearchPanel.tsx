import type { ReactNode } from "react";
import { View } from "react-native";
import { BottleRow } from "@/components/cellar/BottleRow";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { showFoundBottle, type CameraSearch } from "@/hooks/use-camera-search";
import { useBottles } from "@/hooks/use-cellar";
import type { LabelPhoto } from "@/hooks/use-label-request";
import { getErrorMessage } from "@/lib/api/error-messages";
import { CameraPanel } from "./CameraPanel";

interface CameraSearchPanelProps extends CameraSearch {
  onAddWine(photo: LabelPhoto): void;
}

export function CameraSearchPanel({
  stage,
  attempt,
  searchPhoto,
  resetSearch,
  onAddWine,
}: CameraSearchPanelProps): ReactNode {
  const bottles = useBottles();

  if (attempt?.status === "error") {
    return (
      <CameraPanel
        title="That search didn’t work"
        message={getErrorMessage(attempt.error)}
        onRetake={resetSearch}
      >
        <Button
          label="Try again"
          className="flex-1"
          onPress={() => void searchPhoto(attempt.photo)}
        />
      </CameraPanel>
    );
  }
  if (attempt?.status !== "success") {
    return (
      <CameraPanel
        isBusy
        title={stage === "uploading" ? "Sending your photo…" : "Searching your cellar…"}
        message="Searching never uses up a scan."
        onRetake={resetSearch}
      />
    );
  }

  const candidates = attempt.result.candidateBottleIds.flatMap(
    (bottleId) => bottles.find((bottle) => bottle.id === bottleId) ?? [],
  );
  const addButton = (
    <Button label="Add this wine" className="flex-1" onPress={() => onAddWine(attempt.photo)} />
  );
  if (candidates.length === 0) {
    return (
      <CameraPanel
        title="No match in your cellar"
        message="Add it from this photo, or move closer and try again."
        onRetake={resetSearch}
      >
        {addButton}
      </CameraPanel>
    );
  }
  return (
    <BottomSheet
      visible
      title={candidates.length === 1 ? "Is it this one?" : "Is it one of these?"}
      onClose={resetSearch}
      footer={
        <>
          <Button variant="tonal" label="Retake" className="flex-1" onPress={resetSearch} />
          {addButton}
        </>
      }
    >
      <Text variant="secondary">Check the name and the vintage against your label.</Text>
      <View className="overflow-hidden rounded-xl">
        {candidates.map((bottle) => (
          <BottleRow key={bottle.id} bottle={bottle} onPress={() => showFoundBottle(bottle.id)} />
        ))}
      </View>
    </BottomSheet>
  );
}
