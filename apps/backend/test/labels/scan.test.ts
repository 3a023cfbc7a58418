import { describe, expect, it } from "vitest";
import { uploadImage } from "../../dev/media-client";
import { renderLabelPhoto } from "../../dev/render-label";
import { LABEL_RATE_LIMIT } from "../../src/controllers/labels/scan.controller";
import { createLabelService } from "../../src/services/ai/label-service";
import { RecognizerBusyError } from "../../src/services/ai/ocr/text-recognizer";
import { createFakeTextRecognizer } from "../support/fake-text-recognizer";
import { setUpTestServer } from "../support/test-server";

const recognizer = createFakeTextRecognizer();
const server = setUpTestServer({ labels: createLabelService(recognizer) }, { LOG_LEVEL: "silent" });
const photo = await renderLabelPhoto([]);
const BAROLO = { producer: "Cascina Gallareto", name: "Barolo", vintage: 2016 };

async function signUpWithPhoto() {
  const client = await server.signUp();
  const image = await uploadImage(client, photo);
  return {
    client,
    image,
    scanLabel: () => client.request("POST", "/ai/scan", image),
    searchCellar: () => client.fetchBody("POST", "/ai/camera-search", image),
    getTurnCount: async () => (await client.getAccount()).usage.aiTurnCount,
  };
}

describe("POST /ai/scan", () => {
  it("returns a draft", async () => {
    const { scanLabel } = await signUpWithPhoto();

    expect((await scanLabel()).body.draft).toMatchObject({
      ...BAROLO,
      country: "IT",
      colour: "red",
    });
  });

  it("costs one turn", async () => {
    const { scanLabel, getTurnCount } = await signUpWithPhoto();

    await scanLabel();

    expect(await getTurnCount()).toBe(1);
  });

  it("allows exactly aiTurnLimit of 22 concurrent scans", async () => {
    const { scanLabel } = await signUpWithPhoto();

    const responses = await Promise.all(Array.from({ length: 22 }, scanLabel));

    expect(responses.filter(({ status }) => status === 402)).toHaveLength(2);
  });

  it("refunds the turn of an unreadable label", async () => {
    const { scanLabel, getTurnCount } = await signUpWithPhoto();
    recognizer.recognizeText.mockResolvedValueOnce([]);

    expect(await scanLabel()).toMatchObject({
      status: 422,
      body: { error: { code: "label_unreadable" } },
    });
    expect(await getTurnCount()).toBe(0);
  });

  it("refunds the turn of a failed recognition", async () => {
    const { scanLabel, getTurnCount } = await signUpWithPhoto();
    recognizer.recognizeText.mockRejectedValueOnce(new Error("worker exited with code: 1"));

    expect(await scanLabel()).toMatchObject({
      status: 503,
      body: { error: { code: "ai_unavailable" } },
    });
    expect(await getTurnCount()).toBe(0);
  });

  it("sends Retry-After when the queue is full", async () => {
    const { scanLabel } = await signUpWithPhoto();
    recognizer.recognizeText.mockRejectedValueOnce(new RecognizerBusyError());

    expect((await scanLabel()).headers.get("Retry-After")).toBe("10");
  });

  it("answers 404 for another household's photo", async () => {
    const { image } = await signUpWithPhoto();
    const stranger = await server.signUp();

    expect((await stranger.request("POST", "/ai/scan", image)).status).toBe(404);
  });
});

describe("POST /ai/camera-search", () => {
  it("finds a bottle that was added after the previous search", async () => {
    const { client, searchCellar } = await signUpWithPhoto();
    await searchCellar();
    const bottle = await client.createBottle(BAROLO);

    expect(await searchCellar()).toEqual({
      matchedBottleId: bottle.id,
      candidateBottleIds: [bottle.id],
    });
  });

  it("ignores a deleted bottle", async () => {
    const { client, searchCellar } = await signUpWithPhoto();
    await client.fetchBody("DELETE", `/bottles/${(await client.createBottle(BAROLO)).id}`);

    expect((await searchCellar()).candidateBottleIds).toEqual([]);
  });

  it("ignores another household's bottle", async () => {
    const { searchCellar } = await signUpWithPhoto();
    await (await server.signUp()).createBottle(BAROLO);

    expect((await searchCellar()).candidateBottleIds).toEqual([]);
  });

  it("costs no turn", async () => {
    const { searchCellar, getTurnCount } = await signUpWithPhoto();

    await searchCellar();

    expect(await getTurnCount()).toBe(0);
  });

  it("refuses a search beyond the rate limit", async () => {
    const { searchCellar } = await signUpWithPhoto();
    await searchCellar();
    await server.services.database
      .updateTable("rateLimits")
      .set({ points: LABEL_RATE_LIMIT.maxCount })
      .execute();

    await expect(searchCellar()).rejects.toThrow("429");
  });
});
