import type { ReactNode } from "react";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { useServices } from "@/contexts/ServicesProvider";
import { useSnackbar } from "@/contexts/SnackbarProvider";

interface PhotoSheetProps {
  visible: boolean;
  hasPhoto: boolean;
  /** Receives null when the photo is removed. */
  onChange(photoUri: string | null): void;
  onClose(): void;
}

export function PhotoSheet({ visible, hasPhoto, onChange, onClose }: PhotoSheetProps): ReactNode {
  const { camera, photos } = useServices();
  const showSnackbar = useSnackbar();

  async function takePhoto(): Promise<string | null> {
    if (await camera.requestPermission()) return photos.takePhoto();
    showSnackbar({
      message: "Corkwell isn’t allowed to use the camera.",
      action: { label: "Settings", onPress: () => camera.openSettings() },
    });
    return null;
  }

  async function selectPhoto(getPhotoUri: () => Promise<string | null>): Promise<void> {
    onClose();
    try {
      const photoUri = await getPhotoUri();
      if (photoUri) onChange(photoUri);
    } catch {
      showSnackbar({ message: "We couldn’t open that photo. Try another." });
    }
  }

  function removePhoto(): void {
    onClose();
    onChange(null);
  }

  return (
    <BottomSheet visible={visible} title="Label photo" onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="camera-outline"
          title="Take a photo"
          onPress={() => selectPhoto(takePhoto)}
        />
        <ListRow
          icon="image-outline"
          title="Choose from your photos"
          onPress={() => selectPhoto(photos.pickPhoto)}
        />
        {hasPhoto && (
          <ListRow
            icon="trash-can-outline"
            title="Remove photo"
            destructive
            onPress={removePhoto}
          />
        )}
      </ListGroup>
    </BottomSheet>
  );
}
