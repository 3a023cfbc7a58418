import type { Page } from "@playwright/test";
import { captureScreen } from "../support/capture-screen";
import { signInDemoUser, signUpUser, test } from "../support/fixtures";
import { captureAtText } from "./steps";

const clickTab = (page: Page, name: string) => page.getByRole("tab", { name }).click();
const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name }).first().click();

test("suggestions and shops", async ({ demoClient, openApp }) => {
  const page = await openApp(demoClient, "/discover");
  await captureAtText(page, "Worth seeking out", "discover-suggestions");
  await clickButton(page, "See all");
  await captureAtText(page, "See fewer", "discover-suggestions-expanded");
  await clickTab(page, "Shops");
  await clickButton(page, "Map pin: Adega do Largo");
  await captureAtText(page, "Largo das Pipas", "discover-shops");
  await clickButton(page, "Map pin: Adega do Largo");
  await captureAtText(page, "Featured wines", "discover-shop");
  await clickButton(page, "Back");
  await clickButton(page, /^Cave do Cais/);
  await captureAtText(page, "Nothing is featured", "discover-shop-without-wines");
});

test("community", async ({ demoClient, openApp }) => {
  const page = await openApp(demoClient, "/discover");
  await clickTab(page, "Community");
  await captureAtText(page, "Barolo Albe 2018", "discover-feed");
  await page.getByRole("searchbox").fill("ru");
  await page.getByRole("button", { name: "Follow Rui" }).waitFor();
  await captureScreen(page, "discover-search");
  await clickButton(page, /^Rui/);
  await captureAtText(page, "Chianti Classico 2020", "discover-person");
  await clickTab(page, "Opened");
  await captureAtText(page, "Opened a bottle", "discover-person-openings");
  await clickButton(page, "Report or block");
  await captureAtText(page, "Block Rui", "discover-moderation");
  await clickButton(page, "Report this profile");
  await page.getByRole("radio", { name: "Spam" }).click();
  await captureAtText(page, "Send report", "discover-report");
});

test("friends and privacy", async ({ demoClient, openApp }) => {
  const page = await openApp(demoClient, "/friends");
  await captureAtText(page, "Priya", "discover-friends");
  await clickButton(page, /^Tom/);
  await captureAtText(page, "This cellar is private", "discover-person-private");
  await clickButton(page, "Back");
  await clickButton(page, "Add a friend");
  await captureAtText(page, "Share my code", "discover-friend-code");
  await clickTab(page, "Enter code");
  await page.getByRole("textbox", { name: "Friend code" }).fill("0000 0000");
  await clickButton(page, /^Follow$/);
  await captureAtText(page, "No one has that code", "discover-friend-code-error");
  await clickTab(page, "Scan QR");
  await captureScreen(page, "discover-friend-scan");

  const blocker = await signInDemoUser("jonas@corkwell.test");
  await blocker.fetchBody("PUT", `/blocks/${(await signUpUser()).userId}`);
  await captureAtText(await openApp(blocker, "/privacy"), "Unblock", "discover-privacy");
});

test("location and empty states", async ({ client, openApp }) => {
  const page = await openApp(client, "/discover");
  await captureAtText(page, "Find good wine nearby", "discover-location-prompt");
  await clickButton(page, "Use my location");
  await captureAtText(page, "Location is off", "discover-location-denied");
  await clickButton(page, "Coimbra");
  await captureAtText(page, "These are the nearest", "discover-suggestions-distant");
  await clickTab(page, "Shops");
  await captureAtText(page, "Cais dos Tanoeiros", "discover-shops-distant");
  await clickButton(page, "Near Coimbra");
  page.once("dialog", (dialog) => dialog.accept());
  await clickButton(page, "Use my location");
  await captureAtText(page, "Travessa do Mosto", "discover-shops-device");
  await page.getByRole("radio", { name: "Following" }).click();
  await captureAtText(page, "No shops followed yet", "discover-shops-empty");
  await clickTab(page, "Community");
  await page.getByRole("radio", { name: "Following" }).click();
  await captureAtText(page, "Nothing poured yet", "discover-feed-empty");
  await page.getByRole("searchbox").fill("Tom");
  await captureAtText(page, "No one by that name", "discover-search-empty");
  await clickButton(page, "Friends");
  await captureAtText(page, "No one here yet", "discover-friends-empty");
  await page.goto(`/people/${(await signUpUser()).userId}`);
  await captureAtText(page, "This profile isn’t available", "discover-person-unavailable");
});

test("loading, error and offline states", async ({ demoClient, openApp }) => {
  const page = await openApp(demoClient, "/discover");
  await page.getByText("Worth seeking out").waitFor();
  await page.route("**/shops/nearby", () => {});
  await clickTab(page, "Shops");
  await captureScreen(page, "discover-loading");
  await page.context().setOffline(true);
  await clickTab(page, "Community");
  await captureAtText(page, "We can’t reach Corkwell", "discover-error");
  await clickTab(page, "For you");
  await captureAtText(page, "Worth seeking out", "discover-offline");
});
