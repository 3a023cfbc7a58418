import { useEffect, useState } from "react";
import { AppState } from "react-native";

const UPDATE_INTERVAL_MS = 60_000;

/** Updates every minute and when the app returns to the foreground. */
export function useCurrentTime(): Date {
  const [currentTime, setCurrentTime] = useState(() => new Date());
  useEffect(() => {
    const updateTime = (): void => setCurrentTime(new Date());
    const intervalId = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", updateTime);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, []);
  return currentTime;
}
