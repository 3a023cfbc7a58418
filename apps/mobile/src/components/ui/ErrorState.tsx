import type { ReactNode } from "react";
import { hasErrorCode } from "@/lib/api/api-error";
import { getErrorMessage, type ErrorMessages } from "@/lib/api/error-messages";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  error: unknown;
  messages?: ErrorMessages;
  onRetry?(): void;
  className?: string;
}

export function ErrorState({ error, messages, onRetry, className }: ErrorStateProps): ReactNode {
  const isUnreachable = hasErrorCode(error, "network");
  return (
    <EmptyState
      icon={isUnreachable ? "cloud-off-outline" : "alert-circle-outline"}
      title={isUnreachable ? "No connection" : "That didn’t load"}
      message={getErrorMessage(error, messages)}
      className={className}
    >
      {onRetry && <Button variant="tonal" icon="refresh" label="Try again" onPress={onRetry} />}
    </EmptyState>
  );
}
