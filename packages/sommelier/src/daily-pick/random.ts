import { createHash } from "node:crypto";
import type { PickRequest } from "./types";

/** Returns bytes that depend only on the user, the date and `purpose`, so a pick is reproducible. */
export function generateSeededBytes(
  { userId, date }: PickRequest,
  purpose: string,
  byteCount: number,
): Buffer {
  return createHash("shake256", { outputLength: byteCount })
    .update(`${userId} ${date} ${purpose}`)
    .digest();
}

export function sampleItem<Item>(
  request: PickRequest,
  purpose: string,
  items: readonly Item[],
): Item | undefined {
  return items[generateSeededBytes(request, purpose, 1).readUInt8() % items.length];
}
