import { Image } from "expo-image";
import { useIsFocused } from "expo-router";
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useServices } from "@/contexts/ServicesProvider";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import { useCameraPermission } from "@/hooks/use-camera-permission";
import type { CameraHandle } from "@/lib/device/camera";
import { ThemeScope } from "@/theme/ThemeScope";
import { CameraControls, type CameraAction } from "./CameraControls";
import { LabelGuide } from "./LabelGuide";
import { ScanSweep } from "./ScanSweep";

interface LabelCameraProps extends PropsWithChildren {
  title: string;
  hint: string;
  manualAction: CameraAction;
  /** While set, the photo covers the preview and `children` replace the controls. */
  photoUri: string | undefined;
  isReading: boolean;
  onPhoto(photoUri: string): void;
  onPermissionDenied?(): void;
}

export function LabelCamera({
  title,
  hint,
  manualAction,
  photoUri,
  isReading,
  onPhoto,
  onPermissionDenied,
  children,
}: LabelCameraProps): ReactNode {
  const { camera, photos } = useServices();
  const showSnackbar = useSnackbar();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const cameraRef = useRef<CameraHandle>(null);
  const [previewStatus, setPreviewStatus] = useState<"starting" | "ready" | "failed">("starting");
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isAcquiringPhoto, setIsAcquiringPhoto] = useState(false);
  const handleReady = useCallback(() => setPreviewStatus("ready"), []);
  const isDenied = permission.status === "denied";
  const isUnavailable = isDenied || previewStatus === "failed";

  useEffect(() => {
    if (isDenied) onPermissionDenied?.();
  }, [isDenied, onPermissionDenied]);

  async function acquirePhoto(
    getPhotoUri: () => Promise<string | null> | undefined,
  ): Promise<void> {
    setIsAcquiringPhoto(true);
    try {
      const uri = await getPhotoUri();
      if (uri) onPhoto(uri);
    } catch {
      showSnackbar({ message: "We couldn’t get that photo. Please try again." });
    } finally {
      setIsAcquiringPhoto(false);
    }
  }

  const torchButton = previewStatus === "ready" && !photoUri && (
    <IconButton
      icon={isTorchOn ? "flash" : "flash-outline"}
      label={isTorchOn ? "Turn torch off" : "Turn torch on"}
      color={isTorchOn ? "gold" : "foreground"}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <ThemeScope palette="dark" className="flex-1">
      <Screen
        scroll={false}
        offlineMessage={null}
        header={<StackHeader title={title} icon="close" actions={torchButton} />}
      >
        <View className="mx-2 flex-1 overflow-hidden rounded-hero bg-surface">
          {permission.status === "granted" && isFocused && (
            <camera.Preview
              ref={cameraRef}
              isTorchOn={isTorchOn && !photoUri}
              onReady={handleReady}
              onError={() => setPreviewStatus("failed")}
            />
          )}
          {!photoUri && !isUnavailable && <LabelGuide hint={hint} />}
          {!photoUri && isUnavailable && (
            <EmptyState
              icon="camera-off-outline"
              title={isDenied ? "The camera is switched off" : "The camera didn’t start"}
              message="You can still choose a photo from your library."
            >
              {isDenied && <Button label="Open Settings" onPress={permission.openSettings} />}
            </EmptyState>
          )}
          {photoUri ? (
            <View className="absolute inset-0 bg-surface">
              <Image
                accessible
                accessibilityLabel="Your photo"
                source={photoUri}
                style={StyleSheet.absoluteFill}
              />
              {isReading && <ScanSweep />}
            </View>
          ) : null}
        </View>
        <View className="min-h-40 justify-center p-4">
          {photoUri ? (
            children
          ) : (
            <CameraControls
              canCapture={previewStatus === "ready" && !isAcquiringPhoto}
              onCapture={() => void acquirePhoto(() => cameraRef.current?.capturePhoto())}
              onPickPhoto={() => void acquirePhoto(photos.pickPhoto)}
              manualAction={manualAction}
            />
          )}
        </View>
      </Screen>
    </ThemeScope>
  );
}
