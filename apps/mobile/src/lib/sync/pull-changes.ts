import type { BottleChanges } from "@corkwell/schemas/bottles";
import type { OpeningChanges } from "@corkwell/schemas/openings";
import { applyBottleChanges, applyOpeningChanges, type CellarCache } from "./cellar-cache";
import type { SyncTransport } from "./sync-transport";

/** Returns `cache` with every change after its cursors. Bottles come first, for the first screen. */
export async function pullChanges(
  transport: SyncTransport,
  cache: CellarCache,
  onBottlePage: (partialCache: CellarCache) => void,
): Promise<CellarCache> {
  let pulledCache = cache;

  let bottlePage: BottleChanges;
  do {
    bottlePage = await transport.request({
      path: "/bottles",
      query: { cursor: pulledCache.bottleCursor },
    });
    pulledCache = applyBottleChanges(pulledCache, bottlePage);
    onBottlePage(pulledCache);
  } while (bottlePage.hasMore);

  let openingPage: OpeningChanges;
  do {
    openingPage = await transport.request({
      path: "/openings",
      query: { cursor: pulledCache.openingCursor },
    });
    pulledCache = applyOpeningChanges(pulledCache, openingPage);
  } while (openingPage.hasMore);

  return pulledCache;
}
