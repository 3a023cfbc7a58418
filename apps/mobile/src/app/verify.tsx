import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { LinkVerification } from "@/components/auth/LinkVerification";
import { useSessionState } from "@/contexts/SessionProvider";
import { useSnackbar } from "@/contexts/SnackbarProvider";

/** Outside (auth) because a signed-in user can also open a password reset link. */
export default function VerifyScreen(): ReactNode {
  const { token, purpose } = useLocalSearchParams<{ token?: string; purpose?: string }>();
  const [wasSignedIn] = useState(useSessionState((state) => state.session !== null));
  const showSnackbar = useSnackbar();
  const isPasswordReset = purpose === "password-reset";
  const isLinkIgnored = !token || (wasSignedIn && !isPasswordReset);

  useEffect(() => {
    if (!isLinkIgnored) return;
    if (wasSignedIn) showSnackbar({ message: "You’re already signed in." });
    router.dismissTo("/");
  }, [isLinkIgnored, wasSignedIn, showSnackbar]);

  return (
    !isLinkIgnored && (
      <LinkVerification key={token} token={token} isPasswordReset={isPasswordReset} />
    )
  );
}
