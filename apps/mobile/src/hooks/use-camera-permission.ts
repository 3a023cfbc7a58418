import { useCallback, useEffect, useState } from "react";
import { AppState } from "react-native";
import { useServices } from "@/contexts/ServicesProvider";

interface CameraPermission {
  status: "pending" | "granted" | "denied";
  /** Opens the system settings, and updates `status` when the user returns. */
  openSettings(): void;
}

/** Requests the permission on mount. */
export function useCameraPermission(): CameraPermission {
  const { camera } = useServices();
  const [status, setStatus] = useState<CameraPermission["status"]>("pending");
  const requestPermission = useCallback(async () => {
    setStatus((await camera.requestPermission()) ? "granted" : "denied");
  }, [camera]);

  useEffect(() => void requestPermission(), [requestPermission]);

  function openSettings(): void {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState !== "active") return;
      subscription.remove();
      void requestPermission();
    });
    void camera.openSettings();
  }

  return { status, openSettings };
}
