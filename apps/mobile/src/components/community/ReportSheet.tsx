import { MAX_REPORT_DETAILS_LENGTH, type Report } from "@corkwell/schemas/community";
import { useState, type ReactNode } from "react";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useConfirm } from "@/contexts/ConfirmProvider";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import { useCommunityMutation } from "@/hooks/use-community-mutations";
import { sendReport } from "@/lib/api/community";
import { getErrorMessage } from "@/lib/api/error-messages";

const REASON_OPTIONS: readonly { value: Report["reason"]; label: string }[] = [
  { value: "offensive", label: "Offensive photo or words" },
  { value: "spam", label: "Spam" },
  { value: "harassment", label: "Harassment" },
  { value: "underage", label: "Under drinking age" },
  { value: "other", label: "Something else" },
];

interface ReportSheetProps extends Pick<Report, "targetType" | "targetId"> {
  onClose(): void;
}

export function ReportSheet({ onClose, ...target }: ReportSheetProps): ReactNode {
  const [reason, setReason] = useState<Report["reason"] | null>(null);
  const [details, setDetails] = useState("");
  const showSnackbar = useSnackbar();
  const confirm = useConfirm();
  const mutation = useCommunityMutation(sendReport, {
    showsErrorSnackbar: false,
    onSuccess() {
      onClose();
      showSnackbar({ message: "Thank you. Our team will take a look." });
    },
  });

  async function requestClose(): Promise<void> {
    const canClose =
      details.trim() === "" ||
      (await confirm({
        title: "Discard this report?",
        message: "What you wrote hasn’t been sent.",
        confirmLabel: "Discard",
        destructive: true,
      }));
    if (canClose) onClose();
  }

  return (
    <BottomSheet
      visible
      title="What’s wrong?"
      onClose={requestClose}
      footer={
        <Button
          label="Send report"
          disabled={!reason}
          loading={mutation.isPending}
          onPress={() => reason && mutation.mutate({ ...target, reason, details })}
          className="flex-1"
        />
      }
    >
      <Text className="text-muted">Only our team sees this. We never say who reported.</Text>
      <ChipRow>
        {REASON_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            selected={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </ChipRow>
      <TextField
        multiline
        label="Anything to add? (optional)"
        maxLength={MAX_REPORT_DETAILS_LENGTH}
        value={details}
        onChangeText={setDetails}
      />
      {mutation.isError && <Notice tone="error" message={getErrorMessage(mutation.error)} />}
    </BottomSheet>
  );
}
