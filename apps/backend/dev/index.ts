import type { HttpBindings } from "@hono/node-server";
import { Hono } from "hono";
import { cors } from "hono/cors";
import { fileURLToPath } from "node:url";
import { createApp } from "../src/app";
import { parseConfig } from "../src/config";
import type { App } from "../src/http/openapi";
import { exitWithError } from "../src/exit";
import { runBackend } from "../src/lifecycle";
import { createLabelService } from "../src/services/ai/label-service";
import { systemClock } from "../src/services/clock";
import { createServices } from "../src/services/services";
import { ensureDatabase, getDevDatabaseUrl } from "./databases";
import { createFakeReceiptVerifier } from "./fake-receipt-verifier";
import { seedDemoData } from "./seeds";
import { startSmtpSink, type SmtpSink } from "./smtp-sink";
import { createSourceCellarFileReader } from "./source-cellar-file-reader";
import { createSourceTextRecognizer } from "./source-text-recognizer";
import { unlimitedRateLimiter } from "./unlimited-rate-limiter";

/** Adds the mailbox route, and CORS for the browser preview. */
function createDevApp(app: App, smtpSink: SmtpSink): Hono<{ Bindings: HttpBindings }> {
  const allowAnyOrigin = cors({ maxAge: 3600, exposeHeaders: ["*"] });
  return new Hono<{ Bindings: HttpBindings }>()
    .use((context, next) =>
      context.req.header("Origin") && !context.req.header("Upgrade")
        ? allowAnyOrigin(context, next)
        : next(),
    )
    .get("/dev/mailbox", (context) =>
      context.json(smtpSink.listMail(context.req.query("to") ?? "")),
    )
    .all("*", (context) => app.fetch(context.req.raw, context.env));
}

async function main(): Promise<void> {
  const databaseUrl = getDevDatabaseUrl();
  await ensureDatabase(databaseUrl);
  const smtpSink = await startSmtpSink((email, mail) =>
    console.log(`Mail to ${email}: ${mail.text.match(/http\S+/)?.[0]}`),
  );
  const config = parseConfig({
    PUBLIC_URL: `http://localhost:${process.env.PORT ?? 3000}`,
    MEDIA_DIRECTORY: fileURLToPath(new URL("../../../.data/media", import.meta.url)),
    MAIL_FROM: "Corkwell <no-reply@corkwell.test>",
    LOG_LEVEL: "warn",
    ...process.env,
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpSink.url,
  });
  const services = await createServices(config, {
    cellarFiles: createSourceCellarFileReader(),
    labels: createLabelService(createSourceTextRecognizer()),
    rateLimiter: unlimitedRateLimiter,
    receipts: createFakeReceiptVerifier(systemClock),
  });
  await seedDemoData(services);
  console.log(`Dev backend: ${config.PUBLIC_URL}`);
  await runBackend(createDevApp(createApp(services), smtpSink).fetch, services);
  await smtpSink.close();
}

main().catch(exitWithError);
