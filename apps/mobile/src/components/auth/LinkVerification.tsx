import { displayNameSchema, passwordSchema } from "@corkwell/schemas/accounts";
import { router } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { ActivityIndicator } from "react-native-paper";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { Text } from "@/components/ui/Text";
import { useAuthFlow } from "@/contexts/AuthFlowProvider";
import { useSessionState } from "@/contexts/SessionProvider";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import { useLinkVerification } from "@/hooks/use-authentication";
import { hasErrorCode } from "@/lib/api/api-error";
import {
  AUTH_ERROR_MESSAGES,
  NAME_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
} from "@/lib/auth/messages";
import { getDeviceTimeZone } from "@/lib/locale";
import { AgeGate } from "./AgeGate";
import { SingleFieldStep } from "./SingleFieldStep";

function ExpiredLinkNotice(): ReactNode {
  const isSignedIn = useSessionState((state) => state.session !== null);
  const { linkRequest } = useAuthFlow();
  const signedOutHref = linkRequest ? "/check-email" : "/sign-in";
  return (
    <Screen>
      <EmptyState
        icon="link-variant-off"
        title="That link has expired"
        message={AUTH_ERROR_MESSAGES.invalid_link}
      >
        <Button
          label="Get a new link"
          onPress={() => router.dismissTo(isSignedIn ? "/password" : signedOutHref)}
        />
      </EmptyState>
    </Screen>
  );
}

interface LinkVerificationProps {
  token: string;
  isPasswordReset: boolean;
}

/** Exchanges `token` for a session, after asking for a new password or a profile where needed. */
export function LinkVerification({ token, isPasswordReset }: LinkVerificationProps): ReactNode {
  const { mutate: verifyLink, variables, error, isPending, isSuccess } = useLinkVerification(token);
  const { ageDeclaration, updateAuthFlow } = useAuthFlow();
  const showSnackbar = useSnackbar();
  const [isNewAccount, setIsNewAccount] = useState(false);
  const isProfileMissing = hasErrorCode(error, "profile_required");
  if (isProfileMissing && !isNewAccount) setIsNewAccount(true);

  useEffect(() => {
    if (!isPasswordReset) verifyLink({});
  }, [isPasswordReset, verifyLink]);

  useEffect(() => {
    if (!isSuccess) return;
    if (isPasswordReset) showSnackbar({ message: "Your new password is saved." });
    router.dismissTo("/");
  }, [isSuccess, isPasswordReset, showSnackbar]);

  if (isSuccess) return <Screen />;
  if (hasErrorCode(error, "invalid_link")) return <ExpiredLinkNotice />;
  if (isNewAccount) {
    if (!ageDeclaration)
      return <AgeGate onPass={(declaration) => updateAuthFlow({ ageDeclaration: declaration })} />;
    return (
      <SingleFieldStep
        key="name"
        title="You’re new here"
        description="Your email is confirmed. One last thing, and your cellar is ready."
        fieldProps={NAME_FIELD_PROPS}
        schema={displayNameSchema}
        submitLabel="Create account"
        submission={{ isPending, error: isProfileMissing ? null : error }}
        onSubmit={(displayName) =>
          verifyLink({
            ...variables,
            profile: { ...ageDeclaration, displayName, timeZone: getDeviceTimeZone() },
          })
        }
      />
    );
  }
  if (isPasswordReset) {
    return (
      <SingleFieldStep
        key="password"
        title="Choose a new password"
        description="You’ll be signed in here, and signed out on your other devices."
        fieldProps={NEW_PASSWORD_FIELD_PROPS}
        schema={passwordSchema}
        submitLabel="Save password"
        submission={{ isPending, error }}
        onSubmit={(password) => verifyLink({ password })}
      />
    );
  }
  if (error) {
    return (
      <Screen header={<StackHeader icon="close" />}>
        <ErrorState error={error} messages={AUTH_ERROR_MESSAGES} onRetry={() => verifyLink({})} />
      </Screen>
    );
  }
  return (
    <Screen contentClassName="items-center justify-center gap-5">
      <ActivityIndicator size="large" />
      <Text variant="heading">Signing you in…</Text>
    </Screen>
  );
}
