import { useIsFocused } from "expo-router";
import { useRef, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/contexts/ServicesProvider";
import { useCameraPermission } from "@/hooks/use-camera-permission";
import { mergeClassNames } from "@/lib/class-names";
import { ThemeScope } from "@/theme/ThemeScope";
import { GuideCorners } from "./GuideCorners";

/** A code is reported again only after it has been out of view for this long. */
const REPEAT_DELAY_MS = 2000;

interface QrScannerProps {
  onScan(text: string): void;
  className?: string;
}

/** A square viewfinder that asks for the camera permission and explains a refusal. */
export function QrScanner({ onScan, className }: QrScannerProps): ReactNode {
  const { camera, haptics } = useServices();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const lastCodeRef = useRef({ text: "", seenAt: 0 });

  function handleQrCode(text: string): void {
    const lastCode = lastCodeRef.current;
    lastCodeRef.current = { text, seenAt: Date.now() };
    if (text === lastCode.text && Date.now() - lastCode.seenAt < REPEAT_DELAY_MS) return;
    haptics.playTick();
    onScan(text);
  }

  return (
    <ThemeScope
      palette="dark"
      className={mergeClassNames(
        "aspect-square w-full items-center justify-center overflow-hidden rounded-hero bg-surface",
        className,
      )}
    >
      {permission.status === "granted" && isFocused && <camera.Preview onQrCode={handleQrCode} />}
      {permission.status === "denied" ? (
        <View className="items-center gap-3 px-6">
          <Icon name="camera-off-outline" size={32} color="muted" />
          <Text className="text-center">Allow the camera in Settings to scan a code.</Text>
          <Button label="Open Settings" onPress={permission.openSettings} />
        </View>
      ) : (
        <View
          accessible
          role="img"
          aria-label="Point the camera at a QR code"
          className="h-2/3 w-2/3"
        >
          <GuideCorners />
        </View>
      )}
    </ThemeScope>
  );
}
