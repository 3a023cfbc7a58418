import { createFriendLink, parseFriendCode } from "@corkwell/domain/friend-code";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { QrScanner } from "@/components/camera/QrScanner";
import { Button } from "@/components/ui/Button";
import { JoinCodeCard } from "@/components/ui/JoinCodeCard";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { StackHeader } from "@/components/ui/StackHeader";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useServices } from "@/contexts/ServicesProvider";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import { useUser } from "@/hooks/use-account";
import { useCommunityMutation } from "@/hooks/use-community-mutations";
import { followByFriendCode } from "@/lib/api/community";
import { getErrorMessage } from "@/lib/api/error-messages";
import { FOLLOW_ERROR_MESSAGES, OFFLINE_MESSAGE } from "@/lib/discover/discover-text";

const MODES = [
  { value: "show", label: "My code" },
  { value: "type", label: "Enter code" },
  { value: "scan", label: "Scan QR" },
] as const;
type Mode = (typeof MODES)[number]["value"];

const CODE_ERROR_MESSAGES = {
  ...FOLLOW_ERROR_MESSAGES,
  not_found: "No one has that code. Check it with your friend.",
  validation_failed: "That’s your own code. Ask your friend for theirs.",
};

export function FriendCodeForm({ initialCode }: { initialCode: string }): ReactNode {
  const { friendCode } = useUser();
  const { sharing } = useServices();
  const showSnackbar = useSnackbar();
  const [mode, setMode] = useState<Mode>(initialCode ? "type" : "show");
  const [codeText, setCodeText] = useState(initialCode);
  const [errorMessage, setErrorMessage] = useState<string>();
  const mutation = useCommunityMutation(followByFriendCode, {
    showsErrorSnackbar: false,
    onSuccess({ id, displayName, isFollower }) {
      router.replace(`/people/${id}`);
      showSnackbar({
        message: isFollower
          ? `You and ${displayName} are now friends.`
          : `You’ll be friends once ${displayName} follows you back.`,
      });
    },
  });

  function submitCode(text: string): void {
    const code = parseFriendCode(text);
    setErrorMessage(
      code ? undefined : "That isn’t a friend code. A code has eight letters and numbers.",
    );
    if (!code || mutation.isPending) return;
    mutation.mutate(code, {
      onError: (error) => setErrorMessage(getErrorMessage(error, CODE_ERROR_MESSAGES)),
    });
  }

  function changeMode(newMode: Mode): void {
    setErrorMessage(undefined);
    setMode(newMode);
  }

  const friendLink = createFriendLink(friendCode);
  const invitation = `Add me on Corkwell. My friend code is ${friendCode}.\n${friendLink}`;
  const footers: Record<Mode, ReactNode> = {
    show: (
      <Button
        label="Share my code"
        icon="share-variant-outline"
        onPress={() => sharing.shareText(invitation)}
        className="flex-1"
      />
    ),
    type: (
      <Button
        label="Follow"
        loading={mutation.isPending}
        onPress={() => submitCode(codeText)}
        className="flex-1"
      />
    ),
    scan: null,
  };

  return (
    <Screen
      header={<StackHeader title="Add a friend" />}
      footer={footers[mode]}
      offlineMessage={OFFLINE_MESSAGE}
      contentClassName="gap-4"
    >
      <SegmentedControl options={MODES} value={mode} onChange={changeMode} />
      {mode === "show" && (
        <JoinCodeCard
          code={friendCode}
          qrValue={friendLink}
          hint="A friend can scan or type this to follow you."
        />
      )}
      {mode === "type" && (
        <TextField
          label="Friend code"
          hint="Your friend finds it under Friends, Add a friend."
          error={errorMessage}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
          value={codeText}
          onChangeText={setCodeText}
          onSubmitEditing={() => submitCode(codeText)}
        />
      )}
      {mode === "scan" && <QrScanner onScan={submitCode} />}
      {mode === "scan" && errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      <Text variant="secondary" className="px-4 text-center">
        Follow each other and you’re friends. Friends see your name and can open bottles with you. A
        private cellar stays private.
      </Text>
    </Screen>
  );
}
