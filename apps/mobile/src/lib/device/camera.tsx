import { Camera, CameraView } from "expo-camera";
import { useImperativeHandle, useRef, type ComponentType, type ReactNode, type Ref } from "react";
import { Linking, StyleSheet } from "react-native";
import { compressPhoto } from "./photo-picker";

export interface CameraHandle {
  /** Returns the URI of a compressed JPEG, or null if no photo was taken. */
  capturePhoto(): Promise<string | null>;
}

export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  isTorchOn?: boolean;
  onReady?(): void;
  onError?(): void;
  /** Called repeatedly while a QR code is in view. */
  onQrCode?(text: string): void;
}

export interface CameraService {
  /** Asks if the user has not decided yet. Returns true if the permission is granted. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Fills its parent. Only one can be mounted at a time. */
  Preview: ComponentType<CameraPreviewProps>;
}

function CameraPreview({
  ref,
  isTorchOn,
  onReady,
  onError,
  onQrCode,
}: CameraPreviewProps): ReactNode {
  const viewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const picture = await viewRef.current?.takePictureAsync();
      return picture ? compressPhoto(picture) : null;
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={onQrCode && (({ data }) => onQrCode(data))}
    />
  );
}

export function createCameraService(): CameraService {
  return {
    requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
    openSettings: () => Linking.openSettings(),
    Preview: CameraPreview,
  };
}
