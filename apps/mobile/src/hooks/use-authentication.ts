import type { EmailLinkRequest, PasswordSignIn, Session } from "@corkwell/schemas/accounts";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useAuthFlow, type SignUpDetails } from "@/contexts/AuthFlowProvider";
import { useServices } from "@/contexts/ServicesProvider";
import { useSessionState } from "@/contexts/SessionProvider";
import { hasErrorCode } from "@/lib/api/api-error";
import { requestEmailLink, signInWithPassword, verifyEmailLink } from "@/lib/api/auth";

function useStartSession(): (session: Session) => Promise<void> {
  const saveSession = useSessionState((state) => state.saveSession);
  const { updateAuthFlow } = useAuthFlow();
  return async (session) => {
    await saveSession(session);
    updateAuthFlow({ ageDeclaration: undefined, signUpDetails: undefined, linkRequest: undefined });
  };
}

interface EmailLinkVariables extends EmailLinkRequest {
  /** Sent with the link's token if the address has no account. */
  signUpDetails?: SignUpDetails;
}

export function useEmailLinkRequest(): UseMutationResult<void, Error, EmailLinkVariables> {
  const { transport } = useServices();
  const { updateAuthFlow } = useAuthFlow();
  return useMutation({
    mutationFn: ({ email, purpose }) => requestEmailLink(transport, { email, purpose }),
    onSuccess: (_, { signUpDetails, ...linkRequest }) =>
      updateAuthFlow({ linkRequest, signUpDetails }),
  });
}

export function usePasswordSignIn(): UseMutationResult<Session, Error, PasswordSignIn> {
  const { transport } = useServices();
  const startSession = useStartSession();
  return useMutation({
    mutationFn: (credentials) => signInWithPassword(transport, credentials),
    onSuccess: startSession,
  });
}

export function useLinkVerification(
  token: string,
): UseMutationResult<Session, Error, Partial<SignUpDetails>> {
  const { transport } = useServices();
  const { signUpDetails } = useAuthFlow();
  const startSession = useStartSession();
  return useMutation({
    async mutationFn(details) {
      try {
        return await verifyEmailLink(transport, { token, ...details });
      } catch (error) {
        // signUpDetails is sent only on demand: its password would replace an existing account's.
        if (!signUpDetails || !hasErrorCode(error, "profile_required")) throw error;
        return verifyEmailLink(transport, { token, ...signUpDetails, ...details });
      }
    },
    onSuccess: startSession,
  });
}
