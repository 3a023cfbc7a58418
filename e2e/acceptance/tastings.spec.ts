import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { expect, signUpUser, test } from "../support/fixtures";
import { addTypedWine, createLiveTasting, setScore } from "../support/tasting-steps";

const REVEAL_TIMEOUT_MS = 2_000;

function signUpTasters() {
  return Promise.all(["Maria", "Priya", "Tom"].map((displayName) => signUpUser({ displayName })));
}

async function openLiveRoom(openApp) {
  const [host, ...guests] = await signUpTasters();
  const { id } = await createLiveTasting(host, guests);
  const pages = [];
  for (const client of [host, ...guests]) pages.push(await openApp(client, `/tastings/${id}`));
  return pages;
}

async function endTasting(hostPage) {
  await hostPage.getByRole("button", { name: "End", exact: true }).click();
  await hostPage.getByRole("button", { name: "End tasting" }).click();
}

test("check 7: a guest's score reaches the host within 2 s after the reveal", async ({
  openApp,
}) => {
  const [hostPage, priyaPage, tomPage] = await openLiveRoom(openApp);
  await setScore(priyaPage, 4.5);
  await setScore(tomPage, 3);
  await expect(hostPage.getByText("2 of 3 have scored")).toBeVisible();
  await expect(hostPage.getByText("4.5")).toBeHidden();

  await hostPage.getByRole("button", { name: "Reveal scores" }).click();

  await expect(hostPage.getByLabel("Priya: 4.5")).toBeVisible({ timeout: REVEAL_TIMEOUT_MS });
  await expect(priyaPage.getByLabel("Tom: 3.0")).toBeVisible();
});

test("check 8: every recap names the wine with the highest average", async ({ openApp }) => {
  const pages = await openLiveRoom(openApp);
  const [hostPage] = pages;
  async function scoreWine(title, scores) {
    for (const [index, page] of pages.entries()) {
      await expect(page.getByRole("heading", { name: title })).toBeVisible();
      await setScore(page, scores[index]);
    }
    await expect(hostPage.getByText("3 of 3 have scored")).toBeVisible();
  }
  await scoreWine("Gavi 2023", [5, 3, 3]);
  await hostPage.getByRole("button", { name: "Next" }).click();
  await scoreWine("Barolo 2016", [4, 4.5, 5]);

  await endTasting(hostPage);

  for (const page of pages) {
    await expect(page.getByText("Wine of the night", { exact: true })).toBeVisible();
    await expect(page.getByRole("heading", { name: "Barolo 2016" })).toBeVisible();
    await expect(page.getByLabel("Group: 4.5")).toBeVisible();
  }
});

test('check 10: a tasting and an opening at the place "Home" show its name', async ({
  openApp,
}) => {
  const [host, ...guests] = await signUpTasters();
  const bottle = await host.createBottle({ name: "Barolo", vintage: 2016, quantity: 2 });
  const hostPage = await openApp(host, "/tastings");
  await hostPage.getByRole("button", { name: "Host a tasting" }).click();
  await hostPage.getByLabel("Tasting name").fill("Piedmont night");
  await hostPage.getByRole("button", { name: /^Place/ }).click();
  await hostPage.getByRole("button", { name: "New place" }).click();
  await hostPage.getByRole("dialog").getByRole("textbox").fill("Home");
  await hostPage.keyboard.press("Enter");
  await hostPage.getByRole("button", { name: "From cellar" }).click();
  await hostPage
    .getByRole("dialog")
    .getByRole("button", { name: /Barolo/ })
    .click();
  await addTypedWine(hostPage, "Gavi", "2023");
  await hostPage.getByRole("button", { name: "Create tasting" }).click();
  const code = (
    await hostPage.getByRole("button", { name: /^Invite with code/ }).innerText()
  ).slice(-6);

  const pages = [hostPage];
  for (const guest of guests) {
    const page = await openApp(guest, "/tastings/join");
    await page.getByLabel("Tasting code").fill(code.toLowerCase());
    await page.getByRole("button", { name: "Join tasting" }).click();
    pages.push(page);
  }
  await expect(hostPage.getByText("3 of 3 arrived")).toBeVisible();
  await hostPage.getByRole("button", { name: "Start tasting" }).click();
  for (const page of pages) await expect(page.getByText("Wine 1 of 2 · Home")).toBeVisible();

  await endTasting(hostPage);
  await hostPage.getByRole("button", { name: "Mark as opened" }).click();
  await expect.poll(async () => (await host.getBottle(bottle.id)).quantity).toBe(1);
  await hostPage.goto(`/bottles/${bottle.id}`);
  await expect(hostPage.getByText(/ · Home$/)).toBeVisible();
});

test("a note written offline appears in the recap of a tasting that ended meanwhile", async ({
  openApp,
}) => {
  const [host, guest] = await signUpTasters();
  const { id } = await createLiveTasting(host, [guest]);
  const hostPage = await openApp(host, `/tastings/${id}`);
  const guestPage = await openApp(guest, "/tastings");
  let isSocketBlocked = false;
  let guestSocket;
  await guestPage.routeWebSocket("**/ws", (socket) => {
    guestSocket = socket;
    return isSocketBlocked ? socket.close() : socket.connectToServer();
  });
  await guestPage.goto(`/tastings/${id}`);
  await expect(guestPage.getByLabel("Your notes")).toBeVisible();

  isSocketBlocked = true;
  await guestSocket.close();
  await expect(guestPage.getByText(/^Reconnecting/)).toBeVisible();
  await guestPage.getByLabel("Your notes").fill("Lemon and almond");
  await endTasting(hostPage);
  await expect(hostPage.getByRole("heading", { name: "Your recap" })).toBeVisible();
  isSocketBlocked = false;
  await guestPage.reload();

  await expect(guestPage.getByRole("heading", { name: "The flight and your notes" })).toBeVisible();
  await expect(guestPage.getByText("Lemon and almond")).toBeVisible();
});

test("the story card is shared as a 1080 by 1920 image", async ({ demoClient, openApp }) => {
  const page = await openApp(demoClient, "/tastings");
  await page.getByRole("button", { name: /Piedmont night/ }).click();
  await page.getByRole("button", { name: "Share story card" }).click();
  const download = page.waitForEvent("download");

  await page.getByRole("button", { name: "Share", exact: true }).click();

  const image = await readFile(await (await download).path());
  expect(await sharp(image).metadata()).toMatchObject({ width: 1080, height: 1920 });
});
