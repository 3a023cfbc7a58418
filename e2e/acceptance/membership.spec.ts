import { expect, signUpUser, test } from "../support/fixtures";

test("check 6: a Decanter trial raises the limit for every household member", async ({
  client,
  openApp,
}) => {
  const member = await signUpUser();
  await member.joinHousehold(client);
  const ownerPage = await openApp(client, "/profile");

  await ownerPage.getByRole("button", { name: "See plans" }).click();
  await ownerPage.getByRole("button", { name: "Start 14-day free trial" }).click();

  await expect(ownerPage.getByText("0 of 1,000")).toBeVisible();
  await expect((await openApp(member, "/profile")).getByText("0 of 1,000")).toBeVisible();
});

test("a phone shows the shared cellar only between joining and leaving", async ({
  client,
  openApp,
}) => {
  const owner = await signUpUser({ displayName: "Priya" });
  await owner.createBottle({ name: "Morgon", vintage: 2022 });
  const page = await openApp(client, "/household");
  await page.getByRole("button", { name: "I have a code" }).click();
  await page
    .getByRole("textbox", { name: "Invite code" })
    .fill((await owner.getAccount()).household.inviteCode);
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByRole("button", { name: "Join household" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await page.goto("/");
  await expect(page.getByText("Morgon 2022")).toBeVisible();

  await page.goto("/household");
  await page.getByRole("button", { name: "Leave" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Leave" }).click();
  await expect(page.getByText("You now have a cellar of your own")).toBeVisible();

  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("Morgon");
});

test("deleting the account returns to the welcome screen", async ({ client, openApp }) => {
  const page = await openApp(client, "/delete-account");

  await page.getByRole("button", { name: "Delete my account" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).click();

  await expect(page.getByRole("button", { name: "Get started" })).toBeVisible();
  expect((await client.request("GET", "/me")).status).toBe(401);
});
