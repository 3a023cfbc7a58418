import { z } from "zod";
import { idSchema } from "./common";

export const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;
export const MAX_UPLOAD_PIXELS = 50_000_000;
/** Longest side of a stored photo, in pixels. The app compresses to this size before uploading. */
export const MAX_PHOTO_SIDE = 1600;

export const mediaSizeSchema = z.enum(["full", "thumbnail"]);
export type MediaSize = z.infer<typeof mediaSizeSchema>;

export const mediaParamsSchema = z.object({ key: idSchema });
export const mediaQuerySchema = z.object({ size: mediaSizeSchema.default("full") });

export const labelImageSchema = z.object({ labelImageKey: idSchema });
export type LabelImage = z.infer<typeof labelImageSchema>;
