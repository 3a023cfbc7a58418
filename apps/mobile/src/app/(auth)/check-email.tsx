import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { AuthErrorNotice } from "@/components/auth/AuthErrorNotice";
import { PasteLinkButton } from "@/components/auth/PasteLinkButton";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { Text } from "@/components/ui/Text";
import { useAuthFlow } from "@/contexts/AuthFlowProvider";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import { useEmailLinkRequest } from "@/hooks/use-authentication";

export default function CheckEmailScreen(): ReactNode {
  const { linkRequest, signUpDetails } = useAuthFlow();
  const repeatedRequest = useEmailLinkRequest();
  const showSnackbar = useSnackbar();
  if (!linkRequest) return <Redirect href="/sign-in" />;

  const nextStep = linkRequest.purpose === "password-reset" ? "choose a new password" : "continue";
  return (
    <Screen header={<StackHeader />}>
      <AuthErrorNotice error={repeatedRequest.error} />
      <EmptyState
        icon="email-fast-outline"
        title="Check your email"
        message={`We sent a link to ${linkRequest.email}. Open it on this phone to ${nextStep}.`}
      >
        <PasteLinkButton variant="tonal" />
        <Button
          variant="text"
          label="Send it again"
          loading={repeatedRequest.isPending}
          onPress={() =>
            repeatedRequest.mutate(
              { ...linkRequest, signUpDetails },
              { onSuccess: () => showSnackbar({ message: "A new link is on its way." }) },
            )
          }
        />
      </EmptyState>
      <Text variant="secondary" className="text-center">
        {"The link works once, for 15 minutes.\nNothing there? Have a look in spam."}
      </Text>
    </Screen>
  );
}
