import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 640;

/** True on a short screen, or on any screen with very large text. */
export function useIsCompactWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
