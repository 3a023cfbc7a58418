import { getDistanceMeters } from "@corkwell/domain/geo";
import fastCheck from "fast-check";
import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import {
  LISBON,
  LISBON_CITY_ID,
  listIds,
  listNames,
  LONDON,
  offsetFromLisbon,
  RED_PALATE,
  setUpDiscoverServer,
} from "./fixtures";

const server = setUpDiscoverServer();

describe("POST /shops/nearby", () => {
  it("measures distance across the 180th meridian", async () => {
    const client = await server.signUp();
    await server.createShop({ name: "Same side", lat: -16.8, lng: 179.9 });
    await server.createShop({ name: "Other side", lat: -16.8, lng: -179.99 });

    const { shops } = await client.fetchBody("POST", "/shops/nearby", { lat: -16.8, lng: 179.99 });

    expect(listNames(shops)).toEqual(["Other side", "Same side"]);
    expect(shops[0].distanceMeters).toBeCloseTo(2130, -1);
  });

  it("returns the distances of an exhaustive search from any position", async () => {
    const client = await server.signUp();
    const createDegrees = (limit) =>
      fastCheck.integer({ min: -limit * 100, max: limit * 100 }).map((value) => value / 100);
    const position = fastCheck
      .record({ lat: createDegrees(90), lng: createDegrees(180) })
      .map((fields) => ({ ...fields }));
    const shops = fastCheck.sample(position, { seed: 1, numRuns: 300 });
    await server.services.database
      .insertInto("shops")
      .values(shops.map((shop) => ({ name: "Shop", ...shop })))
      .execute();

    await fastCheck.assert(
      fastCheck.asyncProperty(position, async (origin) => {
        const page = await client.fetchBody("POST", "/shops/nearby", origin);
        const expectedDistances = shops
          .map((shop) => getDistanceMeters(origin, shop))
          .sort((left, right) => left - right);
        expect(page.shops.map((shop) => shop.distanceMeters)).toEqual(
          expectedDistances.slice(0, 20),
        );
      }),
      {
        seed: 2,
        numRuns: 60,
        examples: [[{ lat: 90, lng: 0 }], [{ lat: 0, lng: 180 }], [{ lat: 0, lng: 0 }]],
      },
    );
  });

  it("pages through shops at one position without repeating any", async () => {
    const client = await server.signUp();
    const shops = await Promise.all(Array.from({ length: 25 }, () => server.createShop()));

    const firstPage = await client.fetchBody("POST", "/shops/nearby", LISBON);
    const lastPage = await client.fetchBody("POST", "/shops/nearby", {
      ...LISBON,
      cursor: firstPage.cursor,
    });

    expect(listIds([...firstPage.shops, ...lastPage.shops])).toEqual(listIds(shops).sort());
    expect(lastPage.cursor).toBeNull();
  });

  it.each([{ lat: 91, lng: 0 }, { lat: 0, lng: -181 }, { lat: "38", lng: 0 }, {}])(
    "rejects the position %j",
    async (position) => {
      const client = await server.signUp();

      expect((await client.request("POST", "/shops/nearby", position)).status).toBe(400);
    },
  );

  it("accepts coordinates at the limit of floating-point precision", async () => {
    const client = await server.signUp();
    await server.createShop({ lat: 0.001, lng: 0 });

    for (const degrees of [Number.MIN_VALUE, 1e-320]) {
      const { shops } = await client.fetchBody("POST", "/shops/nearby", {
        lat: degrees,
        lng: degrees,
      });
      expect(shops).toMatchObject([{ distanceMeters: 111 }]);
    }
  });
});

describe("POST /shops/featuring", () => {
  const request = { ...LISBON, wine: { producer: "Benanti", name: "Etna Rosso" } };

  it("returns the nearest shop that features the wine in any vintage", async () => {
    const client = await server.signUp();
    await server.createShop({ featured: ["Benanti Etna Bianco"] });
    const shop = await server.createShop({
      ...offsetFromLisbon(1),
      featured: ["Etna Rosso DOC 2021, Benanti"],
    });
    await server.createShop({ ...offsetFromLisbon(2), featured: ["Benanti Etna Rosso"] });

    expect((await client.fetchBody("POST", "/shops/featuring", request)).shop.id).toBe(shop.id);
  });

  it.each(["Reserva", "Rioja Reserva"])("matches a catalog wine named %j", async (name) => {
    const client = await server.signUp();
    await server.createShop({ featured: ["Muga Rioja Reserva 2019"] });
    const wine = { producer: "Bodegas Muga", name };

    const { shop } = await client.fetchBody("POST", "/shops/featuring", { ...LISBON, wine });

    expect(shop).not.toBeNull();
  });

  it("ignores a distant shop", async () => {
    const client = await server.signUp();
    await server.createShop({ ...LONDON, featured: ["Benanti Etna Rosso"] });

    expect(await client.fetchBody("POST", "/shops/featuring", request)).toEqual({ shop: null });
  });
});

describe("GET /shops/:id", () => {
  it("orders featured wines by match score, with no score for an unknown wine", async () => {
    const client = await server.signUp();
    await client.fetchBody("PUT", "/me/taste-profile", RED_PALATE);
    const shop = await server.createShop({ featured: ["Gift box", "Sancerre", " ", "Malbec"] });

    const { featuredWines } = await client.fetchBody("GET", `/shops/${shop.id}`);

    expect(featuredWines).toMatchObject([
      { title: "Malbec" },
      { title: "Sancerre" },
      { title: "Gift box", matchScore: null },
    ]);
  });

  it("returns wines that the wishlist accepts", async () => {
    const client = await server.signUp();
    const featured = ["Benanti Etna Rosso 2021", "Gift box", "Pauillac 2099", "Rioja ".repeat(60)];
    const shop = await server.createShop({ featured });

    for (const { wine } of (await client.fetchBody("GET", `/shops/${shop.id}`)).featuredWines) {
      await client.fetchBody("POST", "/wishlist", { id: randomUUID(), wine, source: "shop" });
    }

    expect((await client.fetchBody("GET", "/wishlist")).items).toHaveLength(featured.length);
  });
});

describe("shop follows", () => {
  it("lists a followed shop", async () => {
    const client = await server.signUp();
    const { id } = await server.createShop();

    await client.fetchBody("PUT", `/follows/shop/${id}`);

    expect((await client.fetchBody("GET", "/me/shops")).shops).toMatchObject([
      { id, isFollowing: true },
    ]);
  });

  it("unfollows a shop", async () => {
    const client = await server.signUp();
    const { id } = await server.createShop();
    await client.fetchBody("PUT", `/follows/shop/${id}`);

    await client.fetchBody("DELETE", `/follows/shop/${id}`);

    expect(await client.fetchBody("GET", `/shops/${id}`)).toMatchObject({ isFollowing: false });
  });
});

describe("PUT /me/city", () => {
  it("stores the chosen city", async () => {
    const client = await server.signUp();

    await client.fetchBody("PUT", "/me/city", { cityId: LISBON_CITY_ID });

    expect((await client.fetchBody("GET", "/me/city")).city).toMatchObject({ name: "Lisbon" });
  });

  it("removes the city for a null cityId", async () => {
    const client = await server.signUp();
    await client.fetchBody("PUT", "/me/city", { cityId: LISBON_CITY_ID });

    await client.fetchBody("PUT", "/me/city", { cityId: null });

    expect(await client.fetchBody("GET", "/me/city")).toEqual({ city: null });
  });

  it("rejects an unknown cityId", async () => {
    const client = await server.signUp();

    expect((await client.request("PUT", "/me/city", { cityId: 1 })).status).toBe(400);
  });
});

it.each([
  ["GET", "/shops"],
  ["GET", "/users"],
  ["PUT", "/follows/shop"],
  ["PUT", "/follows/user"],
  ["PUT", "/blocks"],
  ["PUT", "/suggestions/dismissals/shop"],
  ["PUT", "/suggestions/dismissals/user"],
])("answers 404 to %s %s with an unknown id", async (method, path) => {
  const client = await server.signUp();

  expect((await client.request(method, `${path}/${randomUUID()}`)).status).toBe(404);
});
