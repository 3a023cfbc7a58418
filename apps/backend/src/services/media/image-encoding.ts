import { MAX_PHOTO_SIDE, MAX_UPLOAD_PIXELS, type MediaSize } from "@corkwell/schemas/media";
import sharp from "sharp";
import { ApiError } from "../../http/api-error";

const MAX_THUMBNAIL_SIDE = 320;
const JPEG_QUALITY = 88;
const SUPPORTED_FORMATS = new Set(["jpeg", "png", "webp", "gif", "tiff"]);

// Each upload is decoded once, so libvips's operation cache would only hold memory.
sharp.cache(false);

/** Reads only the header, so an oversized image is refused before it is decoded. */
async function assertSupportedImage(upload: Buffer): Promise<void> {
  const metadata =
    upload.length > 0 &&
    (await sharp(upload, { limitInputPixels: false })
      .metadata()
      .catch(() => null));
  if (!metadata || !(SUPPORTED_FORMATS.has(metadata.format) || metadata.compression === "av1")) {
    throw new ApiError(
      415,
      "unsupported_media_type",
      "file is not a JPEG, PNG, WebP, AVIF, GIF or TIFF image",
    );
  }
  const pixelCount = metadata.width * metadata.height;
  if (pixelCount > MAX_UPLOAD_PIXELS) {
    throw new ApiError(
      413,
      "payload_too_large",
      `pixelCount ${pixelCount} exceeds ${MAX_UPLOAD_PIXELS}`,
    );
  }
}

/** sharp writes no metadata unless asked to, so EXIF and its location are dropped. */
function encodeJpeg(image: Buffer, maxSide: number): Promise<Buffer> {
  return sharp(image, { autoOrient: true, failOn: "error" })
    .resize(maxSide, maxSide, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/** Returns `upload` as upright JPEG files without metadata, or throws a 4xx. */
export async function encodeUpload(upload: Buffer): Promise<Record<MediaSize, Buffer>> {
  await assertSupportedImage(upload);
  const full = await encodeJpeg(upload, MAX_PHOTO_SIDE).catch((cause: unknown) => {
    throw new ApiError(415, "unsupported_media_type", "file is a truncated or corrupt image", {
      cause,
    });
  });
  return { full, thumbnail: await encodeJpeg(full, MAX_THUMBNAIL_SIDE) };
}
