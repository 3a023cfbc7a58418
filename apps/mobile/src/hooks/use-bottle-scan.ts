import { useState } from "react";
import { useServices } from "@/contexts/ServicesProvider";
import { hasErrorCode } from "@/lib/api/api-error";
import { openBottleForm } from "@/lib/bottle-form/open-bottle-form";
import { openPaywall } from "@/lib/navigation";
import type { LabelPhoto, LabelRequestStage } from "./use-label-request";
import { useLabelScan } from "./use-label-scan";

interface ScanAttempt {
  photo: LabelPhoto;
  /** Set for the two errors after which the user chooses what happens to the photo. */
  errorCode?: "label_unreadable" | "ai_limit_reached";
}

export interface BottleScan {
  stage: LabelRequestStage;
  attempt: ScanAttempt | null;
  scanPhoto(photo: LabelPhoto): Promise<void>;
  resetScan(): void;
}

/** Scans a photo and replaces the screen with the bottle form, which keeps the photo on failure. */
export function useBottleScan(): BottleScan {
  const { haptics } = useServices();
  const { stage, sendPhoto, cancelRequest } = useLabelScan();
  const [attempt, setAttempt] = useState<ScanAttempt | null>(null);

  function handleError(error: unknown, photo: LabelPhoto): void {
    if (hasErrorCode(error, "label_unreadable")) {
      setAttempt({ photo, errorCode: "label_unreadable" });
    } else if (hasErrorCode(error, "ai_limit_reached")) {
      setAttempt({ photo, errorCode: "ai_limit_reached" });
      openPaywall("ai_limit_reached");
    } else {
      const notice = hasErrorCode(error, "network") ? "offline" : "scan_failed";
      openBottleForm({ ...photo, notice }, { replace: true });
    }
  }

  async function scanPhoto(photo: LabelPhoto): Promise<void> {
    setAttempt({ photo });
    const outcome = await sendPhoto(photo);
    if (outcome.status === "error") handleError(outcome.error, outcome.photo);
    if (outcome.status !== "success") return;
    const { draft, confidences } = outcome.result;
    haptics.playSuccess();
    openBottleForm({ ...outcome.photo, fields: draft, confidences }, { replace: true });
  }

  function resetScan(): void {
    cancelRequest();
    setAttempt(null);
  }

  return { stage, attempt, scanPhoto, resetScan };
}
