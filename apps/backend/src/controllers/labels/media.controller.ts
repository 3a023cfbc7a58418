import type { LabelImage, MediaSize } from "@corkwell/schemas/media";
import { randomUUID } from "node:crypto";
import type { Database } from "../../database/connection";
import { ApiError, createNotFoundError } from "../../http/api-error";
import { encodeUpload } from "../../services/media/image-encoding";
import type { Services } from "../../services/services";
import { canViewPublishedMedia } from "../discover/published-media.controller";
import type { Actor } from "../accounts/sessions.controller";
import { canViewTastingMedia } from "../tastings/tasting-media.controller";

export async function storeMedia(
  { database, clock, logger, media }: Services,
  actor: Actor,
  upload: Buffer,
): Promise<LabelImage> {
  const { full, thumbnail } = await encodeUpload(upload);
  const key = randomUUID();
  // The row is written first, so the purge job also finds the files of an interrupted upload.
  await database
    .insertInto("media")
    .values({ key, householdId: actor.householdId, createdAt: clock.getNow() })
    .execute();
  try {
    await media.writeImage(key, "full", full);
    await media.writeImage(key, "thumbnail", thumbnail);
  } catch (cause) {
    await media.deleteImages(key).then(
      () => database.deleteFrom("media").where("key", "=", key).execute(),
      (error: unknown) => logger.withError(error).warn(`Image ${key} is left to the purge job`),
    );
    throw new ApiError(503, "storage_unavailable", "The media directory is full or not writable", {
      cause,
    });
  }
  return { labelImageKey: key };
}

/** True for the household's uploads, bottles and openings, and for openings that `actor` joined. */
async function canViewCellarMedia(database: Database, actor: Actor, key: string): Promise<boolean> {
  const uploads = database
    .selectFrom("media")
    .where("key", "=", key)
    .where("householdId", "=", actor.householdId);
  const bottles = database
    .selectFrom("bottles")
    .where("labelImageKey", "=", key)
    .where("householdId", "=", actor.householdId)
    .where("deletedAt", "is", null);
  const openings = database
    .selectFrom("openings")
    .leftJoin("openingParticipants", "openingId", "openings.id")
    .where("labelImageKey", "=", key)
    .where(({ eb: compare, or }) =>
      or([compare("householdId", "=", actor.householdId), compare("userId", "=", actor.userId)]),
    );
  const { isVisible } = await database
    .selectNoFrom(({ or, exists }) =>
      or([
        exists(uploads.select("key")),
        exists(bottles.select("id")),
        exists(openings.select("id")),
      ]).as("isVisible"),
    )
    .executeTakeFirstOrThrow();
  return Boolean(isVisible);
}

/** Throws a 404 unless `actor` may see a bottle, opening or tasting wine that shows the image. */
export async function readMedia(
  { database, media }: Services,
  actor: Actor,
  key: string,
  size: MediaSize,
): Promise<Buffer<ArrayBuffer>> {
  const isVisible =
    (await canViewCellarMedia(database, actor, key)) ||
    (await canViewTastingMedia(database, actor, key)) ||
    (await canViewPublishedMedia(database, actor, key));
  const image = isVisible && (await media.readImage(key, size));
  if (!image) throw createNotFoundError("Image", key);
  return image;
}
