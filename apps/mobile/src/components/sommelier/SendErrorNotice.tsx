import type { ReactNode } from "react";
import { Notice } from "@/components/ui/Notice";
import { useAccount } from "@/hooks/use-account";
import { hasErrorCode } from "@/lib/api/api-error";
import { openPaywall } from "@/lib/navigation";
import { getChatErrorMessage } from "@/lib/sommelier/chat-errors";

interface SendErrorNoticeProps {
  error: Error;
  onRetry?(): void;
}

export function SendErrorNotice({ error, onRetry }: SendErrorNoticeProps): ReactNode {
  const usage = useAccount().data?.usage;
  const message = getChatErrorMessage(error);

  if (!hasErrorCode(error, "ai_limit_reached")) {
    return <Notice tone="error" message={message} actionLabel="Retry" onAction={onRetry} />;
  }
  const hasTurnsAgain = usage && usage.aiTurnCount < usage.aiTurnLimit;
  if (hasTurnsAgain) return null;
  return (
    <Notice
      tone="warning"
      message={message}
      actionLabel="See plans"
      onAction={() => openPaywall("ai_limit_reached")}
    />
  );
}
