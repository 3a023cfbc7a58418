import { useEffect } from "react";
import { BackHandler } from "react-native";

/** Replaces the action of Android's back button with `onBack`, unless that is undefined. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
