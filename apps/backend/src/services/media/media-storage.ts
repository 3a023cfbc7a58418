export type MediaStorage = object;

export async function createMediaStorage(mediaDirectory: string): Promise<MediaStorage> {
  return { mediaDirectory };
}
