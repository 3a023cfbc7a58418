import { normalizeJoinCode } from "@corkwell/domain/join-codes";
import type { Account } from "@corkwell/schemas/accounts";
import { INVITE_CODE_LENGTH } from "@corkwell/schemas/membership";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useApi } from "@/contexts/AccountProvider";
import { useIsPayer } from "@/hooks/use-billing";
import { useHouseholdChange } from "@/hooks/use-household-change";
import { getErrorMessage } from "@/lib/api/error-messages";
import { joinHousehold, previewHousehold } from "@/lib/api/membership";
import { formatNames } from "@/lib/format-names";
import { describeJoining, HOUSEHOLD_ERROR_MESSAGES } from "@/lib/household/household-text";

interface JoinHouseholdSheetProps {
  account: Account;
  initialCode: string;
  onClose(): void;
}

export function JoinHouseholdSheet({
  account,
  initialCode,
  onClose,
}: JoinHouseholdSheetProps): ReactNode {
  const api = useApi();
  const isPayer = useIsPayer();
  const [codeText, setCodeText] = useState(initialCode);
  const inviteCode = normalizeJoinCode(codeText);
  const preview = useMutation({ mutationFn: () => previewHousehold(api, inviteCode) });
  const change = useHouseholdChange();

  if (preview.data) {
    const confirmJoining = (): void =>
      change.mutate(() => joinHousehold(api, inviteCode), { onSuccess: onClose });
    return (
      <BottomSheet
        visible
        title={`Join ${formatNames(preview.data.memberNames)}?`}
        onClose={onClose}
        footer={
          <Button
            label="Join household"
            loading={change.isPending}
            onPress={confirmJoining}
            className="flex-1"
          />
        }
      >
        {change.error && (
          <Notice tone="error" message={getErrorMessage(change.error, HOUSEHOLD_ERROR_MESSAGES)} />
        )}
        <Text>{describeJoining(account, preview.data, isPayer)}</Text>
      </BottomSheet>
    );
  }

  const isOwnCode = inviteCode === account.household.inviteCode;
  const canContinue = inviteCode.length === INVITE_CODE_LENGTH && !isOwnCode;
  return (
    <BottomSheet
      visible
      title="Join a household"
      onClose={onClose}
      footer={
        <Button
          label="Continue"
          disabled={!canContinue}
          loading={preview.isPending}
          onPress={() => preview.mutate()}
          className="flex-1"
        />
      }
    >
      <TextField
        label="Invite code"
        hint={
          isOwnCode
            ? "That’s your own household’s code."
            : "Eight letters and numbers, from their Household screen."
        }
        error={preview.error ? getErrorMessage(preview.error, HOUSEHOLD_ERROR_MESSAGES) : undefined}
        value={codeText}
        onChangeText={(text) => {
          setCodeText(text);
          preview.reset();
        }}
        onSubmitEditing={() => canContinue && preview.mutate()}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </BottomSheet>
  );
}
