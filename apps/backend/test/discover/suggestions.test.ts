import { suggestionsSchema } from "@corkwell/schemas/suggestions";
import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, it } from "vitest";
import {
  followUser,
  getSuggestions,
  LISBON_CITY_ID,
  listNames,
  LONDON,
  offsetFromLisbon,
  openWine,
  RED_PALATE,
  setUpDiscoverServer,
  shareTasting,
  WHITE_PALATE,
} from "./fixtures";

const server = setUpDiscoverServer();
let viewer;

beforeEach(async () => {
  viewer = await server.signUp();
  await viewer.fetchBody("PUT", "/me/taste-profile", RED_PALATE);
});

async function createDiscoverableFriend() {
  const friend = await server.signUpDiscoverable("Priya");
  await server.createFriendship(viewer, friend);
  return friend;
}

async function createLisbonResident() {
  const resident = await server.signUpDiscoverable();
  await resident.fetchBody("PUT", "/me/city", { cityId: LISBON_CITY_ID });
  return resident;
}

it("gives reasons that claim no taste match before the quiz", async () => {
  await server.createShop({ featured: ["Malbec"] });
  await createLisbonResident();

  expect(suggestionsSchema.parse(await getSuggestions(await server.signUp()))).toMatchObject({
    wines: [{ reason: "Featured nearby", matchScore: null }],
    shops: [{ reason: "In your area" }],
    users: [{ reason: "In Lisbon" }],
  });
});

describe("wines", () => {
  it("suggests a taste match and omits a poor match", async () => {
    await server.createShop({ featured: ["Sancerre", "Malbec"] });

    expect((await getSuggestions(viewer)).wines).toMatchObject([
      { title: "Malbec", reason: "Because you like bold reds" },
    ]);
  });

  it("ranks a wishlist wine first", async () => {
    await server.createShop({ featured: ["Malbec", "Château Vernaudon Pauillac 2016"] });
    const wine = { name: "Vernaudon", region: "Pauillac" };
    await viewer.fetchBody("POST", "/wishlist", { id: randomUUID(), wine, source: "chat" });

    expect((await getSuggestions(viewer)).wines[0]).toMatchObject({
      title: "Château Vernaudon Pauillac 2016",
      reason: "On your wishlist",
    });
  });

  it("recognizes the daily pick", async () => {
    const { wine } = await viewer.fetchBody("GET", "/ai/daily-pick");
    await server.createShop({ featured: [`${wine.producer} ${wine.name}`] });

    expect((await getSuggestions(viewer)).wines).toMatchObject([
      { reason: "Your Wine of the Day" },
    ]);
  });

  it("cites a discoverable friend's rating", async () => {
    await server.createShop({ featured: ["Quellmann Malbec", "Vernaudon Malbec"] });
    await openWine(
      await createDiscoverableFriend(),
      { producer: "Vernaudon", name: "Malbec" },
      4.5,
    );

    expect((await getSuggestions(viewer)).wines[0]).toMatchObject({
      title: "Vernaudon Malbec",
      reason: "Priya rated it 4.5 recently",
    });
  });

  it("ranks a wine lower after a friend's low rating", async () => {
    await server.createShop({ featured: ["Vernaudon Malbec", "Quellmann Malbec"] });
    await openWine(await createDiscoverableFriend(), { producer: "Vernaudon", name: "Malbec" }, 1);

    expect((await getSuggestions(viewer)).wines[0].title).toBe("Quellmann Malbec");
  });

  it("suggests a wine once, at the nearer shop", async () => {
    await server.createShop({ ...offsetFromLisbon(9), featured: ["Malbec 2020"] });
    const { id } = await server.createShop({ ...offsetFromLisbon(1), featured: ["Malbec 2021"] });

    expect((await getSuggestions(viewer)).wines).toMatchObject([{ shop: { id } }]);
  });

  it("includes a distant shop only if it is followed", async () => {
    await server.createShop({ ...LONDON, featured: ["Barolo"] });
    const { id } = await server.createShop({ ...LONDON, featured: ["Malbec"] });
    await viewer.fetchBody("PUT", `/follows/shop/${id}`);

    expect((await getSuggestions(viewer)).wines).toMatchObject([{ title: "Malbec" }]);
  });
});

describe("shops", () => {
  it("prefers suitable wines to a slightly shorter distance", async () => {
    await server.createShop({ ...offsetFromLisbon(1), featured: ["Sancerre"] });
    await server.createShop({
      ...offsetFromLisbon(2),
      name: "Reds",
      featured: ["Malbec", "Barolo"],
    });

    expect((await getSuggestions(viewer)).shops[0]).toMatchObject({
      name: "Reds",
      reason: "2 wines suit you",
    });
  });

  it("prefers a shop that a discoverable friend follows", async () => {
    await server.createShop(offsetFromLisbon(1));
    const { id } = await server.createShop(offsetFromLisbon(2));
    await (await createDiscoverableFriend()).fetchBody("PUT", `/follows/shop/${id}`);

    expect((await getSuggestions(viewer)).shops[0]).toMatchObject({
      id,
      reason: "Followed by Priya",
    });
  });

  it("omits followed and distant shops", async () => {
    await viewer.fetchBody("PUT", `/follows/shop/${(await server.createShop()).id}`);
    await server.createShop(LONDON);
    await server.createShop({ name: "Unfollowed" });

    expect(listNames((await getSuggestions(viewer)).shops)).toEqual(["Unfollowed"]);
  });

  it("falls back to the nearest shops", async () => {
    await server.createShop(LONDON);

    expect(await getSuggestions(viewer)).toMatchObject({
      hasNearbyShops: false,
      shops: [{ reason: "Among the nearest" }],
    });
  });
});

describe("users", () => {
  const listReasons = async () =>
    (await getSuggestions(viewer)).users.map(({ id, reason }) => [id, reason]);

  it("suggests a private user who shared a tasting", async () => {
    const guest = await server.signUp();
    await shareTasting(viewer, guest);

    expect(await listReasons()).toEqual([[guest.userId, "Tasted with you at Piedmont night"]]);
  });

  it("suggests a private household member", async () => {
    const member = await server.signUp();
    await member.joinHousehold(viewer);

    expect(await listReasons()).toEqual([[member.userId, "In your household"]]);
  });

  it("suggests a discoverable friend of a discoverable friend", async () => {
    const candidate = await server.signUpDiscoverable();
    await server.createFriendship(await createDiscoverableFriend(), candidate);

    expect(await listReasons()).toEqual([[candidate.userId, "Friends with Priya"]]);
  });

  it("suggests a discoverable follower", async () => {
    const follower = await server.signUpDiscoverable();
    await followUser(follower, viewer);

    expect(await listReasons()).toEqual([[follower.userId, "Follows you"]]);
  });

  it("suggests a similar palate and omits a different one", async () => {
    const similarUser = await server.signUpDiscoverable();
    await similarUser.fetchBody("PUT", "/me/taste-profile", RED_PALATE);
    await (await server.signUpDiscoverable()).fetchBody("PUT", "/me/taste-profile", WHITE_PALATE);

    expect(await listReasons()).toEqual([
      [similarUser.userId, "Similar palate · also loves bold reds"],
    ]);
  });

  it("omits a followed user", async () => {
    await followUser(viewer, await createLisbonResident());

    expect(await listReasons()).toEqual([]);
  });
});

describe.each(["wine", "shop", "user"])("dismissal of a %s", (targetType) => {
  const listItems = async () => (await getSuggestions(viewer))[`${targetType}s`];
  let dismissalPath;

  beforeEach(async () => {
    await server.createShop({ featured: ["Malbec"] });
    await createLisbonResident();
    dismissalPath = `/suggestions/dismissals/${targetType}/${(await listItems())[0].id}`;
    await viewer.fetchBody("PUT", dismissalPath);
  });

  it("removes the suggestion", async () => {
    expect(await listItems()).toEqual([]);
  });

  it("can be undone", async () => {
    await viewer.fetchBody("DELETE", dismissalPath);

    expect(await listItems()).toHaveLength(1);
  });
});
