import { expect, it } from "vitest";
import { unlimitedRateLimiter } from "../dev/unlimited-rate-limiter";
import { createLabelService } from "../src/services/ai/label-service";
import { createFakeTextRecognizer } from "./support/fake-text-recognizer";
import { expandRoute, listRoutes } from "./support/routes";
import {
  createSampleClient,
  isResourceName,
  listFields,
  replaceField,
} from "./support/sample-client";
import { SAMPLE_REQUESTS } from "./support/sample-requests";
import { setUpTestServer } from "./support/test-server";
import { createLiveRoom } from "./tastings/fixtures";

const ID_FIELD_PATH = /(\.id|Id|Ids\.0|[kK]ey)$/;

/** The resource whose id is sent in place of the id that a client generates for a new row. */
const COLLIDING_RESOURCES = {
  "POST /bottles": "$bottle",
  "POST /bottles/import": "$import",
  "POST /openings": "$opening",
  "POST /tastings": "$tasting",
  "POST /wishlist": "$wishlistItem",
};

/** Every other case gives 404. A 2xx here changes or returns only the caller's own rows. */
const EXPECTED_RESPONSES = {
  "POST /openings body.participantIds.0": { status: 403 },
  "POST /tastings/:id/invitations body.userIds.0": { status: 403 },
  "DELETE /tastings/:id/members/:userId params.userId": { status: 204 },
  "POST /bottles/import query.importId": { status: 200 },
  "POST /wishlist body.id": { status: 200, body: { wine: { name: "Cannubi" } } },
  "GET /feed query.userId": { status: 200, body: { openings: [] } },
  "GET /shops/:id params.id": { status: 200 },
  "PUT /follows/:targetType/:targetId params.targetId": { status: 204 },
  "DELETE /follows/:targetType/:targetId params.targetId": { status: 204 },
  "PUT /blocks/:id params.id": { status: 204 },
  "DELETE /blocks/:id params.id": { status: 204 },
  "POST /reports body.targetId": { status: 204 },
  "PUT /suggestions/dismissals/:targetType/:targetId params.targetId": { status: 204 },
  "DELETE /suggestions/dismissals/:targetType/:targetId params.targetId": { status: 204 },
};

const server = setUpTestServer({
  rateLimiter: unlimitedRateLimiter,
  labels: createLabelService(createFakeTextRecognizer()),
});

const idFields = Object.entries(SAMPLE_REQUESTS).flatMap(([route, sample]) =>
  listFields(sample)
    .filter(({ path, value }) => ID_FIELD_PATH.test(path) && isResourceName(value))
    .map(({ path, value }) => ({ route, path, resourceName: value })),
);

function listUuidPaths(schema, path) {
  if (!schema) return [];
  if (schema.format === "uuid") return [path];
  return [
    ...Object.entries(schema.properties ?? {}).flatMap(([key, property]) =>
      listUuidPaths(property, `${path}.${key}`),
    ),
    ...(schema.anyOf ?? []).flatMap((option) => listUuidPaths(option, path)),
    ...listUuidPaths(schema.items, `${path}.0`),
  ];
}

it("has a sample request for every route", () => {
  expect([...Object.keys(SAMPLE_REQUESTS), "GET /ws"].sort()).toEqual(listRoutes(server.app));
});

it("has a sample value for every id in the OpenAPI document", async () => {
  const { paths } = (await server.request("GET", "/openapi.json")).body;

  const documentedIds = Object.keys(SAMPLE_REQUESTS).flatMap((route) => {
    const { method, path } = expandRoute(route, (name) => `{${name}}`);
    const { parameters = [], requestBody } = paths[path][method.toLowerCase()];
    return [
      ...parameters.flatMap(({ schema, name, in: location }) =>
        listUuidPaths(schema, `${location === "path" ? "params" : location}.${name}`),
      ),
      ...listUuidPaths(requestBody?.content["application/json"]?.schema, "body"),
    ].map((fieldPath) => `${route} ${fieldPath}`);
  });

  expect(idFields.map(({ route, path }) => `${route} ${path}`).sort()).toEqual(
    documentedIds.sort(),
  );
});

it.each(idFields.filter(({ path }) => path !== "body.operationId"))(
  "$route gives no access through another household's $path",
  async ({ route, path, resourceName }) => {
    const client = await createSampleClient(server);
    const owner = await createSampleClient(server, { discoverable: false });
    await owner.resolveResource("$opening");
    const foreignId = await owner.resolveResource(
      resourceName === "$newId" ? COLLIDING_RESOURCES[route] : resourceName,
    );
    const ownerData = await owner.fetchBody("GET", "/me/data");
    const request = await client.resolveSample(SAMPLE_REQUESTS[route]);

    const response = await client.sendSample(route, replaceField(request, path, foreignId));

    expect(response).toMatchObject(EXPECTED_RESPONSES[`${route} ${path}`] ?? { status: 404 });
    expect(await owner.fetchBody("GET", "/me/data")).toEqual(ownerData);
  },
);

it("applies an operationId that another household has used", async () => {
  const addition = { operationId: crypto.randomUUID(), quantity: 1 };
  const quantities = [];

  for (const client of [await server.signUp(), await server.signUp()]) {
    const { id } = await client.createBottle({ quantity: 1 });
    quantities.push(
      (await client.fetchBody("POST", `/bottles/${id}/additions`, addition)).quantity,
    );
  }

  expect(quantities).toEqual([2, 2]);
});

it.each([
  ["tastingId", ["join", "score", "note", "reveal", "next", "end"]],
  ["tastingWineId", ["score", "note", "reveal", "next"]],
] as const)("refuses every socket message with another tasting's %s", async (field, types) => {
  const [room, foreignRoom] = [await createLiveRoom(server), await createLiveRoom(server)];
  const tastingId = (field === "tastingId" ? foreignRoom : room).tasting.id;
  const fields = { tastingId, tastingWineId: foreignRoom.wineIds[0], score: 4, note: "Roses" };

  for (const type of types) {
    expect(await room.hostSocket.sendMessage(type, fields)).toMatchObject({ code: "not_found" });
  }
});
