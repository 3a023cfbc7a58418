import type { EmailLinkRequest, SignUpProfile } from "@corkwell/schemas/accounts";
import { createContext, useReducer, type PropsWithChildren, type ReactNode } from "react";
import { useRequiredContext } from "@/hooks/use-required-context";

export type AgeDeclaration = Pick<SignUpProfile, "birthDate" | "country">;

export interface SignUpDetails {
  profile: SignUpProfile;
  password?: string;
}

interface AuthFlowState {
  ageDeclaration?: AgeDeclaration;
  signUpDetails?: SignUpDetails;
  linkRequest?: EmailLinkRequest;
  /** A deep link that arrived without a session and opens after sign-in. */
  pendingHref?: string;
}

interface AuthFlow extends AuthFlowState {
  updateAuthFlow(changes: AuthFlowState): void;
}

const AuthFlowContext = createContext<AuthFlow | null>(null);

function mergeChanges(state: AuthFlowState, changes: AuthFlowState): AuthFlowState {
  return { ...state, ...changes };
}

/** Holds input between the sign-in screens, in memory only: it includes a birth date and a password. */
export function AuthFlowProvider({ children }: PropsWithChildren): ReactNode {
  const [state, updateAuthFlow] = useReducer(mergeChanges, {});
  return <AuthFlowContext value={{ ...state, updateAuthFlow }}>{children}</AuthFlowContext>;
}

export function useAuthFlow(): AuthFlow {
  return useRequiredContext(AuthFlowContext, "AuthFlowProvider");
}
