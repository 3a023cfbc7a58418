import { MIN_PASSWORD_LENGTH } from "@corkwell/schemas/accounts";
import type { ErrorMessages } from "../api/error-messages";

export const AUTH_ERROR_MESSAGES: ErrorMessages = {
  invalid_credentials: "That email and password don’t match. Try again, or sign in with a link.",
  invalid_link: "A link works once, for 15 minutes. Ask for a new one and you’ll be right in.",
  underage: "You need to be of legal drinking age to use Corkwell.",
  mail_unavailable: "We couldn’t send the email just now. Please try again shortly.",
  wrong_password: "That isn’t your current password.",
};

export const NAME_FIELD_PROPS = {
  label: "Your name",
  autoComplete: "given-name",
  autoCapitalize: "words",
  maxLength: 60,
  hint: "What friends see when you taste together.",
  invalidMessage: "Tell us what to call you.",
} as const;

export const EMAIL_FIELD_PROPS = {
  label: "Email",
  inputMode: "email",
  autoComplete: "email",
  autoCapitalize: "none",
  autoCorrect: false,
  invalidMessage: "Enter your email, like name@example.com.",
} as const;

export const CURRENT_PASSWORD_FIELD_PROPS = {
  secureTextEntry: true,
  autoComplete: "current-password",
  autoCapitalize: "none",
  autoCorrect: false,
  maxLength: 200,
} as const;

export const NEW_PASSWORD_FIELD_PROPS = {
  ...CURRENT_PASSWORD_FIELD_PROPS,
  label: "New password",
  autoComplete: "new-password",
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
  invalidMessage: `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
} as const;
