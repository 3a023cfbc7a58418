import { parsePrice } from "@corkwell/domain/money";
import { quizAnswersSchema, type QuizAnswers, type TasteProfile } from "@corkwell/schemas/taste";
import { listBudgetOptions, type QuestionName } from "./quiz-questions";

export interface QuizDraft extends Pick<TasteProfile, "styles" | "sweetness" | "body"> {
  /** Null is no limit, and undefined is no selection. */
  budgetPreset: number | null | undefined;
  /** Applies while `budgetPreset` is undefined. */
  budgetText: string;
}

export const EMPTY_QUIZ_DRAFT: QuizDraft = {
  styles: [],
  sweetness: null,
  body: null,
  budgetPreset: undefined,
  budgetText: "",
};

export function hasQuizAnswers(profile: TasteProfile): boolean {
  return profile.body !== null;
}

export function createQuizDraft(profile: TasteProfile): QuizDraft {
  if (!hasQuizAnswers(profile)) return EMPTY_QUIZ_DRAFT;
  const { styles, sweetness, body, budgetMax, currency } = profile;
  const draft = { ...EMPTY_QUIZ_DRAFT, styles, sweetness, body };
  const isPreset = listBudgetOptions(currency).some(({ value }) => value === budgetMax);
  return isPreset
    ? { ...draft, budgetPreset: budgetMax }
    : { ...draft, budgetText: String(budgetMax) };
}

/** Returns undefined if no valid budget is selected or typed. */
function parseBudget({ budgetPreset, budgetText }: QuizDraft): number | null | undefined {
  if (budgetPreset !== undefined) return budgetPreset;
  return quizAnswersSchema.shape.budgetMax.safeParse(parsePrice(budgetText)).data ?? undefined;
}

export function isAnswered(draft: QuizDraft, questionName: QuestionName): boolean {
  if (questionName === "styles") return draft.styles.length > 0;
  if (questionName === "budget") return parseBudget(draft) !== undefined;
  return draft[questionName] !== null;
}

/** Throws unless every question of `draft` is answered. */
export function parseQuizDraft(draft: QuizDraft): QuizAnswers {
  return quizAnswersSchema.parse({ ...draft, budgetMax: parseBudget(draft) });
}
