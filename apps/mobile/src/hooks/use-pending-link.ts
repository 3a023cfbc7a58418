import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useAuthFlow } from "@/contexts/AuthFlowProvider";
import { useUser } from "./use-account";

/** Opens the deep link that arrived before sign-in, once onboarding is complete. */
export function usePendingLink(): void {
  const { pendingHref, updateAuthFlow } = useAuthFlow();
  const { tourDone } = useUser();
  useFocusEffect(
    useCallback(() => {
      if (!pendingHref || !tourDone) return;
      updateAuthFlow({ pendingHref: undefined });
      router.navigate(pendingHref);
    }, [pendingHref, tourDone, updateAuthFlow]),
  );
}
