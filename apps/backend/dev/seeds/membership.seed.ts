import { applyPurchase } from "../../src/controllers/membership/subscriptions.controller";
import type { Services } from "../../src/services/services";
import type { DemoUsers } from "./users.seed";

export function seedMembership(services: Services, { maria }: DemoUsers): Promise<void> {
  return applyPurchase(services, maria, `dev:decanter:yearly:${maria.userId}`);
}
