import {
  passwordSchema,
  passwordSignInSchema,
  type PasswordChange,
} from "@corkwell/schemas/accounts";
import { revalidateLogic } from "@tanstack/react-form";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { AuthErrorNotice } from "@/components/auth/AuthErrorNotice";
import { PasteLinkButton } from "@/components/auth/PasteLinkButton";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { Text } from "@/components/ui/Text";
import { useApi } from "@/contexts/AccountProvider";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import { ACCOUNT_QUERY_KEY, useUser } from "@/hooks/use-account";
import { useAppForm } from "@/hooks/use-app-form";
import { useEmailLinkRequest } from "@/hooks/use-authentication";
import { changePassword } from "@/lib/api/account";
import { CURRENT_PASSWORD_FIELD_PROPS, NEW_PASSWORD_FIELD_PROPS } from "@/lib/auth/messages";
import { navigateBack } from "@/lib/navigation";

function PasswordResetRequest({ email }: { email: string }): ReactNode {
  const linkRequest = useEmailLinkRequest();
  if (linkRequest.isSuccess) {
    return (
      <>
        <Notice icon="email-outline" message={`We sent a reset link to ${email}.`} />
        <PasteLinkButton variant="text" />
      </>
    );
  }
  return (
    <>
      <Button
        variant="text"
        label="Forgot password?"
        loading={linkRequest.isPending}
        onPress={() => linkRequest.mutate({ email, purpose: "password-reset" })}
      />
      <AuthErrorNotice error={linkRequest.error} />
    </>
  );
}

export default function PasswordScreen(): ReactNode {
  const api = useApi();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const { hasPassword, email } = useUser();
  const passwordChange = useMutation({
    mutationFn: (change: PasswordChange) => changePassword(api, change),
    onSuccess() {
      void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
      showSnackbar({ message: "Your new password is saved." });
    },
  });
  const form = useAppForm({
    defaultValues: { currentPassword: "", password: "" },
    validationLogic: revalidateLogic(),
    onSubmit: ({ value }) => passwordChange.mutate(value, { onSuccess: navigateBack }),
  });

  return (
    <form.AppForm>
      <Screen
        header={<StackHeader title={hasPassword ? "Change password" : "Set a password"} />}
        footer={
          <form.SubmitButton
            label="Save password"
            loading={passwordChange.isPending}
            className="flex-1"
          />
        }
      >
        <Text className="text-muted">
          Saving signs you out on your other devices. You can always sign in by email link too.
        </Text>
        <AuthErrorNotice error={passwordChange.error} />
        {hasPassword && (
          <form.AppField
            name="currentPassword"
            validators={{ onDynamic: passwordSignInSchema.shape.password }}
          >
            {(field) => (
              <field.TextField
                {...CURRENT_PASSWORD_FIELD_PROPS}
                label="Current password"
                invalidMessage="Enter your current password."
              />
            )}
          </form.AppField>
        )}
        <form.AppField name="password" validators={{ onDynamic: passwordSchema }}>
          {(field) => (
            <field.TextField
              {...NEW_PASSWORD_FIELD_PROPS}
              onSubmitEditing={() => form.handleSubmit()}
            />
          )}
        </form.AppField>
        {hasPassword && <PasswordResetRequest email={email} />}
      </Screen>
    </form.AppForm>
  );
}
