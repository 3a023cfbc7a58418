import type { Config } from "../config";
import { createDatabase, createPool } from "../database/connection";
import { migrateDatabase } from "../database/migrate";
import { RealtimeService } from "../realtime/realtime-service";
import { createChatService, type ChatService } from "./ai/chat-service";
import { createLabelService, type LabelService } from "./ai/label-service";
import { systemClock } from "./clock";
import type { CoreServices } from "./core-services";
import { createCellarFileReader, type CellarFileReader } from "./imports/cellar-file-reader";
import { createLogger } from "./logger";
import { createMailService, type MailService } from "./mail/mail-service";
import { createMediaStorage, type MediaStorage } from "./media/media-storage";
import { createRateLimiter } from "./rate-limiter";
import { createReceiptVerifier } from "./receipts/receipt-verifier";
import type { ReceiptVerifier } from "./receipts/types";

export interface AiService {
  labels: LabelService;
  chat: ChatService;
}

export interface Services extends CoreServices {
  ai: AiService;
  cellarFiles: CellarFileReader;
  mail: MailService;
  media: MediaStorage;
  realtime: RealtimeService;
  receipts: ReceiptVerifier;
}

export type ServiceOverrides = Partial<
  Pick<
    Services,
    "clock" | "logger" | "rateLimiter" | "cellarFiles" | "mail" | "media" | "receipts"
  > &
    AiService
>;

/** Migrates the database and builds the real implementation of each service not in `overrides`. */
export async function createServices(
  config: Config,
  overrides: ServiceOverrides = {},
): Promise<Services> {
  const logger = overrides.logger ?? createLogger(config.LOG_LEVEL);
  const pool = createPool(config.DATABASE_URL, logger);
  const core: CoreServices = {
    config,
    logger,
    pool,
    database: createDatabase(pool),
    clock: overrides.clock ?? systemClock,
    rateLimiter: overrides.rateLimiter ?? createRateLimiter(pool),
  };
  await migrateDatabase(core.database);
  return {
    ...core,
    ai: {
      labels: overrides.labels ?? createLabelService(),
      chat: overrides.chat ?? createChatService(config, logger),
    },
    cellarFiles: overrides.cellarFiles ?? createCellarFileReader(),
    mail: overrides.mail ?? createMailService(config),
    media: overrides.media ?? (await createMediaStorage(config.MEDIA_DIRECTORY)),
    realtime: new RealtimeService(core),
    receipts: overrides.receipts ?? createReceiptVerifier(config),
  };
}

export async function closeServices(services: Services): Promise<void> {
  await services.realtime.close();
  await services.ai.labels.close();
  await services.cellarFiles.close();
  await services.database.destroy();
}
