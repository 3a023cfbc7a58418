import { MAX_WISHLIST_ITEM_COUNT } from "@corkwell/schemas/wishlist";
import { sql } from "kysely";
import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import type { ApiClient } from "../../dev/api-client";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer();

function saveWine(client: ApiClient, wine: object, fields = {}) {
  return client.request("POST", "/wishlist", { id: randomUUID(), wine, source: "chat", ...fields });
}

async function listWineNames(client: ApiClient) {
  const { items } = await client.fetchBody("GET", "/wishlist");
  return items.map(({ wine }) => wine.name);
}

it("lists saved wines by savedAt, newest first", async () => {
  const client = await server.signUp();
  await saveWine(client, { name: "Chablis" }, { savedAt: server.clock.getTimestamp({ days: -1 }) });
  await saveWine(client, { name: "Barolo" });

  expect(await listWineNames(client)).toEqual(["Barolo", "Chablis"]);
});

it("stores one item for concurrent saves of a wine in different spellings", async () => {
  const client = await server.signUp();

  const responses = await Promise.all([
    saveWine(client, { name: "Viña Ardanza", producer: "La Rioja Alta" }),
    saveWine(client, { name: "la rioja alta vina ardanza" }),
  ]);

  expect(responses[0].body).toEqual(responses[1].body);
  expect(await listWineNames(client)).toHaveLength(1);
});

it("removes an item", async () => {
  const client = await server.signUp();
  const { body: item } = await saveWine(client, { name: "Barolo" });

  await client.fetchBody("DELETE", `/wishlist/${item.id}`);

  expect(await listWineNames(client)).toEqual([]);
});

it("hides an item from other users", async () => {
  const [owner, otherUser] = [await server.signUp(), await server.signUp()];
  const { body: item } = await saveWine(owner, { name: "Barolo" });

  expect(await listWineNames(otherUser)).toEqual([]);
  expect((await otherUser.request("DELETE", `/wishlist/${item.id}`)).status).toBe(404);
});

it.each([{ name: " " }, { name: "Barolo\0" }, { name: "Barolo", colour: "blue" }])(
  "rejects the wine %j",
  async (wine) => {
    expect((await saveWine(await server.signUp(), wine)).status).toBe(400);
  },
);

it("rejects a save beyond MAX_WISHLIST_ITEM_COUNT", async () => {
  const client = await server.signUp();
  await sql`
    insert into wishlist_items
    select ${client.userId}, gen_random_uuid(), item_number, '{}', 'chat', '', now()
    from generate_series(1, ${MAX_WISHLIST_ITEM_COUNT}::integer) item_number
  `.execute(server.services.database);

  expect(await saveWine(client, { name: "Barolo" })).toMatchObject({
    status: 409,
    body: { error: { code: "wishlist_full" } },
  });
});
