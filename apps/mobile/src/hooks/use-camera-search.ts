import type { CellarMatch } from "@corkwell/schemas/scan";
import { router } from "expo-router";
import { useState } from "react";
import { useServices } from "@/contexts/ServicesProvider";
import { searchCellarByLabel } from "@/lib/api/labels";
import { useCellarSync } from "./use-cellar";
import {
  useLabelRequest,
  type LabelOutcome,
  type LabelPhoto,
  type LabelRequestStage,
} from "./use-label-request";

export interface CameraSearch {
  stage: LabelRequestStage;
  attempt: LabelOutcome<CellarMatch> | { status: "pending"; photo: LabelPhoto } | null;
  searchPhoto(photo: LabelPhoto): Promise<void>;
  resetSearch(): void;
}

export function showFoundBottle(bottleId: string): void {
  router.replace(`/bottles/${bottleId}`);
}

/** Replaces the screen with the bottle's detail when the match is certain. */
export function useCameraSearch(): CameraSearch {
  const { haptics } = useServices();
  const { syncNow } = useCellarSync();
  const [attempt, setAttempt] = useState<CameraSearch["attempt"]>(null);
  const { stage, sendPhoto, cancelRequest } = useLabelRequest(
    async (api, labelImageKey, signal) => {
      // The backend must know the queued bottles, and the cache those that other members added.
      await syncNow();
      return searchCellarByLabel(api, labelImageKey, signal);
    },
  );

  async function searchPhoto(photo: LabelPhoto): Promise<void> {
    setAttempt({ status: "pending", photo });
    const outcome = await sendPhoto(photo);
    if (outcome.status === "success" && outcome.result.matchedBottleId) {
      haptics.playSuccess();
      showFoundBottle(outcome.result.matchedBottleId);
    } else if (outcome.status !== "cancelled") {
      setAttempt(outcome);
    }
  }

  function resetSearch(): void {
    cancelRequest();
    setAttempt(null);
  }

  return { stage, attempt, searchPhoto, resetSearch };
}
