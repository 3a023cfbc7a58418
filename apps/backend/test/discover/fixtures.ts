import { beforeEach } from "vitest";
import type { ApiClient } from "../../dev/api-client";
import { setUpTestServer } from "../support/test-server";

export const LISBON = { lat: 38.7139, lng: -9.1427 };
export const LONDON = { lat: 51.509, lng: -0.126 };
export const LISBON_CITY_ID = 2267057;
export const RED_PALATE = { styles: ["bold-red"], sweetness: 1, body: 5, budgetMax: 40 };
export const WHITE_PALATE = { styles: ["crisp-white"], sweetness: 1, body: 2, budgetMax: 40 };

export const listIds = (items) => items.map(({ id }) => id);
export const listNames = (items) => items.map(({ name }) => name);

export const offsetFromLisbon = (kilometers) => ({
  ...LISBON,
  lat: LISBON.lat + kilometers / 111.32,
});

export const setDiscoverable = (client: ApiClient, discoverable) =>
  client.fetchBody("PATCH", "/me", { discoverable });

export const followUser = (follower: ApiClient, target: ApiClient) =>
  follower.request("PUT", `/follows/user/${target.userId}`);

export const getSuggestions = (client: ApiClient) =>
  client.fetchBody("POST", "/suggestions", LISBON);

export const listFeed = async (client: ApiClient, query = "") =>
  (await client.fetchBody("GET", `/feed?${query}`)).openings;

export const searchUsers = async (client: ApiClient, query) =>
  (await client.fetchBody("GET", `/users?query=${encodeURIComponent(query)}`)).users;

export async function openWine(client: ApiClient, bottleFields = {}, score?: number) {
  const opening = await client.openBottle((await client.createBottle(bottleFields)).id);
  if (score !== undefined) await client.rateOpening(opening.id, score);
  return opening;
}

export async function shareTasting(host: ApiClient, guest: ApiClient, name = "Piedmont night") {
  const tasting = await host.fetchBody("POST", "/tastings", {
    name,
    startsAt: host.session.user.createdAt,
    wines: [{ name: "Gavi" }],
  });
  await guest.fetchBody("POST", "/tastings/join", { code: tasting.code });
  await host.fetchBody("POST", `/tastings/${tasting.id}/start`);
}

/** Each test starts without shops and without discoverable users. */
export function setUpDiscoverServer() {
  const server = setUpTestServer();
  beforeEach(async () => {
    await server.services.database.deleteFrom("shops").execute();
    await server.services.database.updateTable("users").set({ discoverable: false }).execute();
  });

  return Object.assign(server, {
    async signUpDiscoverable(displayName = "Rui") {
      const client = await server.signUp({ displayName });
      await setDiscoverable(client, true);
      return client;
    },
    createShop: (fields = {}) =>
      server.services.database
        .insertInto("shops")
        .values({ name: "Adega do Largo", ...LISBON, ...fields })
        .returningAll()
        .executeTakeFirstOrThrow(),
  });
}
