import { tastingInsightsSchema, tastingRecapSchema } from "@corkwell/schemas/tasting-recaps";
import { describe, expect, it } from "vitest";
import { setUpTestServer } from "../support/test-server";
import { createEndedRoom, createLiveRoom, getErrorSummary, joinTasting } from "./fixtures";

const server = setUpTestServer();
const SCORE_ROWS = [
  [3, 4.5, 5],
  [3.5, 4, 4.5],
  [1, 4.5, null],
];

describe("GET /tastings/:id/recap", () => {
  it("names the highest average, taken over those who scored", async () => {
    const { guest, path, wineIds } = await createEndedRoom(server, SCORE_ROWS);

    const recap = tastingRecapSchema.parse(await guest.fetchBody("GET", `${path}/recap`));

    expect(recap.wineOfNightId).toBe(wineIds[2]);
    expect(recap.wines).toMatchObject([
      { name: "Gavi", myScore: 3.5, groupAverage: 2.5 },
      { name: "Barbaresco", myScore: 4, groupAverage: 13 / 3 },
      { name: "Barolo", myScore: 4.5, groupAverage: 4.75 },
    ]);
  });

  it("resolves a tie to the earliest wine", async () => {
    const { host, path, wineIds } = await createEndedRoom(server, [[3, 4, 4]]);

    expect(await host.fetchBody("GET", `${path}/recap`)).toMatchObject({
      wineOfNightId: wineIds[1],
      tiedWineIds: [wineIds[2]],
    });
  });

  it("has no wine of the night without scores", async () => {
    const { host, path } = await createEndedRoom(server, []);

    expect(await host.fetchBody("GET", `${path}/recap`)).toMatchObject({ wineOfNightId: null });
  });

  it("marks the wines that a late guest missed and those never poured", async () => {
    const { hostSocket, tasting, path, wineIds } = await createLiveRoom(server);
    const lateGuest = await server.signUp();
    await hostSocket.runCommand("next", { tastingWineId: wineIds[0] });
    await joinTasting(lateGuest, tasting);
    await hostSocket.runCommand("end");

    expect((await lateGuest.fetchBody("GET", `${path}/recap`)).wines).toMatchObject([
      { missed: true, poured: true },
      { missed: false, poured: true },
      { missed: false, poured: false },
    ]);
  });

  it("returns 409 while the tasting is live", async () => {
    const { host, path } = await createLiveRoom(server);

    expect(getErrorSummary(await host.request("GET", `${path}/recap`))).toEqual([
      409,
      "tasting_not_ended",
    ]);
  });

  it("is unchanged after the host's account is purged", async () => {
    const { host, guest, path } = await createEndedRoom(server, SCORE_ROWS);
    const recap = await guest.fetchBody("GET", `${path}/recap`);

    await server.services.database.transaction().execute(async (transaction) => {
      await transaction.deleteFrom("users").where("id", "=", host.userId).execute();
      await transaction.deleteFrom("households").where("ownerId", "=", host.userId).execute();
    });

    expect(await guest.fetchBody("GET", `${path}/recap`)).toEqual(recap);
  });
});

describe("GET /tastings/:id/insights", () => {
  it("returns 402 on the Glass plan", async () => {
    const { host, path } = await createEndedRoom(server, SCORE_ROWS);

    expect(getErrorSummary(await host.request("GET", `${path}/insights`))).toEqual([
      402,
      "plan_required",
    ]);
  });

  it("returns the insights of one tasting on the Decanter plan", async () => {
    const { host, path, wineIds } = await createEndedRoom(server, SCORE_ROWS);
    await host.purchasePlan("decanter");

    const insights = tastingInsightsSchema.parse(await host.fetchBody("GET", `${path}/insights`));

    expect(insights).toMatchObject({
      scoreSpreads: [{ scores: [1, 3, 3.5] }, { scores: [4, 4.5, 4.5] }, { scores: [4.5, 5] }],
      mostDivisiveWineId: wineIds[0],
      closestPalate: { person: { displayName: "Priya" }, sharedWineCount: 3, agreedWineCount: 3 },
      history: [{ myAverage: expect.closeTo(12.5 / 3) }],
      allTastings: null,
    });
  });

  it("adds agreement and trends across tastings on the Sommelier plan", async () => {
    const { host } = await createEndedRoom(server, SCORE_ROWS);
    const { path } = await createEndedRoom(server, [[2, 3.5, 3]], host);
    await host.purchasePlan("sommelier");

    const { allTastings } = await host.fetchBody("GET", `${path}/insights`);

    expect(allTastings).toMatchObject({
      palateAgreements: [{ person: { displayName: "Priya" } }, { person: { displayName: "Tom" } }],
      grapeTrends: [
        { name: "Nebbiolo", averageScore: 4, wineCount: 4 },
        { name: "Cortese", averageScore: 2.5, wineCount: 2 },
      ],
      regionTrends: expect.arrayContaining([{ name: "Gavi", averageScore: 2.5, wineCount: 2 }]),
    });
  });
});
