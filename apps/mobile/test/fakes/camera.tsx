import { useEffect, useImperativeHandle } from "react";
import { View } from "react-native";
import type { CameraPreviewProps } from "@/lib/device/camera";

export const CAPTURED_PHOTO_URI = "file:///cache/captured.jpg";

/** Show a QR code with `fireEvent(screen.getByTestId("camera-preview"), "qrCode", text)`. */
export function createFakeCameraService() {
  const capturePhoto = jest.fn(async (): Promise<string | null> => CAPTURED_PHOTO_URI);

  function Preview({ ref, onReady, ...previewProps }: CameraPreviewProps) {
    useImperativeHandle(ref, () => ({ capturePhoto }));
    useEffect(() => onReady?.(), [onReady]);
    return <View testID="camera-preview" {...previewProps} />;
  }

  return {
    requestPermission: jest.fn(async () => true),
    openSettings: jest.fn(async () => {}),
    capturePhoto,
    Preview,
  };
}
