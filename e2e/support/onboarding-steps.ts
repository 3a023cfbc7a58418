import { expect, type Page } from "@playwright/test";

const TOUR_CARD_COUNT = 5;

type StepCallback = (stepName: string) => Promise<void>;

export async function completeTour(page: Page, onStep?: StepCallback): Promise<void> {
  for (let cardNumber = 1; cardNumber <= TOUR_CARD_COUNT; cardNumber++) {
    await expect(page.getByLabel(`Step ${cardNumber} of ${TOUR_CARD_COUNT}`)).toBeVisible();
    await onStep?.(`tour-${cardNumber}`);
    const buttonName = cardNumber < TOUR_CARD_COUNT ? "Next" : "Find my taste";
    await page.getByRole("button", { name: buttonName }).click();
  }
}

/** Answers as someone who likes full, dry reds. */
export async function completeQuiz(page: Page, onStep?: StepCallback): Promise<void> {
  const answers = [
    ["styles", page.getByRole("checkbox", { name: "Bold red" })],
    ["sweetness", page.getByRole("radio", { name: "Dry", exact: true })],
    ["body", page.getByRole("radio", { name: "Full", exact: true })],
    ["budget", page.getByRole("radio", { name: "Up to" }).nth(1)],
  ] as const;
  for (const [questionName, option] of answers) {
    await option.click();
    await onStep?.(`quiz-${questionName}`);
    await page.getByRole("button", { name: /Continue|Save/ }).click();
  }
  await expect(page.getByRole("heading", { name: "Full and dry" })).toBeVisible();
  await onStep?.("quiz-result");
  await page.getByRole("button", { name: "Start my cellar" }).click();
}
