import { formatMoney } from "@corkwell/domain/money";
import type { IconName } from "@/components/ui/Icon";
import { getRoundBudget } from "@/lib/taste/budgets";

export interface StarterPrompt {
  icon: IconName;
  text: string;
}

export interface PhraseCategory {
  label: string;
  icon: IconName;
  title: string;
  hint: string;
  options: string[];
}

export const GENERAL_PROMPTS: StarterPrompt[] = [
  { icon: "glass-wine", text: "What should I open tonight?" },
  { icon: "silverware-fork-knife", text: "What goes with mushroom risotto?" },
  { icon: "timer-sand", text: "What should I drink soon?" },
  { icon: "book-open-outline", text: "Barolo or Barbaresco: what is the difference?" },
];

export const EMPTY_CELLAR_PROMPTS: StarterPrompt[] = [
  { icon: "shopping-outline", text: "Which wine should I buy?" },
  { icon: "silverware-fork-knife", text: "What goes with roast chicken?" },
  { icon: "timer-sand", text: "How long does an open bottle keep?" },
  { icon: "book-open-outline", text: "What is tannin?" },
];

export const BOTTLE_PROMPTS: StarterPrompt[] = [
  { icon: "glass-wine", text: "What does it taste like?" },
  { icon: "timer-sand", text: "Is it ready to drink?" },
  { icon: "thermometer", text: "How do I serve it?" },
  { icon: "silverware-fork-knife", text: "What food goes with it?" },
  { icon: "bottle-wine-outline", text: "What is similar?" },
];

// prettier-ignore
const DISHES = [
  "Steak", "Roast chicken", "Roast lamb", "Pork chops", "Burgers", "Salmon", "Oysters", "Sushi",
  "Pizza", "Tomato pasta", "Mushroom risotto", "Spicy curry", "Tacos", "Green salad",
  "Cheese board", "Chocolate cake",
];

// prettier-ignore
const OCCASIONS = [
  "Weeknight", "Date night", "Dinner party", "Anniversary", "Birthday", "Celebration", "Party",
  "Picnic", "Barbecue", "Aperitif", "Brunch", "Gift",
];

const BUDGETS_IN_EUROS = [10, 20, 30, 50, 100];

export function listPhraseCategories(currency: string): PhraseCategory[] {
  const budgets = BUDGETS_IN_EUROS.map(
    (amount) => `Under ${formatMoney(getRoundBudget(amount, currency), currency)}`,
  );
  return [
    {
      label: "Dish",
      icon: "silverware-fork-knife",
      title: "What are you eating?",
      hint: "Pick one, or type any dish in your message.",
      options: DISHES,
    },
    {
      label: "Occasion",
      icon: "party-popper",
      title: "What’s the occasion?",
      hint: "Your best bottles are saved for the big ones.",
      options: OCCASIONS,
    },
    {
      label: "Budget",
      icon: "wallet-outline",
      title: "What’s the budget?",
      hint: "For one bottle, from your cellar or a shop.",
      options: [...new Set(budgets), "Money no object"],
    },
  ];
}
