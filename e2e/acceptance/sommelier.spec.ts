import { generateEmail } from "../../apps/backend/dev/api-client";
import { pasteEmailLink, submitAgeGate } from "../support/auth-steps";
import { sendMessage } from "../support/chat-steps";
import { expect, getEmailLink, test } from "../support/fixtures";
import { completeQuiz, completeTour } from "../support/onboarding-steps";
import { photographLabel } from "../support/scan-steps";

test("a new user signs up, scans a label and is recommended that bottle", async ({ page }) => {
  const email = generateEmail();
  await page.goto("/");
  await page.getByRole("button", { name: "Get started" }).click();
  await submitAgeGate(page, 1990);
  await page.getByRole("textbox", { name: "Your name" }).fill("Alex");
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("button", { name: "Create account" }).click();
  await expect(page.getByRole("heading", { name: "Check your email" })).toBeVisible();
  await pasteEmailLink(page, await getEmailLink(email));
  await completeTour(page);
  await completeQuiz(page);

  await page.getByRole("button", { name: "Scan a label" }).click();
  await photographLabel(page);
  await expect(page.getByText("We read your label")).toBeVisible({ timeout: 60_000 });
  await page.getByRole("button", { name: "Save", exact: true }).click();

  await page.getByRole("tab", { name: "Sommelier" }).click();
  await sendMessage(page, "What should I open with oysters?");

  await page.getByRole("button", { name: /Chablis 2020.*out of 100 match/ }).click();
  await expect(page).toHaveURL(/\/bottles\//);
  await expect(page.getByRole("button", { name: "Open", exact: true })).toBeEnabled();
});

test("check 5: at 20 AI turns on Glass, a message shows the paywall and is not counted", async ({
  client,
  openApp,
}) => {
  for (let turnIndex = 0; turnIndex < 20; turnIndex++) {
    await client.fetchBody("POST", "/ai/chat", { text: "What goes with roast chicken?" });
  }
  const page = await openApp(client, "/sommelier");

  await sendMessage(page, "What goes with oysters?");

  await expect(page).toHaveURL("/paywall?reason=ai_limit_reached");
  await expect(page.getByRole("button", { name: /free trial/i })).toBeVisible();
  await page.goBack();
  await expect(page.getByText("20 of 20 used this month")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Message" })).toHaveValue(
    "What goes with oysters?",
  );
  expect((await client.getAccount()).usage.aiTurnCount).toBe(20);
});
