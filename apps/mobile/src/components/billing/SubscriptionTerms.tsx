import { TRIAL_DAYS } from "@corkwell/domain/plans";
import type { ReactNode } from "react";
import { Linking, View } from "react-native";
import { LegalLinks } from "@/components/auth/LegalLinks";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import { useBillingAction, useIsPayer } from "@/hooks/use-billing";

const SUBSCRIPTION_SETTINGS_URL = "https://apps.apple.com/account/subscriptions";
const RENEWAL_TERMS =
  "A subscription renews at the price shown until you cancel it in the App Store, at least 24 hours before the period ends.";

export function SubscriptionTerms({ hasStore }: { hasStore: boolean }): ReactNode {
  const showSnackbar = useSnackbar();
  const isPayer = useIsPayer();
  const restoration = useBillingAction((billing) => billing.restorePurchases());

  function restorePurchases(): void {
    restoration.mutate(undefined, {
      onSuccess: (isRestored) =>
        showSnackbar({
          message: isRestored
            ? "Your subscription is restored"
            : "We found no subscription to restore",
        }),
    });
  }

  return (
    <View>
      <Text variant="caption" className="text-center">
        The {TRIAL_DAYS}-day trial is once per household, needs no payment and ends by itself.
        {hasStore && ` ${RENEWAL_TERMS}`}
      </Text>
      <LegalLinks>
        {hasStore && (
          <Button
            variant="text"
            size="small"
            label="Restore purchases"
            loading={restoration.isPending}
            onPress={restorePurchases}
          />
        )}
        {isPayer && (
          <Button
            variant="text"
            size="small"
            label="Manage subscription"
            onPress={() => Linking.openURL(SUBSCRIPTION_SETTINGS_URL)}
          />
        )}
      </LegalLinks>
    </View>
  );
}
