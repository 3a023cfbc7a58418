import { displayNameSchema, emailSchema, passwordSchema } from "@corkwell/schemas/accounts";
import { revalidateLogic } from "@tanstack/react-form";
import { Redirect, router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { z } from "zod";
import { AuthScreen } from "@/components/auth/AuthScreen";
import { LegalLinks } from "@/components/auth/LegalLinks";
import { Text } from "@/components/ui/Text";
import { useAuthFlow, type AgeDeclaration } from "@/contexts/AuthFlowProvider";
import { useAppForm } from "@/hooks/use-app-form";
import { useEmailLinkRequest } from "@/hooks/use-authentication";
import { EMAIL_FIELD_PROPS, NAME_FIELD_PROPS, NEW_PASSWORD_FIELD_PROPS } from "@/lib/auth/messages";
import { getDeviceTimeZone } from "@/lib/locale";

const signUpFormSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: passwordSchema.or(z.literal("")),
});

function SignUpForm({ ageDeclaration }: { ageDeclaration: AgeDeclaration }): ReactNode {
  const linkRequest = useEmailLinkRequest();
  const form = useAppForm({
    defaultValues: { displayName: "", email: "", password: "" },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: signUpFormSchema },
    onSubmit({ value }) {
      const { displayName, email, password } = signUpFormSchema.parse(value);
      const profile = { ...ageDeclaration, displayName, timeZone: getDeviceTimeZone() };
      linkRequest.mutate(
        { email, purpose: "sign-in", signUpDetails: { profile, password: password || undefined } },
        { onSuccess: () => router.navigate("/check-email") },
      );
    },
  });

  return (
    <form.AppForm>
      <AuthScreen
        title="Create your account"
        description="It’s free, and your cellar stays private unless you choose to share it."
        error={linkRequest.error}
        footer={
          <form.SubmitButton
            label="Create account"
            loading={linkRequest.isPending}
            className="flex-1"
          />
        }
      >
        <form.AppField name="displayName">
          {(field) => <field.TextField {...NAME_FIELD_PROPS} />}
        </form.AppField>
        <form.AppField name="email">
          {(field) => (
            <field.TextField {...EMAIL_FIELD_PROPS} hint="We’ll send a link to confirm it’s you." />
          )}
        </form.AppField>
        <form.AppField name="password">
          {(field) => (
            <field.TextField
              {...NEW_PASSWORD_FIELD_PROPS}
              label="Password (optional)"
              hint="Leave it empty to sign in by email link."
              onSubmitEditing={() => form.handleSubmit()}
            />
          )}
        </form.AppField>
        <View className="-mb-4 mt-auto pt-2">
          <Text variant="caption" className="text-center">
            By creating an account, you accept our terms.
          </Text>
          <LegalLinks />
        </View>
      </AuthScreen>
    </form.AppForm>
  );
}

export default function SignUpScreen(): ReactNode {
  const { ageDeclaration } = useAuthFlow();
  return ageDeclaration ? (
    <SignUpForm ageDeclaration={ageDeclaration} />
  ) : (
    <Redirect href="/age-gate" />
  );
}
