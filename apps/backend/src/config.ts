import { z } from "zod";
import { chatEnvironmentSchema } from "./services/ai/chat-service";
import { receiptEnvironmentSchema } from "./services/receipts/receipt-verifier";

const environmentSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "Expected a postgres:// URL"),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, "")),
    MEDIA_DIRECTORY: z.string().min(1),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    HOST: z.string().optional(),
    MAIL_FROM: z.string().optional(),
    SUPPORT_EMAIL: z.email().optional(),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  })
  .and(chatEnvironmentSchema)
  .and(receiptEnvironmentSchema);

export type Config = z.infer<typeof environmentSchema>;

/** An empty variable counts as unset, as in an environment file with the line `PORT=`. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.entries(environment).filter(([, value]) => value !== "");
  const result = environmentSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) throw new Error(`Invalid environment:\n${z.prettifyError(result.error)}`);
  return result.data;
}
