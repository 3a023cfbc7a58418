import type { ReactNode } from "react";
import { Notice } from "@/components/ui/Notice";
import { getErrorMessage } from "@/lib/api/error-messages";
import { AUTH_ERROR_MESSAGES } from "@/lib/auth/messages";

export function AuthErrorNotice({ error }: { error: unknown }): ReactNode {
  return error ? (
    <Notice tone="error" message={getErrorMessage(error, AUTH_ERROR_MESSAGES)} />
  ) : null;
}
