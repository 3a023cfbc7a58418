import type { BillingStatus } from "@corkwell/schemas/membership";
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useApi } from "@/contexts/AccountProvider";
import { useServices } from "@/contexts/ServicesProvider";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import { getErrorMessage } from "@/lib/api/error-messages";
import {
  createBillingService,
  type BillingService,
  type PlanOffer,
} from "@/lib/billing/billing-service";
import { BILLING_ERROR_MESSAGES } from "@/lib/billing/plan-text";
import { refetchAccountData, useUser } from "./use-account";

function useBillingService(): BillingService {
  return createBillingService(useApi(), useServices().appStore, useUser().id);
}

export function useBillingStatus(): UseQueryResult<BillingStatus> {
  return useQuery({
    queryKey: ["billing-status"],
    queryFn: useBillingService().getStatus,
    meta: { persist: true },
  });
}

export function useIsPayer(): boolean {
  const { id } = useUser();
  return useBillingStatus().data?.subscriptions.some(({ payer }) => payer.id === id) ?? false;
}

/** Undefined while loading. Empty unless both the store and the backend can take a purchase. */
export function usePlanOffers(): PlanOffer[] | undefined {
  const status = useBillingStatus();
  const { data: offers } = useQuery({
    queryKey: ["plan-offers"],
    queryFn: useBillingService().getPlans,
  });
  if (status.isLoading) return undefined;
  return status.data?.acceptsPurchases ? offers : [];
}

/** Reports a failure of `action`. Refetches every query afterwards, because many depend on the plan. */
export function useBillingAction<Result>(
  action: (billing: BillingService) => Promise<Result>,
): UseMutationResult<Result, Error, void> {
  const billing = useBillingService();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  return useMutation({
    mutationFn: () => action(billing),
    onError: (error) => showSnackbar({ message: getErrorMessage(error, BILLING_ERROR_MESSAGES) }),
    onSettled: () => refetchAccountData(queryClient),
  });
}
