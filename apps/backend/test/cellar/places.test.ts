import { expect, it } from "vitest";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer();

async function createPlaceWithOpening() {
  const client = await server.signUp();
  const place = await client.createPlace("Home");
  const bottle = await client.createBottle({ quantity: 2, placeId: place.id });
  const opening = await client.openBottle(bottle.id, { placeId: place.id });
  const getOpening = () => client.fetchBody("GET", `/openings/${opening.id}`);
  return { client, place, bottle, getOpening };
}

it("refuses a name that differs only in case", async () => {
  const client = await server.signUp();
  await client.createPlace("Étagère");

  await expect(client.createPlace("éTAGÈRE ")).rejects.toThrow("place_name_taken");
});

it("allows the name of a deleted place", async () => {
  const { client, place } = await createPlaceWithOpening();
  await client.fetchBody("DELETE", `/places/${place.id}`);

  const newPlace = await client.createPlace("Home");

  expect(await client.fetchBody("GET", "/places")).toEqual({ places: [newPlace] });
});

it("shows a new name on past openings", async () => {
  const { client, place, getOpening } = await createPlaceWithOpening();

  await client.fetchBody("PUT", `/places/${place.id}`, { name: "Cottage" });

  expect(await getOpening()).toMatchObject({ placeName: "Cottage" });
});

it("keeps the name of a deleted place on past openings", async () => {
  const { client, place, getOpening } = await createPlaceWithOpening();

  await client.fetchBody("DELETE", `/places/${place.id}`);

  expect(await getOpening()).toMatchObject({ placeName: "Home" });
});

it("keeps the bottles of a deleted place", async () => {
  const { client, place, bottle } = await createPlaceWithOpening();

  await client.fetchBody("DELETE", `/places/${place.id}`);

  expect(await client.getBottle(bottle.id)).toMatchObject({ quantity: 1, placeId: null });
});

it("accepts a queued bottle whose place was deleted meanwhile", async () => {
  const { client, place } = await createPlaceWithOpening();
  await client.fetchBody("DELETE", `/places/${place.id}`);

  expect(await client.createBottle({ placeId: place.id })).toMatchObject({ placeId: null });
});
