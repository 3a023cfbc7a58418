import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { BottleScanPanel } from "@/components/camera/BottleScanPanel";
import { LabelCamera } from "@/components/camera/LabelCamera";
import { useBottleScan } from "@/hooks/use-bottle-scan";
import { useIsOnline } from "@/hooks/use-is-online";
import { openBottleForm } from "@/lib/bottle-form/open-bottle-form";

function handlePermissionDenied(): void {
  openBottleForm({ notice: "camera_denied" }, { replace: true });
}

export default function ScanScreen(): ReactNode {
  const scan = useBottleScan();
  const isOnline = useIsOnline();
  const { savedTitle } = useLocalSearchParams<{ savedTitle?: string }>();
  const onlineHint = savedTitle
    ? `Added ${savedTitle}. Next label?`
    : "Fit the front label inside the frame";
  return (
    <LabelCamera
      title="Scan a label"
      hint={isOnline ? onlineHint : "You’re offline. We’ll keep the photo for you."}
      manualAction={{
        icon: "pencil-outline",
        label: "Type it in",
        onPress: () => openBottleForm({}, { replace: true }),
      }}
      photoUri={scan.attempt?.photo.photoUri}
      isReading={scan.stage !== "idle"}
      onPhoto={(photoUri) => void scan.scanPhoto({ photoUri })}
      onPermissionDenied={handlePermissionDenied}
    >
      <BottleScanPanel {...scan} />
    </LabelCamera>
  );
}
