import type { LabelScan } from "@corkwell/schemas/scan";
import { useQueryClient } from "@tanstack/react-query";
import { scanLabel } from "@/lib/api/labels";
import { ACCOUNT_QUERY_KEY } from "./use-account";
import { useLabelRequest, type LabelRequest } from "./use-label-request";

/** Refetches the account after each scan, because it holds `aiTurnCount`. */
export function useLabelScan(): LabelRequest<LabelScan> {
  const queryClient = useQueryClient();
  return useLabelRequest((api, labelImageKey, signal) =>
    scanLabel(api, labelImageKey, signal).finally(
      () => void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY }),
    ),
  );
}
