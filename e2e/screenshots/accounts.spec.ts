import { pasteEmailLink, submitAgeGate } from "../support/auth-steps";
import { captureScreen } from "../support/capture-screen";
import { expect, getEmailLink, test } from "../support/fixtures";
import { captureAtText } from "./steps";

test("sign-up", async ({ page }) => {
  await page.goto("/");
  await captureAtText(page, "Get started", "welcome");
  await page.getByRole("button", { name: "Get started" }).click();
  await captureAtText(page, "First, your age", "age-gate");
  await page.getByRole("button", { name: "Country" }).click();
  await captureAtText(page, "Albania", "age-gate-country");
  await page.getByRole("button", { name: "Dismiss" }).click();
  await submitAgeGate(page, 1990);
  await page.getByRole("textbox", { name: "Your name" }).fill("Clara");
  await page.getByRole("button", { name: "Create account" }).click();
  await captureAtText(page, "Terms of use", "sign-up-invalid");
  await page.getByRole("textbox", { name: "Email" }).fill("clara@corkwell.test");
  await page.getByRole("button", { name: "Create account" }).click();
  await captureAtText(page, "Check your email", "check-email");
  await pasteEmailLink(page, `${await getEmailLink("clara@corkwell.test")}0`);
  await captureAtText(page, "That link has expired", "link-expired");
});

test("underage", async ({ page }) => {
  await page.goto("/age-gate");
  await submitAgeGate(page, new Date().getFullYear() - 15);
  await captureAtText(page, "Not just yet", "age-gate-blocked");
});

test("sign-in", async ({ page }) => {
  await page.goto("/sign-in");
  await page.getByRole("textbox", { name: "Email" }).fill("clara@corkwell.test");
  await page.getByRole("textbox", { name: "Password" }).fill("wrong password");
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "sign-in-refused");
});

test("password change", async ({ demoClient, openApp }) => {
  const page = await openApp(demoClient, "/password");
  await captureAtText(page, "Change password", "password");
});

test("sign-out", async ({ demoClient, openApp }) => {
  const page = await openApp(demoClient, "/profile");
  await page.getByRole("button", { name: "Sign out" }).click();
  await captureAtText(page, "Sign out?", "sign-out");
});
