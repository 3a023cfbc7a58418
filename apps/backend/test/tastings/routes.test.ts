import { tastingListSchema, tastingSchema } from "@corkwell/schemas/tastings";
import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { ADULT_PROFILE, generateEmail } from "../../dev/api-client";
import { createUser } from "../../src/controllers/accounts/users.controller";
import { purgeTastingData } from "../../src/jobs/tastings.jobs";
import { TASTING_JOIN_LIMIT } from "../../src/routes/tasting-members.routes";
import { setUpTestServer } from "../support/test-server";
import {
  createDraft,
  createEndedRoom,
  createTasting,
  getErrorSummary,
  joinTasting,
  TASTING_INPUT,
} from "./fixtures";

const server = setUpTestServer();

describe("POST /tastings", () => {
  it("returns a draft with its wines in flight order", async () => {
    const host = await server.signUp();

    const tasting = tastingSchema.parse(await createTasting(host));

    expect(tasting).toMatchObject({
      status: "draft",
      hostId: host.userId,
      wines: TASTING_INPUT.wines,
    });
  });

  it("copies a cellar bottle's details and leaves its quantity unchanged", async () => {
    const host = await server.signUp();
    const bottle = await host.createBottle({ producer: "Vietti", vintage: 2016, quantity: 2 });

    const tasting = await createTasting(host, { wines: [{ name: "Barolo", bottleId: bottle.id }] });

    expect(tasting.wines).toMatchObject([
      { producer: "Vietti", vintage: 2016, bottleId: bottle.id },
    ]);
    expect(await host.getBottle(bottle.id)).toMatchObject({ quantity: 2 });
  });

  it("changes nothing on a replay of the same id", async () => {
    const host = await server.signUp();
    const tasting = await createTasting(host, { id: randomUUID() });

    expect(await createTasting(host, { id: tasting.id, name: "Replay" })).toEqual(tasting);
  });

  it("returns 404 for another household's bottle", async () => {
    const bottle = await (await server.signUp()).createBottle();
    const wines = [{ name: "Barolo", bottleId: bottle.id }];

    await expect(createTasting(await server.signUp(), { wines })).rejects.toThrow("404");
  });

  it.each([
    ["a blank name", { name: " " }],
    ["an empty flight", { wines: [] }],
    ["31 wines", { wines: Array(31).fill({ name: "Gavi" }) }],
    ["a vintage before 1900", { wines: [{ name: "Gavi", vintage: 1899 }] }],
  ])("returns 400 for %s", async (_description, fields) => {
    await expect(createTasting(await server.signUp(), fields)).rejects.toThrow("returned 400");
  });
});

describe("GET /tastings/:id", () => {
  it("keeps the latest place name after the place is deleted", async () => {
    const host = await server.signUp();
    const place = await host.createPlace("Flat");
    const { guest, path } = await createDraft(server, { placeId: place.id }, host);

    await host.fetchBody("PUT", `/places/${place.id}`, { name: "Home" });
    await host.fetchBody("DELETE", `/places/${place.id}`);

    expect(await guest.fetchBody("GET", path)).toMatchObject({ placeName: "Home" });
  });

  it.each([
    ["GET", ""],
    ["DELETE", ""],
    ["POST", "/start"],
    ["GET", "/recap"],
    ["GET", "/insights"],
  ])("returns 404 to a non-member for %s :id%s", async (method, suffix) => {
    const tasting = await createTasting(await server.signUp());
    const stranger = await server.signUp();

    expect((await stranger.request(method, `/tastings/${tasting.id}${suffix}`)).status).toBe(404);
  });
});

describe("PUT /tastings/:id", () => {
  it("reorders the flight", async () => {
    const { host, path } = await createDraft(server);
    const wines = TASTING_INPUT.wines.toReversed();

    expect(await host.fetchBody("PUT", path, { ...TASTING_INPUT, wines })).toMatchObject({ wines });
  });

  it("returns 403 to a guest", async () => {
    const { guest, path } = await createDraft(server);

    expect(getErrorSummary(await guest.request("PUT", path, TASTING_INPUT))).toEqual([
      403,
      "not_host",
    ]);
  });

  it("returns 409 after the start", async () => {
    const { host, path } = await createDraft(server);
    await host.fetchBody("POST", `${path}/start`);

    expect(getErrorSummary(await host.request("PUT", path, TASTING_INPUT))).toEqual([
      409,
      "tasting_started",
    ]);
  });
});

describe("POST /tastings/join", () => {
  it("accepts a code in lower case with a space", async () => {
    const tasting = await createTasting(await server.signUp());
    const code = `${tasting.code.slice(0, 3)} ${tasting.code.slice(3)}`.toLowerCase();

    expect((await joinTasting(await server.signUp(), { code })).members).toHaveLength(2);
  });

  it("returns 429 after too many attempts", async () => {
    const guest = await server.signUp();
    for (let attempt = 0; attempt < TASTING_JOIN_LIMIT.maxCount; attempt++) {
      await guest.request("POST", "/tastings/join", { code: "000000" });
    }

    await expect(joinTasting(guest, { code: "000000" })).rejects.toThrow("rate_limited");
  });

  it("refuses the 51st member", async () => {
    const tasting = await createTasting(await server.signUp());
    const joinedAt = server.clock.getNow();
    await server.services.database.transaction().execute(async (transaction) => {
      for (let memberCount = 1; memberCount < 50; memberCount++) {
        const userId = await createUser(transaction, generateEmail(), ADULT_PROFILE, joinedAt);
        await transaction
          .insertInto("tastingMembers")
          .values({ tastingId: tasting.id, userId, joinedAt })
          .execute();
      }
    });

    await expect(joinTasting(await server.signUp(), tasting)).rejects.toThrow("tasting_full");
  });

  it("refuses a new member after the end", async () => {
    const { tasting } = await createEndedRoom(server, []);

    await expect(joinTasting(await server.signUp(), tasting)).rejects.toThrow("tasting_ended");
  });
});

describe("invitations", () => {
  async function inviteFriend() {
    const [host, friend] = [await server.signUp(), await server.signUp()];
    await server.createFriendship(host, friend);
    const path = `/tastings/${(await createTasting(host)).id}`;
    await host.fetchBody("POST", `${path}/invitations`, { userIds: [friend.userId] });
    return { host, friend, path };
  }

  it("lists the invitation for the friend", async () => {
    const { friend } = await inviteFriend();

    expect((await friend.fetchBody("GET", "/tastings")).tastings).toMatchObject([
      { invited: true },
    ]);
  });

  it("removes a declined invitation", async () => {
    const { host, friend, path } = await inviteFriend();

    await friend.fetchBody("DELETE", `${path}/members/${friend.userId}`);

    expect((await host.fetchBody("GET", path)).invitees).toEqual([]);
  });

  it("returns 403 for a stranger", async () => {
    const { host, path } = await inviteFriend();
    const userIds = [(await server.signUp()).userId];

    expect((await host.request("POST", `${path}/invitations`, { userIds })).status).toBe(403);
  });
});

describe("DELETE /tastings/:id/members/:userId", () => {
  it("lets a guest who left join again", async () => {
    const { guest, tasting, path } = await createDraft(server);
    await guest.fetchBody("DELETE", `${path}/members/${guest.userId}`);

    expect((await joinTasting(guest, tasting)).members.at(-1).userId).toBe(guest.userId);
  });

  it("refuses the code of a removed guest", async () => {
    const { host, guest, tasting, path } = await createDraft(server);
    await host.fetchBody("DELETE", `${path}/members/${guest.userId}`);

    await expect(joinTasting(guest, tasting)).rejects.toThrow("member_removed");
  });

  it("returns 403 when a guest removes another guest", async () => {
    const { guest, secondGuest, path } = await createDraft(server);

    expect((await guest.request("DELETE", `${path}/members/${secondGuest.userId}`)).status).toBe(
      403,
    );
  });

  it("returns 409 when the host leaves", async () => {
    const { host, path } = await createDraft(server);

    expect((await host.request("DELETE", `${path}/members/${host.userId}`)).status).toBe(409);
  });
});

describe("DELETE /tastings/:id", () => {
  it("invalidates the code", async () => {
    const { host, guest, tasting, path } = await createDraft(server);

    await host.fetchBody("DELETE", path);

    await expect(joinTasting(guest, tasting)).rejects.toThrow("not_found");
  });

  it("leaves a row that the purge job deletes, unlike that of another tasting", async () => {
    const { host, path } = await createDraft(server);
    const otherTasting = await createTasting(host);
    await host.fetchBody("DELETE", path);
    server.clock.advanceTime({ days: 8 });

    await purgeTastingData(server.services);

    const rows = await server.services.database
      .selectFrom("tastings")
      .select("id")
      .where("hostId", "=", host.userId)
      .execute();
    expect(rows).toEqual([{ id: otherTasting.id }]);
  });
});

describe("GET /tastings", () => {
  it("lists live, upcoming and past tastings in that order", async () => {
    const { host } = await createEndedRoom(server, [[3, 4.5, null]]);
    await createTasting(host);
    await host.fetchBody("POST", `/tastings/${(await createTasting(host)).id}/start`);

    const { tastings } = tastingListSchema.parse(await host.fetchBody("GET", "/tastings"));

    expect(tastings).toMatchObject([
      { status: "live" },
      { status: "draft" },
      { status: "ended", memberCount: 3, wineOfNight: { name: "Barbaresco", groupAverage: 4.5 } },
    ]);
  });

  it("continues from the cursor", async () => {
    const host = await server.signUp();
    for (let index = 0; index < 31; index++) await createTasting(host);
    const { cursor } = await host.fetchBody("GET", "/tastings");

    expect(await host.fetchBody("GET", `/tastings?cursor=${cursor}`)).toMatchObject({
      tastings: [{ status: "draft" }],
      cursor: null,
    });
  });
});

describe("GET /tastings/link", () => {
  it("links to the app without a session", async () => {
    const response = await server.request("GET", "/tastings/link?code=k7m4qx");

    expect(String(response.body)).toContain('href="corkwell://tastings/join?code=K7M4QX"');
  });
});
