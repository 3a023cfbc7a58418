import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

export interface ReceivedMail {
  subject: string;
  text: string;
  token: string | null;
}

export interface SmtpSink {
  url: string;
  /** Returns the messages sent to `email`, newest first. */
  listMail(email: string): ReceivedMail[];
  close(): Promise<void>;
}

export function extractLinkToken(text: string): string | null {
  return text.match(/[?&]token=(\w+)/)?.[1] ?? null;
}

/** Starts an SMTP server on a free loopback port that keeps messages in memory. */
export async function startSmtpSink(
  onMail?: (email: string, mail: ReceivedMail) => void,
): Promise<SmtpSink> {
  const mailByEmail = new Map<string, ReceivedMail[]>();
  const listMail = (email: string): ReceivedMail[] => mailByEmail.get(email.toLowerCase()) ?? [];

  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, session, acceptMessage) {
      const { subject = "", text = "" } = await PostalMime.parse(await buffer(stream));
      const mail = { subject, text, token: extractLinkToken(text) };
      for (const { address } of session.envelope.rcptTo) {
        mailByEmail.set(address.toLowerCase(), [mail, ...listMail(address)]);
        onMail?.(address, mail);
      }
      acceptMessage();
    },
  });
  const listener = server.listen(0, "127.0.0.1");
  await once(listener, "listening");

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    listMail,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
