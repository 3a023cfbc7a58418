import { z } from "zod";
import { decodeCursor, encodeCursor } from "../../http/cursor";

export function decodeOffset(cursor: string | undefined): number {
  return cursor ? decodeCursor(cursor, z.int().min(0)) : 0;
}

/** `rows` start at `offset`, and exceed `pageSize` if there is a next page. */
export function createPage<Row>(
  rows: Row[],
  offset: number,
  pageSize: number,
): { items: Row[]; cursor: string | null } {
  const cursor = rows.length > pageSize ? encodeCursor(offset + pageSize) : null;
  return { items: rows.slice(0, pageSize), cursor };
}
