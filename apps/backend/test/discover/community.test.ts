import { describe, expect, it } from "vitest";
import {
  followUser,
  LISBON_CITY_ID,
  listFeed,
  listIds,
  listNames,
  openWine,
  RED_PALATE,
  searchUsers,
  setUpDiscoverServer,
} from "./fixtures";

const server = setUpDiscoverServer();

async function listConnectionIds(client, relation) {
  const path = `/users/${client.userId}/connections?relation=${relation}`;
  return listIds((await client.fetchBody("GET", path)).users);
}

describe("GET /feed", () => {
  it("returns the newest opening first, with the opener's score", async () => {
    const opener = await server.signUpDiscoverable("Rui");
    await openWine(opener, { name: "Dão" }, 0);
    server.clock.setTime(new Date(server.clock.getNow().getTime() + 1000));
    await openWine(opener, { name: "Douro" });

    expect(await listFeed(await server.signUp())).toMatchObject([
      { openerName: "Rui", wine: { name: "Douro" }, score: null },
      { openerName: "Rui", wine: { name: "Dão" }, score: 0 },
    ]);
  });

  it("omits an undone opening", async () => {
    const opener = await server.signUpDiscoverable();
    await opener.undoOpening((await openWine(opener)).id);

    expect(await listFeed(await server.signUp())).toEqual([]);
  });

  it("limits scope=following to followed users", async () => {
    const viewer = await server.signUp();
    const followedUser = await server.signUpDiscoverable();
    await followUser(viewer, followedUser);
    const opening = await openWine(followedUser);
    await openWine(await server.signUpDiscoverable());

    expect(listIds(await listFeed(viewer, "scope=following"))).toEqual([opening.id]);
  });

  it.each(["everyone", "following"])("pages scope=%s across equal timestamps", async (scope) => {
    const viewer = await server.signUp();
    const opener = await server.signUpDiscoverable();
    await followUser(viewer, opener);
    const bottle = await opener.createBottle({ quantity: 23 });
    const openings = await Promise.all(
      Array.from({ length: 23 }, () => opener.openBottle(bottle.id)),
    );

    const firstPage = await viewer.fetchBody("GET", `/feed?scope=${scope}`);
    const lastPage = await viewer.fetchBody(
      "GET",
      `/feed?scope=${scope}&cursor=${firstPage.cursor}`,
    );

    expect(listIds([...firstPage.openings, ...lastPage.openings]).sort()).toEqual(
      listIds(openings).sort(),
    );
    expect(lastPage.cursor).toBeNull();
  });

  it("rejects a malformed cursor", async () => {
    expect((await (await server.signUp()).request("GET", "/feed?cursor=abc")).status).toBe(400);
  });
});

describe("GET /users", () => {
  it.each(["ines", " INÈS ", "soren", "o'brien in", "O’Brien"])(
    "finds a name by %j",
    async (query) => {
      const user = await server.signUpDiscoverable("Inès O'Brien-Sørensen");

      expect(listIds(await searchUsers(await server.signUp(), query))).toEqual([user.userId]);
    },
  );

  it.each(["", "%", "_", "\\", "' | !x:*", "ruiz"])("finds no user by %j", async (query) => {
    await server.signUpDiscoverable("Rui");

    expect(await searchUsers(await server.signUp(), query)).toEqual([]);
  });
});

describe("profiles", () => {
  it("returns a discoverable user's details", async () => {
    const user = await server.signUpDiscoverable();
    const viewer = await server.signUpDiscoverable();
    await user.fetchBody("PUT", "/me/city", { cityId: LISBON_CITY_ID });
    await user.fetchBody("PUT", "/me/taste-profile", RED_PALATE);
    await openWine(user);
    await followUser(viewer, user);

    expect((await viewer.fetchBody("GET", `/users/${user.userId}`)).details).toEqual({
      cityName: "Lisbon",
      styleLabels: ["Bold red"],
      followerCount: 1,
      followingCount: 0,
      openingCount: 1,
      isCellarPublished: true,
    });
  });

  it("lists each wine in stock once", async () => {
    const user = await server.signUpDiscoverable();
    await user.createBottle({ name: "Dão" });
    await user.createBottle({ name: "Dão", volumeMl: 1500 });
    await user.createBottle({ name: "Empty", quantity: 0 });
    await user.fetchBody("DELETE", `/bottles/${(await user.createBottle()).id}`);

    const { bottles } = await (
      await server.signUp()
    ).fetchBody("GET", `/users/${user.userId}/cellar`);

    expect(listNames(bottles)).toEqual(["Dão"]);
  });
});

describe("follows", () => {
  it("records a repeated follow once, without a friendship", async () => {
    const [follower, target] = [await server.signUp(), await server.signUp()];

    await Promise.all([followUser(follower, target), followUser(follower, target)]);

    expect(await listConnectionIds(target, "followers")).toEqual([follower.userId]);
    expect(await listConnectionIds(target, "friends")).toEqual([]);
  });

  it("makes a mutual follow a friendship", async () => {
    const [first, second] = [await server.signUp(), await server.signUp()];

    await Promise.all([followUser(first, second), followUser(second, first)]);

    expect(await listConnectionIds(first, "friends")).toEqual([second.userId]);
  });

  it("ends the friendship on an unfollow", async () => {
    const [first, second] = [await server.signUp(), await server.signUp()];
    await server.createFriendship(first, second);

    await second.fetchBody("DELETE", `/follows/user/${first.userId}`);

    expect(await listConnectionIds(first, "friends")).toEqual([]);
  });

  it("rejects a follow of the caller", async () => {
    const client = await server.signUp();

    expect((await followUser(client, client)).status).toBe(400);
  });

  it("follows a private user by friend code, ignoring case and separators", async () => {
    const [follower, target] = [await server.signUp(), await server.signUp()];
    const friendCode = target.session.user.friendCode.toLowerCase().replace(/^.{4}/, "$& - ");

    await follower.fetchBody("POST", "/follows/friend-code", { friendCode });

    expect(await listConnectionIds(follower, "following")).toEqual([target.userId]);
  });

  it("rate-limits friend code attempts", async () => {
    const client = await server.signUp();
    const statuses = [];

    for (let attempt = 0; attempt < 21; attempt++) {
      statuses.push(
        (await client.request("POST", "/follows/friend-code", { friendCode: "00000000" })).status,
      );
    }

    expect(statuses).toEqual([...Array(20).fill(404), 429]);
  });
});

describe("blocks", () => {
  it("does not restore follows after an unblock", async () => {
    const [blocker, target] = [await server.signUp(), await server.signUpDiscoverable()];
    await server.createFriendship(blocker, target);

    await blocker.fetchBody("PUT", `/blocks/${target.userId}`);
    await blocker.fetchBody("DELETE", `/blocks/${target.userId}`);

    expect(await blocker.fetchBody("GET", `/users/${target.userId}`)).toMatchObject({
      isFollowing: false,
      isFollower: false,
    });
  });

  it("refuses a follow by the blocked user", async () => {
    const [blocker, target] = [await server.signUp(), await server.signUp()];
    await blocker.fetchBody("PUT", `/blocks/${target.userId}`);

    expect((await followUser(target, blocker)).status).toBe(404);
  });

  it("lists a block to the blocker only", async () => {
    const [blocker, target] = [await server.signUp(), await server.signUp()];
    await blocker.fetchBody("PUT", `/blocks/${target.userId}`);

    expect(listIds((await blocker.fetchBody("GET", "/blocks")).users)).toEqual([target.userId]);
    expect((await target.fetchBody("GET", "/blocks")).users).toEqual([]);
  });
});

describe("reports", () => {
  async function reportOpening() {
    const [reporter, opener] = [await server.signUp(), await server.signUpDiscoverable()];
    const { id: openingId } = await openWine(opener);
    await reporter.fetchBody("POST", "/reports", {
      targetType: "opening",
      targetId: openingId,
      reason: "spam",
    });
    return { reporter, opener, openingId };
  }

  it("stores an unresolved report against the opener", async () => {
    const { opener, openingId } = await reportOpening();

    const reports = await server.services.database
      .selectFrom("reports")
      .selectAll()
      .where("openingId", "=", openingId)
      .execute();

    expect(reports).toMatchObject([
      { reportedUserId: opener.userId, reason: "spam", resolvedAt: null },
    ]);
  });

  it("hides a reported opening from the reporter only", async () => {
    const { reporter, openingId } = await reportOpening();

    expect(await listFeed(reporter)).toEqual([]);
    expect(listIds(await listFeed(await server.signUp()))).toEqual([openingId]);
  });

  it("hides an opening from everyone once staff hide it", async () => {
    const { openingId } = await reportOpening();

    await server.services.database.insertInto("hiddenOpenings").values({ openingId }).execute();

    expect(await listFeed(await server.signUp())).toEqual([]);
  });
});
