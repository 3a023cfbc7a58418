import type { ReactNode } from "react";
import { Notice } from "@/components/ui/Notice";
import { useServices } from "@/contexts/ServicesProvider";
import type { BottleFormNotice } from "@/lib/bottle-form/open-bottle-form";
import { openPaywall } from "@/lib/navigation";

interface FormNoticeProps {
  notice: BottleFormNotice;
  onRetake(): void;
}

/** Explains why a scan ended in the manual form. */
export function FormNotice({ notice, onRetake }: FormNoticeProps): ReactNode {
  const { camera } = useServices();
  switch (notice) {
    case "camera_denied":
      return (
        <Notice
          icon="camera-off-outline"
          message="Allow the camera to scan labels, or type this one in."
          actionLabel="Open settings"
          onAction={camera.openSettings}
        />
      );
    case "offline":
      return (
        <Notice
          icon="cloud-off-outline"
          message="We can’t read labels without a signal. Your photo is kept, so type in the rest."
        />
      );
    case "scan_failed":
      return (
        <Notice
          tone="warning"
          message="The sommelier is unavailable, try again. Or type it in: your photo is kept."
          actionLabel="Scan again"
          onAction={onRetake}
        />
      );
    case "label_unreadable":
      return (
        <Notice
          tone="warning"
          message="We couldn’t read a wine label in that photo."
          actionLabel="Scan again"
          onAction={onRetake}
        />
      );
    case "ai_limit_reached":
      return (
        <Notice
          tone="warning"
          message="You’ve used this month’s scans. Your photo is kept, so type in the rest."
          actionLabel="See plans"
          onAction={() => openPaywall("ai_limit_reached")}
        />
      );
  }
}
