import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { useAccount } from "@/hooks/use-account";
import type { BottleScan } from "@/hooks/use-bottle-scan";
import { openBottleForm } from "@/lib/bottle-form/open-bottle-form";
import { CameraPanel } from "./CameraPanel";

export function BottleScanPanel({ stage, attempt, scanPhoto, resetScan }: BottleScan): ReactNode {
  const usage = useAccount().data?.usage;
  if (!attempt) return null;
  const { photo, errorCode } = attempt;
  const manualEntryButton = (
    <Button
      label="Type it in"
      className="flex-1"
      onPress={() => openBottleForm({ ...photo, notice: errorCode }, { replace: true })}
    />
  );

  if (!errorCode) {
    return (
      <CameraPanel
        isBusy
        title={stage === "uploading" ? "Sending your photo…" : "Reading the label…"}
        message="Looking for the producer, vintage and region."
        onRetake={resetScan}
      />
    );
  }
  if (errorCode === "label_unreadable") {
    return (
      <CameraPanel
        title="We can’t see a wine label"
        message="Move closer and avoid glare. This one didn’t count towards your scans."
        onRetake={resetScan}
      >
        {manualEntryButton}
      </CameraPanel>
    );
  }
  if (usage && usage.aiTurnCount < usage.aiTurnLimit) {
    return (
      <CameraPanel title="Ready when you are" message="We kept your photo." onRetake={resetScan}>
        <Button label="Read the label" className="flex-1" onPress={() => void scanPhoto(photo)} />
      </CameraPanel>
    );
  }
  return (
    <CameraPanel
      title="No scans left this month"
      message="We kept your photo, and you can still add the bottle yourself."
      onRetake={resetScan}
    >
      {manualEntryButton}
    </CameraPanel>
  );
}
