import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { uploadImage } from "../../dev/media-client";
import { expandRoute, listRoutes } from "../support/routes";
import {
  followUser,
  getSuggestions,
  LISBON,
  LISBON_CITY_ID,
  listFeed,
  openWine,
  RED_PALATE,
  setDiscoverable,
  setUpDiscoverServer,
} from "./fixtures";

const OWNER_NAME = "Odalys";
const STORED_WINE = "Storedberg";
const OPENED_WINE = "Openedberg";
const IMAGE = "<image>";
/** Values that no setting publishes. */
const SECRETS = {
  price: "731.19",
  place: "Secret vault",
  bin: "Bin Q77",
  bottleNotes: "Secret bottle note",
  ratingNote: "Secret rating note",
  companion: "Secret companion",
  quantity: '"quantity"',
};

const server = setUpDiscoverServer();

async function uploadLabel(client) {
  const image = sharp({ create: { width: 60, height: 80, channels: 3, background: "red" } });
  return (await uploadImage(client, await image.jpeg().toBuffer())).labelImageKey;
}

/** Creates a private user with one stored bottle, and one opening shared with a private friend. */
async function createOwner() {
  const client = await server.signUp({ displayName: OWNER_NAME });
  const companion = await server.signUp({ displayName: SECRETS.companion });
  await server.createFriendship(client, companion);
  await client.fetchBody("PUT", "/me/city", { cityId: LISBON_CITY_ID });
  const { id: placeId } = await client.createPlace(SECRETS.place);
  const createBottle = async (name) =>
    client.createBottle({
      name,
      placeId,
      pricePaid: Number(SECRETS.price),
      bin: SECRETS.bin,
      notes: SECRETS.bottleNotes,
      labelImageKey: await uploadLabel(client),
    });
  const bottles = [await createBottle(STORED_WINE), await createBottle(OPENED_WINE)];
  const opening = await client.openBottle(bottles[1].id, {
    placeId,
    participantIds: [companion.userId],
  });
  await client.rateOpening(opening.id, 5, SECRETS.ratingNote);
  await companion.rateOpening(opening.id, 1.5, SECRETS.ratingNote);

  const { email, friendCode, householdId } = client.session.user;
  const bottleIds = bottles.flatMap(({ id, labelImageKey }) => [id, labelImageKey]);
  return {
    client,
    resourceIds: [client.userId, householdId, placeId, opening.id, ...bottleIds],
    markers: [
      STORED_WINE,
      OPENED_WINE,
      IMAGE,
      ...Object.values(SECRETS),
      email,
      friendCode,
      companion.userId,
    ],
  };
}

/** Calls every GET route with each id of `owner`, and returns the markers in the responses. */
async function listDisclosures(viewer, { client, resourceIds, markers }) {
  const paths = new Set([
    ...listRoutes(server.app)
      .filter(
        (route) => route.startsWith("GET ") && !["GET /ws", "GET /openapi.json"].includes(route),
      )
      .flatMap((route) => resourceIds.map((id) => expandRoute(route, () => id).path)),
    `/users?query=${OWNER_NAME}`,
    "/feed?scope=following",
    `/feed?userId=${client.userId}`,
    ...["friends", "following", "followers"].map(
      (relation) => `/users/${client.userId}/connections?relation=${relation}`,
    ),
  ]);
  const responses = [await viewer.request("POST", "/suggestions", LISBON)];
  for (const path of paths) responses.push(await viewer.request("GET", path));

  const text = responses
    .map(({ headers, body }) => {
      if (headers.get("Content-Type")?.startsWith("image/")) return IMAGE;
      return Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
    })
    .join();
  return [OWNER_NAME, ...markers].filter((marker) => text.includes(marker));
}

describe.each([
  { relation: "a stranger", isFollower: false, knownMarkers: [] },
  { relation: "a follower", isFollower: true, knownMarkers: [OWNER_NAME] },
])("responses to $relation", ({ isFollower, knownMarkers }) => {
  async function createScenario() {
    const [viewer, owner] = [await server.signUp(), await createOwner()];
    if (isFollower) await followUser(viewer, owner.client);
    return { viewer, owner };
  }

  it("contain no bottle, opening or image of a private user", async () => {
    const { viewer, owner } = await createScenario();

    expect(await listDisclosures(viewer, owner)).toEqual(knownMarkers);
  });

  it("contain a discoverable user's wines and images, but no price, place or note", async () => {
    const { viewer, owner } = await createScenario();

    await setDiscoverable(owner.client, true);

    expect(await listDisclosures(viewer, owner)).toEqual([
      OWNER_NAME,
      STORED_WINE,
      OPENED_WINE,
      IMAGE,
    ]);
  });

  it("lose the wines and images as soon as the switch is off", async () => {
    const { viewer, owner } = await createScenario();
    await setDiscoverable(owner.client, true);
    await listDisclosures(viewer, owner);

    await setDiscoverable(owner.client, false);

    expect(await listDisclosures(viewer, owner)).toEqual(knownMarkers);
  });
});

it.each([
  ["blocks the viewer", [], (owner, viewer) => owner.fetchBody("PUT", `/blocks/${viewer.userId}`)],
  [
    "is blocked by the viewer",
    [OWNER_NAME],
    (owner, viewer) => viewer.fetchBody("PUT", `/blocks/${owner.userId}`),
  ],
  [
    "is suspended",
    [OWNER_NAME],
    ({ userId }) =>
      server.services.database.insertInto("suspendedUsers").values({ userId }).execute(),
  ],
  [
    "is deleted",
    [],
    ({ userId }) =>
      server.services.database
        .updateTable("users")
        .set({ deletedAt: server.clock.getNow() })
        .where("id", "=", userId)
        .execute(),
  ],
])(
  "discloses at most the name of a discoverable friend who %s",
  async (_description, expectedMarkers, hideOwner) => {
    const [viewer, owner] = [await server.signUp(), await createOwner()];
    await setDiscoverable(owner.client, true);
    await server.createFriendship(viewer, owner.client);

    await hideOwner(owner.client, viewer);

    expect(await listDisclosures(viewer, owner)).toEqual(expectedMarkers);
  },
);

it.each([
  { isMemberDiscoverable: false, expectedStatus: 404 },
  { isMemberDiscoverable: true, expectedStatus: 200 },
])(
  "answers $expectedStatus for a shared cellar if isMemberDiscoverable is $isMemberDiscoverable",
  async ({ isMemberDiscoverable, expectedStatus }) => {
    const [viewer, owner, member] = [
      await server.signUp(),
      await server.signUpDiscoverable(),
      await server.signUp(),
    ];
    const { labelImageKey } = await owner.createBottle({ labelImageKey: await uploadLabel(owner) });
    await member.joinHousehold(owner);

    await setDiscoverable(member, isMemberDiscoverable);

    expect((await viewer.request("GET", `/users/${owner.userId}/cellar`)).status).toBe(
      expectedStatus,
    );
    expect((await viewer.request("GET", `/media/${labelImageKey}`)).status).toBe(expectedStatus);
  },
);

it("shows the opener's score and not a companion's", async () => {
  await setDiscoverable((await createOwner()).client, true);

  expect(await listFeed(await server.signUp())).toMatchObject([{ score: 5 }]);
});

it("leaves suggestions unchanged by a private friend's ratings, shops and friends", async () => {
  const [viewer, friend] = [await server.signUp(), await server.signUp()];
  await server.createFriendship(viewer, friend);
  const shop = await server.createShop({ featured: ["Malbec", "Barolo"] });
  const initialSuggestions = await getSuggestions(viewer);

  await openWine(friend, { name: "Barolo" }, 5);
  await friend.fetchBody("PUT", `/follows/shop/${shop.id}`);
  await server.createFriendship(friend, await server.signUpDiscoverable());

  expect(await getSuggestions(viewer)).toEqual(initialSuggestions);
});

it("does not suggest a private user by friend, follow, city or palate", async () => {
  const [viewer, friend, privateUser] = [
    await server.signUp(),
    await server.signUpDiscoverable(),
    await server.signUp(),
  ];
  for (const client of [viewer, privateUser]) {
    await server.createFriendship(client, friend);
    await client.fetchBody("PUT", "/me/city", { cityId: LISBON_CITY_ID });
    await client.fetchBody("PUT", "/me/taste-profile", RED_PALATE);
  }
  await followUser(privateUser, viewer);

  expect((await getSuggestions(viewer)).users).toEqual([]);
});
