import type { Page } from "@playwright/test";
import { captureScreen } from "../support/capture-screen";
import { signInDemoUser, signUpUser, test } from "../support/fixtures";

async function captureState(page: Page, name: string, expectedText: string) {
  await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
  await captureScreen(page, `discover-${name}`);
}

const clickTab = (page: Page, name: string) => page.getByRole("tab", { name }).click();
const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name }).first().click();

test("suggestions and shops", async ({ demoClient, openApp }) => {
  const page = await openApp(demoClient, "/discover");
  await captureState(page, "suggestions", "Worth seeking out");
  await clickButton(page, "See all");
  await captureState(page, "suggestions-expanded", "See fewer");
  await clickTab(page, "Shops");
  await clickButton(page, "Map pin: Adega do Largo");
  await captureState(page, "shops", "Largo das Pipas");
  await clickButton(page, "Map pin: Adega do Largo");
  await captureState(page, "shop", "Featured wines");
  await clickButton(page, "Back");
  await clickButton(page, /^Cave do Cais/);
  await captureState(page, "shop-without-wines", "Nothing is featured");
  await clickButton(page, "Back");
  await clickTab(page, "Today");
  await captureState(page, "daily-pick-shop", "At O Decantador");
});

test("community", async ({ demoClient, openApp }) => {
  const page = await openApp(demoClient, "/discover");
  await clickTab(page, "Community");
  await captureState(page, "feed", "Barolo Albe 2018");
  await page.getByRole("searchbox").fill("ru");
  await page.getByRole("button", { name: "Follow Rui" }).waitFor();
  await captureScreen(page, "discover-search");
  await clickButton(page, /^Rui/);
  await captureState(page, "person", "Chianti Classico 2020");
  await clickTab(page, "Opened");
  await captureState(page, "person-openings", "Opened a bottle");
  await clickButton(page, "Report or block");
  await captureState(page, "moderation", "Block Rui");
  await clickButton(page, "Report this profile");
  await page.getByRole("radio", { name: "Spam" }).click();
  await captureState(page, "report", "Send report");
});

test("friends and privacy", async ({ demoClient, openApp }) => {
  const page = await openApp(demoClient, "/friends");
  await captureState(page, "friends", "Priya");
  await clickButton(page, /^Tom/);
  await captureState(page, "person-private", "This cellar is private");
  await clickButton(page, "Back");
  await clickButton(page, "Add a friend");
  await captureState(page, "friend-code", "Share my code");
  await clickTab(page, "Enter code");
  await page.getByRole("textbox", { name: "Friend code" }).fill("0000 0000");
  await clickButton(page, /^Follow$/);
  await captureState(page, "friend-code-error", "No one has that code");
  await clickTab(page, "Scan QR");
  await captureScreen(page, "discover-friend-scan");

  const blocker = await signInDemoUser("jonas@corkwell.test");
  await blocker.fetchBody("PUT", `/blocks/${(await signUpUser()).userId}`);
  await captureState(await openApp(blocker, "/privacy"), "privacy", "Unblock");
});

test("location and empty states", async ({ client, openApp }) => {
  const page = await openApp(client, "/discover");
  await captureState(page, "location-prompt", "Find good wine nearby");
  await clickButton(page, "Use my location");
  await captureState(page, "location-denied", "Location is off");
  await clickButton(page, "Coimbra");
  await captureState(page, "suggestions-distant", "These are the nearest");
  await clickTab(page, "Shops");
  await captureState(page, "shops-distant", "Cais dos Tanoeiros");
  await clickButton(page, "Near Coimbra");
  page.once("dialog", (dialog) => dialog.accept());
  await clickButton(page, "Use my location");
  await captureState(page, "shops-device", "Travessa do Mosto");
  await page.getByRole("radio", { name: "Following" }).click();
  await captureState(page, "shops-empty", "No shops followed yet");
  await clickTab(page, "Community");
  await page.getByRole("radio", { name: "Following" }).click();
  await captureState(page, "feed-empty", "Nothing poured yet");
  await page.getByRole("searchbox").fill("Tom");
  await captureState(page, "search-empty", "No one by that name");
  await clickButton(page, "Friends");
  await captureState(page, "friends-empty", "No one here yet");
  await page.goto(`/people/${(await signUpUser()).userId}`);
  await captureState(page, "person-unavailable", "This profile isn’t available");
});

test("loading, error and offline states", async ({ demoClient, openApp }) => {
  const page = await openApp(demoClient, "/discover");
  await page.getByText("Worth seeking out").waitFor();
  await page.route("**/shops/nearby", () => {});
  await clickTab(page, "Shops");
  await captureScreen(page, "discover-loading");
  await page.context().setOffline(true);
  await clickTab(page, "Community");
  await captureState(page, "error", "We can’t reach Corkwell");
  await clickTab(page, "For you");
  await captureState(page, "offline", "Worth seeking out");
});
