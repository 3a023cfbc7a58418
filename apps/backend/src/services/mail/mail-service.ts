import nodemailer from "nodemailer";
import type { Config } from "../../config";
import { ApiError } from "../../http/api-error";

/** Below the app's 10 s request timeout, so that the user learns the cause of a failure. */
const SMTP_TIMEOUT_MS = 8000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface MailService {
  sendMail(message: MailMessage): Promise<void>;
}

export function createMailService(config: Config): MailService {
  const transport = nodemailer.createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const from = config.MAIL_FROM ?? `Corkwell <no-reply@${new URL(config.PUBLIC_URL).hostname}>`;
  return {
    async sendMail(message) {
      try {
        await transport.sendMail({ from, ...message });
      } catch (cause) {
        throw new ApiError(503, "mail_unavailable", "The SMTP server did not accept the message", {
          cause,
        });
      }
    },
  };
}
