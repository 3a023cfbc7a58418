import type { Services } from "../../src/services/services";
import type { DemoUsers } from "./users.seed";

export async function seedMembership({ database }: Services, { maria }: DemoUsers): Promise<void> {
  await database
    .updateTable("households")
    .set({ plan: "decanter", planStatus: "active" })
    .where("id", "=", maria.householdId)
    .execute();
}
