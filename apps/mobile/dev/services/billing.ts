import type { BillingService } from "@/lib/device/billing";

export function createDevBillingService(): BillingService {
  return {};
}
