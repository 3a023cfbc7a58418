import type { LabelScan } from "@corkwell/schemas/scan";
import { useQueryClient } from "@tanstack/react-query";
import { scanLabel } from "@/lib/api/labels";
import { ACCOUNT_QUERY_KEY } from "./use-account";
import { useLabelRequest, type LabelRequest } from "./use-label-request";

export function useLabelScan(): LabelRequest<LabelScan> {
  const queryClient = useQueryClient();
  return useLabelRequest(async (api, labelImageKey, signal) => {
    const scan = await scanLabel(api, labelImageKey, signal);
    // The account holds aiTurnCount, which the scan has raised.
    void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
    return scan;
  });
}
