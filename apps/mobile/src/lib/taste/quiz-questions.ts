import { formatMoney } from "@corkwell/domain/money";
import { getRoundBudget } from "./budgets";

export const QUESTION_NAMES = ["styles", "sweetness", "body", "budget"] as const;
export type QuestionName = (typeof QUESTION_NAMES)[number];

export interface QuizOption<Value> {
  value: Value;
  label: string;
  description: string;
}

export const QUESTIONS: Record<QuestionName, { title: string; hint: string }> = {
  styles: { title: "What do you love to drink?", hint: "Pick as many as you like." },
  sweetness: {
    title: "How sweet do you like it?",
    hint: "Think of the glass you pour most often.",
  },
  body: { title: "Light or full?", hint: "Body is how weighty a wine feels in the mouth." },
  budget: {
    title: "What do you spend on a bottle?",
    hint: "We use this when we suggest wines to buy.",
  },
};

export const SWEETNESS_OPTIONS: QuizOption<number>[] = [
  { value: 1, label: "Dry", description: "Chablis, Chianti and most reds" },
  { value: 2, label: "Just off dry", description: "Prosecco, Gewürztraminer" },
  { value: 3, label: "Gently sweet", description: "Riesling Spätlese, White Zinfandel" },
  { value: 4, label: "Sweet", description: "Moscato d’Asti, Port" },
  { value: 5, label: "Dessert in a glass", description: "Sauternes, ice wine" },
];

export const BODY_OPTIONS: QuizOption<number>[] = [
  { value: 1, label: "Featherlight", description: "Vinho Verde, Muscadet" },
  { value: 2, label: "Light", description: "Beaujolais, Pinot Grigio" },
  { value: 3, label: "In between", description: "Chianti, white Burgundy" },
  { value: 4, label: "Full", description: "Bordeaux, oaked Chardonnay" },
  { value: 5, label: "Big and powerful", description: "Barossa Shiraz, Amarone" },
];

const BUDGET_PRESETS = [
  { amountInEuros: 10, description: "Good value, any night" },
  { amountInEuros: 20, description: "A nice bottle with dinner" },
  { amountInEuros: 35, description: "Something to linger over" },
  { amountInEuros: 60, description: "Worth a place in the cellar" },
];

/** The option with a null value is no limit. */
export function listBudgetOptions(currency: string): QuizOption<number | null>[] {
  const presetOptions = BUDGET_PRESETS.map(({ amountInEuros, description }) => {
    const value = getRoundBudget(amountInEuros, currency);
    return { value, label: formatBudget(value, currency), description };
  });
  const label = formatBudget(null, currency);
  return [...presetOptions, { value: null, label, description: "If it’s the right wine" }];
}

export function formatBudget(budgetMax: number | null, currency: string): string {
  return budgetMax === null ? "No limit" : `Up to ${formatMoney(budgetMax, currency)}`;
}
