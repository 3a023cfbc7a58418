import { generateEmail } from "../../apps/backend/dev/api-client";
import { pasteEmailLink, submitAgeGate } from "../support/auth-steps";
import { expect, getEmailLink, signUpUser, test } from "../support/fixtures";

async function signInWithPassword(page, email, password) {
  await page.getByRole("button", { name: "I have an account" }).click();
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("textbox", { name: "Password" }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
}

async function signOut(page) {
  await page.getByRole("button", { name: "Profile", exact: true }).click();
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Sign out" }).click();
}

test("check 1: a birth date under the country's drinking age blocks entry", async ({ page }) => {
  const birthYear = new Date().getFullYear() - 19;
  await page.goto("/");
  await page.getByRole("button", { name: "Get started" }).click();
  await page.getByRole("button", { name: "Country" }).click();
  await page.getByRole("searchbox").fill("united states");
  await page.getByRole("radio", { name: "United States", exact: true }).click();

  await submitAgeGate(page, birthYear);

  await expect(page.getByText("You need to be 21 or older")).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(["apiUrl"]);
  await page.goto("/sign-up");
  await expect(page.getByRole("heading", { name: "First, your age" })).toBeVisible();
});

test("an adult signs up with a pasted link and gets the chosen password", async ({ page }) => {
  const email = generateEmail();
  await page.goto("/");
  await page.getByRole("button", { name: "Get started" }).click();
  await submitAgeGate(page, 1990);
  await page.getByRole("textbox", { name: "Your name" }).fill("Inês");
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("textbox", { name: "Password" }).fill("first password");
  await page.getByRole("button", { name: "Create account" }).click();
  await expect(page.getByRole("heading", { name: "Check your email" })).toBeVisible();

  await pasteEmailLink(page, await getEmailLink(email));

  await expect
    .poll(() => page.evaluate(() => JSON.parse(localStorage.getItem("secure:session"))))
    .toMatchObject({ user: { email, displayName: "Inês", country: "GB", hasPassword: true } });
  await expect(page).toHaveURL(/\/(tour)?$/);
});

test("a forgotten password is reset through an opened link", async ({ page, client }) => {
  const { email } = client.session.user;
  await page.goto("/sign-in");
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("button", { name: "Forgot password?" }).click();
  await expect(page.getByRole("heading", { name: "Check your email" })).toBeVisible();

  await page.goto(`/verify${new URL(await getEmailLink(email)).search}`);
  await page.getByRole("textbox", { name: "New password" }).fill("second password");
  await page.getByRole("button", { name: "Save password" }).click();
  await signOut(page);
  await signInWithPassword(page, email, "second password");

  await expect(page.getByRole("tab", { name: "Cellar", selected: true })).toBeVisible();
});

test("a deep link that arrives without a session opens after sign-in", async ({ page }) => {
  const client = await signUpUser({ password: "first password" });
  await page.goto("/password");

  await signInWithPassword(page, client.session.user.email, "first password");

  await expect(page.getByRole("heading", { name: "Change password" })).toBeVisible();
});
