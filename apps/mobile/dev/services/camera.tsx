import { useEffect, useImperativeHandle, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Defs, LinearGradient, Path, RadialGradient, Rect, Stop } from "react-native-svg";
import type { CameraPreviewProps, CameraService } from "@/lib/device/camera";
import { pickPhoto } from "@/lib/device/photo-picker";

function DrawnBottle(): ReactNode {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 390 600"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient id="viewfinder-background">
          <Stop offset="0" stopColor="#8A6A55" />
          <Stop offset="1" stopColor="#3A2A25" />
        </RadialGradient>
        <LinearGradient id="viewfinder-glass">
          <Stop offset="0" stopColor="#0C100D" />
          <Stop offset="0.22" stopColor="#34443A" />
          <Stop offset="0.4" stopColor="#151C17" />
          <Stop offset="1" stopColor="#080A08" />
        </LinearGradient>
        <LinearGradient id="viewfinder-paper">
          <Stop offset="0" stopColor="#C9BDA3" />
          <Stop offset="0.3" stopColor="#F7EFDD" />
          <Stop offset="1" stopColor="#BFB297" />
        </LinearGradient>
      </Defs>
      <Rect width="390" height="600" fill="url(#viewfinder-background)" />
      <Path
        d="M160 0h70c0 50 70 50 70 135v465H90V135C90 50 160 50 160 0z"
        fill="url(#viewfinder-glass)"
      />
      <Path d="M98 165q97 10 194 0v235q-97 12-194 0z" fill="url(#viewfinder-paper)" />
      <Path d="M112 181q83 8 166 0v205q-83 10-166 0z" fill="none" stroke="#B08D57" />
      <Path d="M180 212h30v18q0 14-15 20q-15-6-15-20z" fill="#B08D57" />
      <Rect x="135" y="272" width="120" height="14" rx="3" fill="#5E1A22" />
      <Rect x="155" y="304" width="80" height="8" rx="3" fill="#8A6A55" />
      <Rect x="175" y="346" width="40" height="10" rx="3" fill="#5E1A22" />
    </Svg>
  );
}

/** The shutter opens a file chooser, and text pasted into the page counts as a QR code. */
function BrowserCameraPreview({ ref, onReady, onQrCode }: CameraPreviewProps): ReactNode {
  useImperativeHandle(ref, () => ({ capturePhoto: pickPhoto }));
  useEffect(() => onReady?.(), [onReady]);
  useEffect(() => {
    const handlePaste = (event: ClipboardEvent): void =>
      onQrCode?.(event.clipboardData?.getData("text") ?? "");
    document.addEventListener("paste", handlePaste);
    return () => document.removeEventListener("paste", handlePaste);
  }, [onQrCode]);

  return <DrawnBottle />;
}

export function createDevCameraService(): CameraService {
  return {
    requestPermission: async () => true,
    openSettings: async () => {},
    Preview: BrowserCameraPreview,
  };
}
