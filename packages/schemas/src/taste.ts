import { QUIZ_STYLES } from "@corkwell/domain/wine";
import { z } from "zod";
import { idSchema } from "./common";

/** Large enough for currencies with a small unit, such as the rupiah. */
export const MAX_BUDGET = 1_000_000_000;

const quizLevelSchema = z.int().min(1).max(5);

export const quizAnswersSchema = z.object({
  styles: z.array(z.enum(QUIZ_STYLES)).max(50),
  sweetness: quizLevelSchema.describe("1 is dry and 5 is very sweet."),
  body: quizLevelSchema.describe("1 is very light and 5 is very full."),
  budgetMax: z
    .number()
    .min(0.01)
    .max(MAX_BUDGET)
    .nullable()
    .describe("Price of one bottle in the user's currency. Null is no limit."),
});
export type QuizAnswers = z.infer<typeof quizAnswersSchema>;

export const learnedVectorSchema = z.object({
  ratingCount: z.int(),
  weights: z
    .record(z.string(), z.number())
    .describe("Stars above the user's usual score, by feature key such as 'grape:Nebbiolo'."),
});
export type LearnedVector = z.infer<typeof learnedVectorSchema>;

export const tasteProfileSchema = quizAnswersSchema.extend({
  userId: idSchema,
  sweetness: quizLevelSchema.nullable().describe("Null before the quiz."),
  body: quizLevelSchema.nullable().describe("Null before the quiz."),
  currency: z.string().describe("The currency of budgetMax."),
  learnedVector: learnedVectorSchema,
});
export type TasteProfile = z.infer<typeof tasteProfileSchema>;
