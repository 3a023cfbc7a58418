import { TASTING_CODE_LENGTH } from "@corkwell/domain/tastings/limits";
import { parseTastingCode } from "@corkwell/domain/tastings/tasting-code";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { QrScanner } from "@/components/camera/QrScanner";
import { CodeInput } from "@/components/tastings/CodeInput";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { StackHeader } from "@/components/ui/StackHeader";
import { Text } from "@/components/ui/Text";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import { useTastingMutation } from "@/hooks/use-tastings";
import { getErrorMessage } from "@/lib/api/error-messages";
import { joinTasting } from "@/lib/api/tastings";
import { TASTING_ERROR_MESSAGES } from "@/lib/tastings/tasting-text";

const INPUT_MODES = [
  { value: "code", label: "Enter code" },
  { value: "qr", label: "Scan QR" },
] as const;

const JOIN_ERROR_MESSAGES = {
  ...TASTING_ERROR_MESSAGES,
  not_found: "No tasting has that code. Check it with your host.",
  validation_failed: "A code has six letters and numbers.",
};

function JoinForm({ initialCode }: { initialCode: string }): ReactNode {
  const showSnackbar = useSnackbar();
  const [inputMode, setInputMode] = useState<"code" | "qr">("code");
  const [code, setCode] = useState(initialCode);
  const joining = useTastingMutation(joinTasting, { showsErrorSnackbar: false });

  function submitCode(submittedCode: string): void {
    if (joining.isPending) return;
    joining.mutate(submittedCode, { onSuccess: ({ id }) => router.replace(`/tastings/${id}`) });
  }

  function changeCode(newCode: string): void {
    if (joining.isError) joining.reset();
    setCode(newCode);
  }

  function handleScan(text: string): void {
    const scannedCode = parseTastingCode(text);
    if (!scannedCode)
      return showSnackbar({ message: "That QR code isn’t for a Corkwell tasting." });
    setCode(scannedCode);
    submitCode(scannedCode);
  }

  return (
    <Screen
      header={<StackHeader icon="close" title="Join a tasting" />}
      offlineMessage="You’re offline. Joining needs a connection."
      footer={
        <Button
          label="Join tasting"
          disabled={code.length < TASTING_CODE_LENGTH}
          loading={joining.isPending}
          onPress={() => submitCode(code)}
          className="flex-1"
        />
      }
    >
      <SegmentedControl options={INPUT_MODES} value={inputMode} onChange={setInputMode} />
      <View className="gap-1 py-4">
        <Text variant="heading" className="text-center">
          Pull up a chair
        </Text>
        <Text className="text-center text-muted">
          {inputMode === "code"
            ? "The code is at the top of your host’s screen."
            : "Ask your host to tap the code on their screen."}
        </Text>
      </View>
      {inputMode === "code" ? (
        <CodeInput
          value={code}
          hasError={joining.isError}
          onChange={changeCode}
          onSubmit={() => submitCode(code)}
        />
      ) : (
        <QrScanner onScan={handleScan} />
      )}
      {joining.isError && (
        <Notice tone="error" message={getErrorMessage(joining.error, JOIN_ERROR_MESSAGES)} />
      )}
      <Text variant="caption" className="mt-1 px-4 text-center">
        Everyone at the table sees your name, and your scores and notes once the host reveals them.
      </Text>
    </Screen>
  );
}

/** A link only fills in the code: joining shows the user's name to others, so it needs a tap. */
export default function JoinTastingScreen(): ReactNode {
  const { code = "" } = useLocalSearchParams<{ code?: string }>();
  return <JoinForm key={code} initialCode={parseTastingCode(String(code)) ?? ""} />;
}
