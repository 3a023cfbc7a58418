import type { WineSummary } from "@corkwell/schemas/common";
import type { LabelDraft } from "@corkwell/schemas/scan";
import { EMPTY_WINE } from "@corkwell/schemas/tastings";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/contexts/ServicesProvider";
import { useLabelScan } from "@/hooks/use-label-scan";
import { getErrorMessage } from "@/lib/api/error-messages";

const SCAN_ERROR_MESSAGES = {
  label_unreadable: "We couldn’t read that label.",
  ai_unavailable: "We can’t read labels right now.",
};

function convertDraft(draft: LabelDraft): WineSummary {
  return {
    ...EMPTY_WINE,
    name: draft.name ?? "",
    producer: draft.producer ?? "",
    vintage: draft.vintage,
    region: draft.region ?? "",
    country: draft.country ?? "",
    colour: draft.colour,
    grapes: draft.grapes ?? [],
  };
}

interface LabelPhotoSheetProps {
  /** Also called when the scan fails, with an empty wine that keeps the uploaded photo. */
  onScanned(wine: WineSummary, scanMessage: string): void;
  onClose(): void;
}

export function LabelPhotoSheet({ onScanned, onClose }: LabelPhotoSheetProps): ReactNode {
  const { camera, photos } = useServices();
  const { stage, sendPhoto } = useLabelScan();
  const [failure, setFailure] = useState<"permission" | "photo" | null>(null);

  async function scanPhoto(getPhotoUri: () => Promise<string | null>): Promise<void> {
    const photoUri = await getPhotoUri().catch(() => setFailure("photo"));
    if (!photoUri) return;
    const outcome = await sendPhoto({ photoUri });
    if (outcome.status === "cancelled") return;
    const labelImageKey = outcome.photo.labelImageKey ?? null;
    if (outcome.status === "success") {
      const wine = { ...convertDraft(outcome.result.draft), labelImageKey };
      onScanned(wine, "We read your label. Give it a quick check.");
    } else {
      const reason = getErrorMessage(outcome.error, SCAN_ERROR_MESSAGES);
      onScanned({ ...EMPTY_WINE, labelImageKey }, `${reason} You can type the wine in.`);
    }
  }

  async function takePhoto(): Promise<void> {
    if (await camera.requestPermission()) await scanPhoto(photos.takePhoto);
    else setFailure("permission");
  }

  return (
    <BottomSheet visible title="Add from a label" onClose={onClose}>
      {failure === "permission" && (
        <Notice
          tone="warning"
          message="Corkwell isn’t allowed to use the camera."
          actionLabel="Settings"
          onAction={camera.openSettings}
        />
      )}
      {failure === "photo" && (
        <Notice tone="error" message="We couldn’t open that photo. Try another." />
      )}
      {stage === "idle" ? (
        <ListGroup footer="Your photo shows at the table and on story cards.">
          <ListRow icon="camera-outline" title="Take a photo" onPress={takePhoto} />
          <ListRow
            icon="image-outline"
            title="Choose from your photos"
            onPress={() => scanPhoto(photos.pickPhoto)}
          />
        </ListGroup>
      ) : (
        <View className="items-center gap-3 py-10">
          <ActivityIndicator />
          <Text aria-live="polite" className="text-muted">
            Reading the label…
          </Text>
        </View>
      )}
    </BottomSheet>
  );
}
