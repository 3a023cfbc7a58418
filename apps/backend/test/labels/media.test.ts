import { MAX_UPLOAD_BYTES } from "@corkwell/schemas/media";
import { addDays } from "date-fns/addDays";
import sharp from "sharp";
import { describe, expect, it, vi } from "vitest";
import { createImageForm, uploadImage } from "../../dev/media-client";
import { purgeUnattachedMedia } from "../../src/jobs/media.jobs";
import { UPLOAD_RATE_LIMIT } from "../../src/routes/media.routes";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer();

function createImage(width = 60, height = 80) {
  return sharp({ create: { width, height, channels: 3, background: "#6b1f35" } });
}

async function signUpWithPhoto(image = createImage().jpeg()) {
  const client = await server.signUp();
  const { labelImageKey } = await uploadImage(client, await image.toBuffer());
  return { client, labelImageKey, path: `/media/${labelImageKey}` };
}

async function getStoredMetadata(image, query = "") {
  const { client, path } = await signUpWithPhoto(image);
  return sharp(await client.fetchBody("GET", path + query)).metadata();
}

async function postFile(file) {
  const client = await server.signUp();
  return client.request("POST", "/media", createImageForm(file));
}

async function purgeAfterDays(dayCount) {
  server.clock.setTime(addDays(server.clock.getNow(), dayCount));
  await purgeUnattachedMedia(server.services);
}

describe("POST /media", () => {
  it("applies the EXIF orientation", async () => {
    const image = createImage(80, 60).withMetadata({ orientation: 6 }).jpeg();

    expect(await getStoredMetadata(image)).toMatchObject({ width: 60, height: 80 });
  });

  it("removes the metadata", async () => {
    const image = createImage()
      .withExif({ IFD3: { GPSLatitudeRef: "N" } })
      .jpeg();

    expect((await getStoredMetadata(image)).exif).toBeUndefined();
  });

  it("stores a large PNG as a JPEG of at most 1600 pixels", async () => {
    const metadata = await getStoredMetadata(createImage(1500, 2000).png());

    expect(metadata).toMatchObject({ format: "jpeg", width: 1200, height: 1600 });
  });

  it("stores a thumbnail", async () => {
    const metadata = await getStoredMetadata(createImage(600, 800).jpeg(), "?size=thumbnail");

    expect(metadata).toMatchObject({ width: 240, height: 320 });
  });

  it.each([
    ["an empty file", ""],
    ["text", "Barolo 2016"],
    ["an SVG document", '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])("refuses %s", async (_description, content) => {
    expect((await postFile(Buffer.from(content))).status).toBe(415);
  });

  it("refuses a truncated image", async () => {
    const image = await createImage(600, 800).jpeg().toBuffer();

    expect((await postFile(image.subarray(0, image.length / 2))).status).toBe(415);
  });

  it("refuses more than 15 MB", async () => {
    expect((await postFile(Buffer.alloc(MAX_UPLOAD_BYTES + 1))).status).toBe(413);
  });

  it("refuses more than 50 megapixels", async () => {
    const response = await postFile(await createImage(7100, 7100).jpeg().toBuffer());

    expect(response.body.error.message).toBe("pixelCount 50410000 exceeds 50000000");
  });

  it("refuses a form without a file", async () => {
    const client = await server.signUp();

    expect((await client.request("POST", "/media", new FormData())).status).toBe(400);
  });

  it("refuses an upload beyond the rate limit", async () => {
    const { client } = await signUpWithPhoto();
    await server.services.database
      .updateTable("rateLimits")
      .set({ points: UPLOAD_RATE_LIMIT.maxCount })
      .execute();

    const response = await client.request("POST", "/media", createImageForm(Buffer.alloc(1)));

    expect(response.status).toBe(429);
  });

  it("keeps no row of an upload that could not be written", async () => {
    const listKeys = () => server.services.database.selectFrom("media").select("key").execute();
    const expectedKeys = await listKeys();
    vi.spyOn(server.services.media, "writeImage").mockRejectedValueOnce(new Error("ENOSPC"));

    await postFile(await createImage().jpeg().toBuffer());

    expect(await listKeys()).toHaveLength(expectedKeys.length);
  });

  it("reports a full media directory", async () => {
    vi.spyOn(server.services.media, "writeImage").mockRejectedValueOnce(new Error("ENOSPC"));

    const response = await postFile(await createImage().jpeg().toBuffer());

    expect(response).toMatchObject({
      status: 503,
      body: { error: { code: "storage_unavailable" } },
    });
  });
});

describe("GET /media/:key", () => {
  it("serves a member of the household", async () => {
    const { client, path } = await signUpWithPhoto();
    const member = await server.signUp();
    await member.joinHousehold(client);

    expect((await member.request("GET", path)).headers.get("Content-Type")).toBe("image/jpeg");
  });

  it("answers 404 to a friend who did not join the opening", async () => {
    const { client, labelImageKey, path } = await signUpWithPhoto();
    const friend = await server.signUp();
    await server.createFriendship(client, friend);
    await client.openBottle((await client.createBottle({ labelImageKey })).id);

    expect((await friend.request("GET", path)).status).toBe(404);
  });

  it("serves a participant of an opening", async () => {
    const { client, labelImageKey, path } = await signUpWithPhoto();
    const friend = await server.signUp();
    await server.createFriendship(client, friend);
    const bottle = await client.createBottle({ labelImageKey });
    await client.openBottle(bottle.id, { participantIds: [friend.userId] });

    expect((await friend.request("GET", path)).status).toBe(200);
  });

  it("answers 304 when the client has the image", async () => {
    const { client, path } = await signUpWithPhoto();
    const headers = {
      Authorization: `Bearer ${client.session.accessToken}`,
      "If-None-Match": (await client.request("GET", path)).headers.get("ETag"),
    };

    expect((await server.fetchResponse(path, { headers })).status).toBe(304);
  });
});

describe("purgeUnattachedMedia", () => {
  it("deletes an unattached upload after 30 days", async () => {
    const { labelImageKey } = await signUpWithPhoto();

    await purgeAfterDays(31);

    expect(await server.services.media.readImage(labelImageKey, "full")).toBeNull();
  });

  it("keeps an unattached upload for 30 days", async () => {
    const { labelImageKey } = await signUpWithPhoto();

    await purgeAfterDays(29);

    expect(await server.services.media.readImage(labelImageKey, "full")).not.toBeNull();
  });

  it("keeps the photo of a bottle", async () => {
    const { client, labelImageKey } = await signUpWithPhoto();
    await client.createBottle({ labelImageKey });

    await purgeAfterDays(31);

    expect(await server.services.media.readImage(labelImageKey, "full")).not.toBeNull();
  });
});
