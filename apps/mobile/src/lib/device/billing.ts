export type BillingService = Record<string, never>;

export function createBillingService(): BillingService {
  return {};
}
