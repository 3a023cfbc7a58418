import { MAX_PHOTO_SIDE } from "@corkwell/schemas/media";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from "expo-image-picker";

const JPEG_QUALITY = 0.8;

interface Photo {
  uri: string;
  width: number;
  height: number;
}

/** Returns the URI of a temporary JPEG whose longer side is at most `MAX_PHOTO_SIDE`. */
export async function compressPhoto({ uri, width, height }: Photo): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_SIDE) {
    context.resize(width > height ? { width: MAX_PHOTO_SIDE } : { height: MAX_PHOTO_SIDE });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Both hold a full-size bitmap, which garbage collection would free too late in a run of scans.
  context.release();
  image.release();
  return result.uri;
}

async function compressPickedPhoto({ assets }: ImagePickerResult): Promise<string | null> {
  return assets?.[0] ? compressPhoto(assets[0]) : null;
}

export async function pickPhoto(): Promise<string | null> {
  return compressPickedPhoto(await launchImageLibraryAsync({ mediaTypes: "images" }));
}

export async function takePhoto(): Promise<string | null> {
  return compressPickedPhoto(await launchCameraAsync({ mediaTypes: "images" }));
}
