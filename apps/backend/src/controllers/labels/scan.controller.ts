import type { CellarMatch, LabelScan } from "@corkwell/schemas/scan";
import { createCellarIndex, type CellarIndex } from "@corkwell/sommelier/label/match-cellar";
import { LRUCache } from "lru-cache";
import type { Database } from "../../database/connection";
import { ApiError } from "../../http/api-error";
import type { LabelRequest } from "../../services/ai/label-service";
import { RecognizerBusyError } from "../../services/ai/ocr/text-recognizer";
import type { RateLimit } from "../../services/rate-limiter";
import type { Services } from "../../services/services";
import { readMedia } from "./media.controller";
import { runAiTurn } from "../membership/plan-limits.controller";
import type { Actor } from "../accounts/sessions.controller";

export const LABEL_RATE_LIMIT: RateLimit = {
  name: "label-reading",
  maxCount: 100,
  periodSeconds: 600,
};
const BUSY_RETRY_AFTER_SECONDS = 10;
const MAX_CACHED_BOTTLE_COUNT = 50_000;

/** By household id. An entry is valid while `version` equals the household's. */
export type CellarIndexCache = LRUCache<string, { version: number; index: CellarIndex }>;

export function createCellarIndexCache(): CellarIndexCache {
  return new LRUCache({ maxSize: MAX_CACHED_BOTTLE_COUNT });
}

async function getCellarIndex(
  database: Database,
  cache: CellarIndexCache,
  householdId: string,
): Promise<CellarIndex> {
  const { version } = await database
    .selectFrom("households")
    .select("version")
    .where("id", "=", householdId)
    .executeTakeFirstOrThrow();
  const cachedEntry = cache.get(householdId);
  if (cachedEntry?.version === version) return cachedEntry.index;

  const bottles = await database
    .selectFrom("bottles")
    .select(["id", "name", "producer", "vintage", "region", "colour", "grapes", "quantity"])
    .where("householdId", "=", householdId)
    .where("deletedAt", "is", null)
    .execute();
  const index = createCellarIndex(bottles);
  cache.set(householdId, { version, index }, { size: bottles.length + 1 });
  return index;
}

async function createLabelRequest(
  services: Services,
  actor: Actor,
  labelImageKey: string,
  signal: AbortSignal,
): Promise<LabelRequest> {
  await services.rateLimiter.countRequest(LABEL_RATE_LIMIT, actor.userId);
  const image = await readMedia(services, actor, labelImageKey, "full");
  return { labelImageKey, image, signal, currentYear: services.clock.getNow().getUTCFullYear() };
}

function throwAiUnavailable(cause: unknown): never {
  if (cause instanceof RecognizerBusyError) {
    throw new ApiError(503, "ai_unavailable", cause.message, {
      retryAfterSeconds: BUSY_RETRY_AFTER_SECONDS,
    });
  }
  throw new ApiError(503, "ai_unavailable", "Text recognition failed or was aborted", { cause });
}

export async function scanLabel(
  services: Services,
  actor: Actor,
  labelImageKey: string,
  signal: AbortSignal,
): Promise<LabelScan> {
  const request = await createLabelRequest(services, actor, labelImageKey, signal);
  return runAiTurn(services, actor, {
    kind: "scan",
    signal,
    async run() {
      const scan = await services.ai.labels.scanLabel(request).catch(throwAiUnavailable);
      if (!scan)
        throw new ApiError(
          422,
          "label_unreadable",
          `Image ${labelImageKey} shows no readable wine label`,
        );
      return scan;
    },
  });
}

export async function searchCellarByLabel(
  services: Services,
  cache: CellarIndexCache,
  actor: Actor,
  labelImageKey: string,
  signal: AbortSignal,
): Promise<CellarMatch> {
  const request = await createLabelRequest(services, actor, labelImageKey, signal);
  const cellarIndex = await getCellarIndex(services.database, cache, actor.householdId);
  return services.ai.labels.searchCellar(request, cellarIndex).catch(throwAiUnavailable);
}
