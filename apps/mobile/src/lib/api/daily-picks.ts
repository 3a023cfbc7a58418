import type { DailyPick, DailyPickPage, SimilarBottle } from "@corkwell/schemas/daily-picks";
import type { ApiClient } from "./client";

export function getDailyPick(api: ApiClient): Promise<DailyPick> {
  return api.request({ path: "/ai/daily-pick" });
}

export function listDailyPicks(api: ApiClient, cursor: string | undefined): Promise<DailyPickPage> {
  return api.request({ path: "/daily-picks", query: { cursor } });
}

export function getSimilarBottle(api: ApiClient, date: string): Promise<SimilarBottle> {
  return api.request({ path: `/daily-picks/${date}/similar-bottle` });
}
