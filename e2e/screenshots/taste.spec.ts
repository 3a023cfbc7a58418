import { captureScreen } from "../support/capture-screen";
import { sendMessage } from "../support/chat-steps";
import { expect, signUpUser, test } from "../support/fixtures";
import { completeQuiz, completeTour } from "../support/onboarding-steps";
import { captureAtText } from "./steps";

test("tour and quiz", async ({ openApp }) => {
  const page = await openApp(await signUpUser({ tourDone: false }));
  await completeTour(page, (stepName) => captureScreen(page, stepName));
  await completeQuiz(page, (stepName) => captureScreen(page, stepName));
  await expect(page.getByRole("tab", { name: "Cellar" })).toBeVisible();
});

test("taste profile", async ({ demoClient, openApp }) => {
  const page = await openApp(demoClient, "/taste");
  await captureAtText(page, "Your best matches", "taste");
  await page.getByRole("button", { name: "Budget" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "taste-answers");
});

test("empty states", async ({ client, openApp }) => {
  const page = await openApp(client, "/taste");
  await expect(page.getByRole("button", { name: "Take the quiz" })).toBeVisible();
  await captureScreen(page, "taste-empty");
  await page.goto("/conversations");
  await captureAtText(page, "No conversations yet", "conversations-empty");
  await page.getByRole("button", { name: "Ask the sommelier" }).click();
  await page.getByRole("button", { name: "Which wine should I buy?" }).click();
  await captureAtText(page, "To buy:", "sommelier-empty-cellar");
  await sendMessage(page, "Can I store wine on a submarine next to the reactor?");
  await expect(page.getByText("Thinking it over…")).toBeHidden();
  await page.getByRole("textbox", { name: "Message" }).fill("A very long message. ".repeat(100));
  await captureScreen(page, "sommelier-too-long");
});

test("sommelier", async ({ demoClient, openApp }) => {
  const page = await openApp(demoClient, "/sommelier");
  await captureAtText(page, "What should I open tonight?", "sommelier-start");

  await page.getByRole("button", { name: "Dish" }).click();
  await captureScreen(page, "sommelier-dishes");
  await page.getByRole("radio", { name: "Mushroom risotto" }).click();

  await sendMessage(page, "Mushroom risotto for our anniversary. What should we open?");
  await expect(page.getByRole("button", { name: "out of 100 match" }).first()).toBeVisible();
  await captureScreen(page, "sommelier");

  await page.route(
    "**/ai/chat",
    async (route) => {
      await captureScreen(page, "sommelier-pending");
      await route.continue();
    },
    { times: 1 },
  );
  await sendMessage(page, "A red to buy under 20");
  await expect(page.getByText("Thinking it over…")).toBeVisible();
  await expect(page.getByText("Thinking it over…")).toBeHidden();
  await captureScreen(page, "sommelier-to-buy");

  await page.context().setOffline(true);
  await sendMessage(page, "And for dessert?");
  await captureAtText(page, "The sommelier is unavailable, try again", "sommelier-offline");
  await page.context().setOffline(false);

  await page.getByRole("button", { name: "Conversations" }).click();
  await expect(page.getByRole("button", { name: "Delete" }).first()).toBeVisible();
  await captureScreen(page, "conversations");
  await page.getByRole("button", { name: /^A red to buy for pizza night/ }).click();
  await captureAtText(page, "At Adega do Largo", "sommelier-shop");
});

test("sommelier about one bottle", async ({ demoClient, openApp }) => {
  const page = await openApp(demoClient);
  await page.getByRole("button", { name: "Barolo Castiglione" }).first().click();
  await page.getByRole("button", { name: "Ask sommelier" }).click();
  await expect(page.getByRole("heading", { name: "About this bottle" })).toBeVisible();
  await captureScreen(page, "sommelier-bottle");
  await page.getByRole("button", { name: "What does it taste like?" }).click();
  await expect(page.getByRole("button", { name: "Barolo Castiglione" })).toBeVisible();
  await sendMessage(page, "Barolo or Barbaresco: what is the difference?");
  await expect(page.getByText("Thinking it over…")).toBeHidden();
  await captureScreen(page, "sommelier-answer");
});
