import type { WineDescription } from "@corkwell/domain/wine";
import { sql } from "kysely";
import type { Services } from "../../src/services/services";

/** Adds a wine that the sommelier chose to a demo shop, so that its card names a nearby shop. */
export async function featureWine(
  { database }: Services,
  shopName: string,
  { producer, name }: WineDescription,
): Promise<void> {
  const title = [...new Set([producer, name])].join(" ");
  await database
    .updateTable("shops")
    .set({ featured: sql`array_append(featured, ${title})` })
    .where("name", "=", shopName)
    .execute();
}
