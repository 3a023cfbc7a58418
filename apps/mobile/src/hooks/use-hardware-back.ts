import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Replaces the action of Android's back button with `onBack`, unless that is undefined. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isEnabled = onBack !== undefined;
  // The newest subscription runs first, so resubscribing on a render would overtake an open dialog.
  const handleBackPress = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
