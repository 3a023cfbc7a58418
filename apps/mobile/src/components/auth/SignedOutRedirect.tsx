import { router, useFocusEffect, useUnstableGlobalHref } from "expo-router";
import { useCallback, useState, type ReactNode } from "react";
import { useAuthFlow } from "@/contexts/AuthFlowProvider";
import { useSessionState } from "@/contexts/SessionProvider";

interface SignedOutRedirectProps {
  /** Whether the current route opens again after sign-in. */
  shouldResumeLink: boolean;
}

export function SignedOutRedirect({ shouldResumeLink }: SignedOutRedirectProps): ReactNode {
  const [requestedHref] = useState(useUnstableGlobalHref());
  const hasExpired = useSessionState((state) => state.endReason === "expired");
  const { updateAuthFlow } = useAuthFlow();

  useFocusEffect(
    useCallback(() => {
      if (shouldResumeLink && requestedHref !== "/") updateAuthFlow({ pendingHref: requestedHref });
      router.dismissTo(hasExpired ? "/sign-in" : "/welcome");
    }, [shouldResumeLink, requestedHref, hasExpired, updateAuthFlow]),
  );
  return null;
}
