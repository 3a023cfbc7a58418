import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { describe, expect, it } from "vitest";
import { unlimitedRateLimiter } from "../dev/unlimited-rate-limiter";
import { encodeCursor } from "../src/http/cursor";
import { createLabelService } from "../src/services/ai/label-service";
import { createFakeTextRecognizer } from "./support/fake-text-recognizer";
import { expandRoute } from "./support/routes";
import {
  createSampleClient,
  isResourceName,
  listFields,
  replaceField,
} from "./support/sample-client";
import { SAMPLE_REQUESTS } from "./support/sample-requests";
import { setUpTestServer } from "./support/test-server";
import { createLiveRoom } from "./tastings/fixtures";

const SEED = 11;
const DEEP_JSON = `${"[".repeat(8000)}${"]".repeat(8000)}`;
const FAR_TIMESTAMPS = [
  "0000-01-01T00:00:00Z",
  "1970-01-01T00:00:00Z",
  "9999-12-31T23:59:59-23:59",
];
const DATES = [...FAR_TIMESTAMPS, "0000-01-01", "2027-02-30", "9999-12-31"];
const NUMBERS = [-1, 0, 5e-324, 0.0004, 90, 999_999_999.9999, 2 ** 31, 2 ** 53 - 1, 1e308];
const UNSTORABLE_TEXTS = ["a\0b", "a\ud800b"];
const TEXTS = [
  ...UNSTORABLE_TEXTS,
  " ",
  "constructor",
  "'\"\\%_:*&|!({$1",
  "\u0301\u202e",
  "🍷".repeat(20),
  "뷁".repeat(200),
  "a".repeat(5000),
];
const CURSORS = [
  2 ** 53 - 1,
  "9999-12-31",
  ...FAR_TIMESTAMPS.flatMap((updatedAt) => [
    [updatedAt, randomUUID()],
    { updatedAt, id: randomUUID() },
  ]),
].map(encodeCursor);

const server = setUpTestServer({
  rateLimiter: unlimitedRateLimiter,
  labels: createLabelService(createFakeTextRecognizer()),
});
const samples = Object.entries(SAMPLE_REQUESTS);

function listBoundaryValues({ path, value }) {
  if (path.endsWith("cursor")) return [...UNSTORABLE_TEXTS, ...CURSORS];
  if (/(At|[dD]ate)$/.test(path)) return DATES;
  if (isResourceName(value) || path.endsWith("Id")) return [...UNSTORABLE_TEXTS, randomUUID()];
  if (Array.isArray(value)) return [[], Array(20).fill(value[0]), Array(500).fill(null)];
  return { string: TEXTS, number: NUMBERS }[typeof value] ?? [{}];
}

function generateReplacements(field, fieldIndex) {
  const arbitrary = fc.oneof(fc.jsonValue(), fc.string({ unit: "binary" }));
  const randomValues = fc.sample(arbitrary, { seed: SEED + fieldIndex, numRuns: 2 });
  return [undefined, null, ...listBoundaryValues(field), ...randomValues];
}

describe("one bad field in a valid request", () => {
  it.each(samples.filter(([, sample]) => listFields(sample).length > 0))(
    "gives no 5xx on %s",
    async (route, sample) => {
      const client = await createSampleClient(server);
      const fields = listFields(sample).filter(({ path }) => path !== "params" && path !== "query");
      const failures = [];

      for (const [fieldIndex, field] of fields.entries()) {
        for (const value of generateReplacements(field, fieldIndex)) {
          const request = replaceField(await client.resolveSample(sample), field.path, value);
          const { status } = await client.sendSample(route, request);
          if (status >= 500) failures.push({ path: field.path, value, status });
        }
      }

      expect(failures).toEqual([]);
    },
  );
});

describe("a malformed body", () => {
  async function listStatuses(route, contentType, bodies) {
    const { accessToken } = (await server.signUp()).session;
    const headers = { Authorization: `Bearer ${accessToken}`, "Content-Type": contentType };
    const { method, path } = expandRoute(route, () => randomUUID());
    const responses = await Promise.all(
      bodies.map((body) => server.fetchResponse(path, { method, headers, body })),
    );
    return responses.map(({ status }) => status);
  }

  it.each(samples.filter(([, { body }]) => body))("gives 400 for JSON on %s", async (route) => {
    expect(await listStatuses(route, "application/json", ["{", "\0", DEEP_JSON])).toEqual([
      400, 400, 400,
    ]);
  });

  describe.each(samples.filter(([, { file }]) => file))("on %s", (route, sample) => {
    const part = '--x\r\nContent-Disposition: form-data; name="file"';

    it.each([
      ["no boundary", "multipart/form-data", "text"],
      ["no part", "multipart/form-data; boundary=x", "--x--\r\n"],
      ["a truncated part", "multipart/form-data; boundary=x", `${part}; filename="a"\r\n\r\nabc`],
      ["a text part", "multipart/form-data; boundary=x", `${part}\r\n\r\nabc\r\n--x--\r\n`],
    ])("gives 400 for multipart with %s", async (_, contentType, body) => {
      expect(await listStatuses(route, contentType, [body])).toEqual([400]);
    });

    it("gives no 5xx for a corrupt file", async () => {
      const client = await createSampleClient(server);
      const prefixes = fc.constantFrom(sample.file as Buffer, Buffer.from("PK\x03\x04"));

      await fc.assert(
        fc.asyncProperty(prefixes, fc.nat(300), fc.uint8Array(), async (prefix, length, suffix) => {
          const file = Buffer.concat([prefix.subarray(0, length), suffix]);
          expect((await client.sendSample(route, { file })).status).toBeLessThan(500);
        }),
        { seed: SEED, numRuns: 40 },
      );
    });
  });
});

describe("a socket message", () => {
  it.each([
    ["join", {}],
    ["score", { score: 4 }],
    ["note", { note: "Roses" }],
    ["reveal", {}],
    ["next", {}],
    ["end", {}],
  ])("gives no internal_error for one bad field in %s", async (type, fields) => {
    const { hostSocket, tasting, wineIds } = await createLiveRoom(server);
    const sample = {
      type,
      tastingId: tasting.id,
      tastingWineId: wineIds[0],
      eventId: "",
      ...fields,
    };

    for (const [fieldIndex, field] of listFields(sample).entries()) {
      for (const value of generateReplacements(field, fieldIndex)) {
        const message = replaceField({ ...sample, eventId: randomUUID() }, field.path, value);
        hostSocket.socket.send(JSON.stringify(message));
      }
    }
    await hostSocket.runCommand("join");

    const errorCodes = hostSocket.listMessages("error").map(({ code }) => code);
    expect(errorCodes).toContain("validation_failed");
    expect(errorCodes).not.toContain("internal_error");
  });

  it("is refused if it is no JSON object, and the socket stays open", async () => {
    const { hostSocket } = await createLiveRoom(server);
    const frames = ["", "{", "null", DEEP_JSON, Buffer.from([0xff, 0])];

    for (const frame of frames) hostSocket.socket.send(frame);
    await hostSocket.runCommand("join");

    expect(hostSocket.listMessages("error").map(({ code }) => code)).toEqual(
      frames.map(() => "validation_failed"),
    );
  });

  it("closes only its own socket if it exceeds the size limit", async () => {
    const { hostSocket, guestSocket } = await createLiveRoom(server);

    guestSocket.socket.send("a".repeat(20_000));
    const [closeCode] = await once(guestSocket.socket, "close");

    expect(closeCode).toBe(1009);
    expect(await hostSocket.sendMessage("join")).toMatchObject({ type: "ack" });
  });
});
