import { ApiError } from "./api-error";

/** Text for users, by `ApiError.code`. */
export type ErrorMessages = Partial<Record<string, string>>;

const DEFAULT_MESSAGE = "Something went wrong. Please try again.";
const SERVER_FAILURE_MESSAGE = "Corkwell is having trouble right now. Please try again shortly.";

const COMMON_MESSAGES: ErrorMessages = {
  network: "We can’t reach Corkwell. Check your connection and try again.",
  timeout: "This is taking longer than it should. Please try again.",
  unauthenticated: "Please sign in again.",
  validation_failed: "Something doesn’t look right. Check what you entered and try again.",
  not_found: "We couldn’t find that. It may have been removed.",
  rate_limited: "That’s a lot of tries. Wait a few minutes, then try again.",
  bottle_limit_reached: "Your cellar is full.",
  ai_limit_reached: "You’ve used this month’s sommelier questions and scans.",
  plan_required: "This comes with a larger plan.",
  ai_unavailable: "The sommelier is unavailable, try again",
};

/** Describes `error` for users. `featureMessages` adds codes and overrides the common ones. */
export function getErrorMessage(error: unknown, featureMessages: ErrorMessages = {}): string {
  if (!(error instanceof ApiError)) return DEFAULT_MESSAGE;
  const isServerFailure = error.status !== null && error.status >= 500;
  return (
    featureMessages[error.code] ??
    COMMON_MESSAGES[error.code] ??
    (isServerFailure ? SERVER_FAILURE_MESSAGE : DEFAULT_MESSAGE)
  );
}
