import type { BottleChanges } from "@corkwell/schemas/bottles";
import type { OpeningChanges } from "@corkwell/schemas/openings";
import { hasErrorCode } from "../api/api-error";
import { applyBottleChanges, applyOpeningChanges, type CellarCache } from "./cellar-cache";
import type { SyncTransport } from "./sync-transport";

/** A cursor that the server cannot read is replaced by a full sync. */
async function fetchPage<Page>(
  transport: SyncTransport,
  path: string,
  cursor: string | null,
): Promise<Page> {
  try {
    return await transport.request({ path, query: { cursor } });
  } catch (error) {
    if (cursor === null || !hasErrorCode(error, "validation_failed")) throw error;
    return transport.request({ path });
  }
}

/** Returns `cache` with every change after its cursors. Bottles come first, for the first screen. */
export async function pullChanges(
  transport: SyncTransport,
  cache: CellarCache,
  onBottlePage: (partialCache: CellarCache) => void,
): Promise<CellarCache> {
  let pulledCache = cache;

  let bottlePage: BottleChanges;
  do {
    bottlePage = await fetchPage(transport, "/bottles", pulledCache.bottleCursor);
    pulledCache = applyBottleChanges(pulledCache, bottlePage);
    onBottlePage(pulledCache);
  } while (bottlePage.hasMore);

  let openingPage: OpeningChanges;
  do {
    openingPage = await fetchPage(transport, "/openings", pulledCache.openingCursor);
    pulledCache = applyOpeningChanges(pulledCache, openingPage);
  } while (openingPage.hasMore);

  return pulledCache;
}
