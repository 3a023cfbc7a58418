import { convertCurrency } from "@corkwell/domain/money";
import type { QuizAnswers, TasteProfile } from "@corkwell/schemas/taste";
import { EMPTY_LEARNED_VECTOR } from "@corkwell/sommelier/taste/learned-vector";
import { sql, type Selectable } from "kysely";
import type { Database } from "../../database/connection";
import type { TasteTables } from "../../database/schema/taste";
import type { Actor } from "../accounts/sessions.controller";

type TasteProfileRow = Selectable<TasteTables["tasteProfiles"]>;
type Budget = Pick<TasteProfile, "budgetMax" | "currency">;

/** The rates are approximate, so a converted budget keeps only this many significant digits. */
const CONVERTED_BUDGET_PRECISION = 3;

/** Without an exchange rate, the budget stays in the currency in which it was entered. */
function convertBudget({ budgetMax, budgetCurrency }: TasteProfileRow, currency: string): Budget {
  if (budgetMax === null || budgetCurrency === null || budgetCurrency === currency) {
    return { budgetMax, currency };
  }
  const convertedBudget = convertCurrency(budgetMax, budgetCurrency, currency);
  if (convertedBudget === null) return { budgetMax, currency: budgetCurrency };
  return { budgetMax: Number(convertedBudget.toPrecision(CONVERTED_BUDGET_PRECISION)), currency };
}

function serializeTasteProfile(row: TasteProfileRow, currency: string): TasteProfile {
  const { userId, styles, sweetness, body, learnedVector } = row;
  return { userId, styles, sweetness, body, ...convertBudget(row, currency), learnedVector };
}

export function createEmptyTasteProfile({ userId, currency }: Actor): TasteProfile {
  const answers = { styles: [], sweetness: null, body: null, budgetMax: null };
  return { userId, ...answers, currency, learnedVector: EMPTY_LEARNED_VECTOR };
}

/** Returns profiles by user id. A user with neither quiz answers nor ratings is absent. */
export async function getTasteProfiles(
  database: Database,
  userIds: readonly string[],
): Promise<Map<string, TasteProfile>> {
  const rows = await database
    .selectFrom("tasteProfiles")
    .innerJoin("users", "users.id", "tasteProfiles.userId")
    .selectAll("tasteProfiles")
    .select("users.currency")
    .where("tasteProfiles.userId", "=", sql<string>`any(${userIds})`)
    .execute();
  return new Map(rows.map((row) => [row.userId, serializeTasteProfile(row, row.currency)]));
}

export async function getTasteProfile(
  database: Database,
  userId: string,
): Promise<TasteProfile | null> {
  return (await getTasteProfiles(database, [userId])).get(userId) ?? null;
}

/** Replaces the quiz answers and keeps `learnedVector`. */
export async function saveQuizAnswers(
  database: Database,
  { userId, currency }: Actor,
  answers: QuizAnswers,
): Promise<TasteProfile> {
  const fields = { ...answers, styles: [...new Set(answers.styles)], budgetCurrency: currency };
  const row = await database
    .insertInto("tasteProfiles")
    .values({ userId, ...fields })
    .onConflict((conflict) => conflict.column("userId").doUpdateSet(fields))
    .returningAll()
    .executeTakeFirstOrThrow();
  return serializeTasteProfile(row, currency);
}
