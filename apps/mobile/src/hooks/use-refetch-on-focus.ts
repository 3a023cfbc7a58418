import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";

/** Calls `refetch` each time the user returns to the screen. `refetch` must be a stable function. */
export function useRefetchOnFocus(refetch: () => unknown): void {
  const hasBeenFocused = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasBeenFocused.current) refetch();
      hasBeenFocused.current = true;
    }, [refetch]),
  );
}
