import { ApiError } from "@/lib/api/api-error";
import { getErrorMessage } from "@/lib/api/error-messages";

const UNAVAILABLE_MESSAGE = "The sommelier is unavailable, try again";

const REFUSAL_MESSAGES = {
  conversation_full: "That conversation is full. Send your message again to start a new one.",
  not_found: "That conversation or bottle is gone. Send your message again to start afresh.",
};

export function getChatErrorMessage(error: Error): string {
  const isRefusal = error instanceof ApiError && error.status !== null && error.status < 500;
  return isRefusal ? getErrorMessage(error, REFUSAL_MESSAGES) : UNAVAILABLE_MESSAGE;
}
