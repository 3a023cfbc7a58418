import {
  AGREEMENT_TOLERANCE,
  findMostDivisiveWine,
  getScoreTrends,
  rankPalates,
} from "@corkwell/domain/tastings/insights";
import type {
  PalateAgreement,
  TastingHistoryEntry,
  TastingInsights,
} from "@corkwell/schemas/tasting-recaps";
import { identifyWine } from "@corkwell/sommelier/wine/identify-wine";
import { sql } from "kysely";
import type { Database } from "../../database/connection";
import { ApiError } from "../../http/api-error";
import type { CoreServices } from "../../services/core-services";
import { getHousehold } from "../accounts/account.controller";
import { excludeBlocked } from "../discover/visibility";
import type { Actor } from "../accounts/sessions.controller";
import { getEndedTastingRow } from "./recaps.controller";
import { listWineRows, type MemberTastingRow } from "./views.controller";

const HISTORY_LENGTH = 8;
const RANKING_LENGTH = 5;
/** Trends use the most recent scores, which bounds the calls to `identifyWine`. */
const MAX_TREND_SCORE_COUNT = 500;

/** Compares `userId` with each other taster in one ended tasting, or in all if `tastingId` is null. */
async function listPalateAgreements(
  database: Database,
  userId: string,
  tastingId: string | null,
): Promise<PalateAgreement[]> {
  const difference = sql<number>`abs(mine.score - theirs.score)`;
  const rows = await database
    .selectFrom("ratings as mine")
    .innerJoin("tastingWines as wines", "wines.id", "mine.tastingWineId")
    .innerJoin("tastings", "tastings.id", "wines.tastingId")
    .innerJoin("ratings as theirs", "theirs.tastingWineId", "wines.id")
    .innerJoin("users", "users.id", "theirs.userId")
    .select(({ fn }) => [
      "users.id",
      "users.displayName",
      fn.countAll<number>().as("sharedWineCount"),
      fn
        .countAll<number>()
        .filterWhere(difference, "<=", AGREEMENT_TOLERANCE)
        .as("agreedWineCount"),
      fn.avg<number>(difference).as("meanDifference"),
    ])
    .where("mine.userId", "=", userId)
    .where("theirs.userId", "!=", userId)
    .where(difference, "is not", null)
    .where("tastings.status", "=", "ended")
    .where("users.deletedAt", "is", null)
    .where(excludeBlocked(userId, "users.id"))
    .$if(tastingId !== null, (query) => query.where("tastings.id", "=", tastingId))
    .groupBy("users.id")
    .orderBy("users.displayName")
    .execute();
  return rankPalates(rows)
    .slice(0, RANKING_LENGTH)
    .map(({ id, displayName, ...comparison }) => ({ person: { id, displayName }, ...comparison }));
}

async function listHistory(
  database: Database,
  userId: string,
  tasting: MemberTastingRow,
): Promise<TastingHistoryEntry[]> {
  const wineAverage = sql<number>`(select avg(score) from unnest(wines.final_scores) as score)`;
  const rows = await database
    .selectFrom("ratings")
    .innerJoin("tastingWines as wines", "wines.id", "ratings.tastingWineId")
    .innerJoin("tastings", "tastings.id", "wines.tastingId")
    .select(["tastings.id as tastingId", "tastings.name", "tastings.startsAt"])
    .select(({ fn }) => [
      fn.avg<number>("ratings.score").as("myAverage"),
      fn.avg<number>(wineAverage).as("groupAverage"),
    ])
    .where("ratings.userId", "=", userId)
    .where("ratings.score", "is not", null)
    .where("tastings.endedAt", "<=", tasting.endedAt)
    .groupBy("tastings.id")
    .orderBy("tastings.endedAt", "desc")
    .limit(HISTORY_LENGTH)
    .execute();
  return rows.reverse().map((row) => ({ ...row, startsAt: row.startsAt.toISOString() }));
}

async function getAllTastingsInsights(
  database: Database,
  userId: string,
): Promise<TastingInsights["allTastings"]> {
  const rows = await database
    .selectFrom("ratings")
    .innerJoin("tastingWines as wines", "wines.id", "ratings.tastingWineId")
    .innerJoin("tastings", "tastings.id", "wines.tastingId")
    .select(["wines.name", "producer", "region", "country", "colour", "grapes", "score"])
    .where("ratings.userId", "=", userId)
    .where("ratings.score", "is not", null)
    .where("tastings.status", "=", "ended")
    .orderBy("tastings.endedAt", "desc")
    .limit(MAX_TREND_SCORE_COUNT)
    .$narrowType<{ score: number }>()
    .execute();
  const scoredWines = rows.map((row) => ({ ...identifyWine(row), score: row.score }));
  const grapeScores = scoredWines.flatMap(({ grapes: [mainGrape], score }) =>
    mainGrape ? [{ name: mainGrape, score }] : [],
  );
  const regionScores = scoredWines.flatMap(({ region, score }) =>
    region ? [{ name: region.name, score }] : [],
  );
  return {
    palateAgreements: await listPalateAgreements(database, userId, null),
    grapeTrends: getScoreTrends(grapeScores, RANKING_LENGTH),
    regionTrends: getScoreTrends(regionScores, RANKING_LENGTH),
  };
}

export async function getInsights(
  services: CoreServices,
  actor: Actor,
  tastingId: string,
): Promise<TastingInsights> {
  const { database } = services;
  const tasting = await getEndedTastingRow(database, actor, tastingId);
  const { plan } = await getHousehold(services, actor.householdId);
  if (plan === "glass") {
    throw new ApiError(402, "plan_required", 'Tasting insights require a plan above "glass"');
  }

  const scoreSpreads = (await listWineRows(database, tastingId))
    .filter(({ finalScores }) => finalScores.length > 0)
    .map(({ id, finalScores }) => ({ tastingWineId: id, scores: finalScores }));
  const [closestPalate = null] = await listPalateAgreements(database, actor.userId, tastingId);
  return {
    scoreSpreads,
    mostDivisiveWineId: findMostDivisiveWine(scoreSpreads)?.tastingWineId ?? null,
    closestPalate,
    history: await listHistory(database, actor.userId, tasting),
    allTastings: plan === "sommelier" ? await getAllTastingsInsights(database, actor.userId) : null,
  };
}
