import {
  emailSchema,
  passwordSignInSchema,
  type EmailLinkRequest,
} from "@corkwell/schemas/accounts";
import { router } from "expo-router";
import { useRef, type ReactNode } from "react";
import { View, type TextInput } from "react-native";
import { AuthScreen } from "@/components/auth/AuthScreen";
import { PasteLinkButton } from "@/components/auth/PasteLinkButton";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useSessionState } from "@/contexts/SessionProvider";
import { useAppForm } from "@/hooks/use-app-form";
import { useEmailLinkRequest, usePasswordSignIn } from "@/hooks/use-authentication";
import { CURRENT_PASSWORD_FIELD_PROPS, EMAIL_FIELD_PROPS } from "@/lib/auth/messages";

export default function SignInScreen(): ReactNode {
  const hasSessionExpired = useSessionState((state) => state.endReason === "expired");
  const passwordSignIn = usePasswordSignIn();
  const linkRequest = useEmailLinkRequest();
  const pendingLinkPurpose = linkRequest.isPending ? linkRequest.variables.purpose : null;
  const passwordInput = useRef<TextInput>(null);
  const form = useAppForm({
    defaultValues: { email: "", password: "" },
    onSubmit({ value }) {
      linkRequest.reset();
      passwordSignIn.mutate(passwordSignInSchema.parse(value));
    },
  });

  async function sendLink(purpose: EmailLinkRequest["purpose"]): Promise<void> {
    const emailErrors = await form.validateField("email", "submit");
    if (emailErrors.length > 0) return;
    passwordSignIn.reset();
    linkRequest.mutate(
      { email: emailSchema.parse(form.getFieldValue("email")), purpose },
      { onSuccess: () => router.navigate("/check-email") },
    );
  }

  return (
    <form.AppForm>
      <AuthScreen
        title="Welcome back"
        description={
          hasSessionExpired
            ? "Please sign in again. Any changes on this phone are waiting for you."
            : "Sign in with your password, or with a link by email."
        }
        error={passwordSignIn.error ?? linkRequest.error}
        footer={
          <form.SubmitButton
            label="Sign in"
            loading={passwordSignIn.isPending}
            className="flex-1"
          />
        }
      >
        <form.AppField name="email" validators={{ onSubmit: emailSchema }}>
          {(field) => (
            <field.TextField
              {...EMAIL_FIELD_PROPS}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => passwordInput.current?.focus()}
            />
          )}
        </form.AppField>
        <form.AppField
          name="password"
          validators={{ onSubmit: passwordSignInSchema.shape.password }}
        >
          {(field) => (
            <field.TextField
              {...CURRENT_PASSWORD_FIELD_PROPS}
              ref={passwordInput}
              label="Password"
              invalidMessage="Enter your password, or ask for a link below."
              enterKeyHint="go"
              onSubmitEditing={() => form.handleSubmit()}
            />
          )}
        </form.AppField>
        <Button
          variant="text"
          size="small"
          label="Forgot password?"
          loading={pendingLinkPurpose === "password-reset"}
          onPress={() => sendLink("password-reset")}
          className="-my-2 -mr-2 self-end"
        />
        <View className="flex-row items-center gap-3">
          <View className="h-px flex-1 bg-divider" />
          <Text variant="secondary">or</Text>
          <View className="h-px flex-1 bg-divider" />
        </View>
        <Button
          variant="tonal"
          icon="email-outline"
          label="Email me a link"
          loading={pendingLinkPurpose === "sign-in"}
          onPress={() => sendLink("sign-in")}
        />
        <PasteLinkButton variant="text" />
      </AuthScreen>
    </form.AppForm>
  );
}
