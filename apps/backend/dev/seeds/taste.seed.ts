import type { QuizAnswers } from "@corkwell/schemas/taste";
import { saveQuizAnswers } from "../../src/controllers/taste/taste.controller";
import type { Services } from "../../src/services/services";
import type { DemoUsers } from "./users.seed";

// prettier-ignore
const DEMO_ANSWERS: [keyof DemoUsers, QuizAnswers][] = [
  ["maria", { styles: ["bold-red", "light-red", "sparkling"], sweetness: 1, body: 4, budgetMax: 35 }],
  ["jonas", { styles: ["bold-red", "fortified"], sweetness: 1, body: 5, budgetMax: 25 }],
  ["priya", { styles: ["aromatic-white", "sparkling", "sweet"], sweetness: 3, body: 2, budgetMax: 20 }],
  ["ines", { styles: ["light-red", "bold-red", "rich-white"], sweetness: 1, body: 3, budgetMax: 50 }],
  ["tom", { styles: ["crisp-white", "rose"], sweetness: 1, body: 2, budgetMax: 15 }],
];

export async function seedTaste({ database }: Services, users: DemoUsers): Promise<void> {
  for (const [userName, answers] of DEMO_ANSWERS) {
    await saveQuizAnswers(database, users[userName], answers);
  }
}
