import { runWithClient } from "../../src/database/client";
import type { Services } from "../../src/services/services";
import { seedCellar } from "./cellar.seed";
import { seedConversations } from "./conversations.seed";
import { seedDiscover } from "./discover.seed";
import { seedMembership } from "./membership.seed";
import { seedTaste } from "./taste.seed";
import { seedTastings } from "./tastings.seed";
import { seedToday } from "./today.seed";
import { seedUsers } from "./users.seed";

const FEATURE_SEEDS = [
  seedMembership,
  seedTaste,
  seedCellar,
  seedTastings,
  seedToday,
  seedDiscover,
  seedConversations,
];

/** Seeds a database that has no users. The advisory lock lets processes start concurrently. */
export function seedDemoData(services: Services): Promise<void> {
  return runWithClient(services.config.DATABASE_URL, async (client) => {
    await client.query("select pg_advisory_lock(hashtext('seed-demo-data'))");
    const { rowCount } = await client.query("select from users limit 1");
    if (rowCount) return;
    const users = await seedUsers(services);
    for (const seedFeature of FEATURE_SEEDS) await seedFeature(services, users);
  });
}
