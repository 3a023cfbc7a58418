import { mediaSizeSchema, type MediaSize } from "@corkwell/schemas/media";
import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

export interface MediaStorage {
  writeImage(key: string, size: MediaSize, image: Buffer): Promise<void>;
  /** Returns null if no such file exists. */
  readImage(key: string, size: MediaSize): Promise<Buffer<ArrayBuffer> | null>;
  /** Deletes every size of `key`. A missing file is not an error. */
  deleteImages(key: string): Promise<void>;
}

export async function createMediaStorage(mediaDirectory: string): Promise<MediaStorage> {
  await mkdir(mediaDirectory, { recursive: true });
  // The key's first two digits spread the files over 256 subdirectories.
  const getFilePath = (key: string, size: MediaSize): string =>
    join(mediaDirectory, key.slice(0, 2), `${key}-${size}.jpg`);

  return {
    async writeImage(key, size, image) {
      const filePath = getFilePath(key, size);
      await mkdir(dirname(filePath), { recursive: true });
      await writeFile(filePath, image, { flush: true });
    },
    async readImage(key, size) {
      try {
        return await readFile(getFilePath(key, size));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === "ENOENT") return null;
        throw error;
      }
    },
    async deleteImages(key) {
      for (const size of mediaSizeSchema.options) await rm(getFilePath(key, size), { force: true });
    },
  };
}
