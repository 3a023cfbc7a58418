import type { ReactNode } from "react";
import { BottleScanPanel } from "@/components/camera/BottleScanPanel";
import { CameraSearchPanel } from "@/components/camera/CameraSearchPanel";
import { LabelCamera } from "@/components/camera/LabelCamera";
import { useBottleScan } from "@/hooks/use-bottle-scan";
import { useCameraSearch } from "@/hooks/use-camera-search";
import { useIsOnline } from "@/hooks/use-is-online";
import type { LabelPhoto } from "@/hooks/use-label-request";
import { navigateBack } from "@/lib/navigation";

export default function CameraSearchScreen(): ReactNode {
  const search = useCameraSearch();
  const scan = useBottleScan();
  const isOnline = useIsOnline();

  function addWine(photo: LabelPhoto): void {
    search.resetSearch();
    void scan.scanPhoto(photo);
  }

  return (
    <LabelCamera
      title="Find a bottle"
      hint={
        isOnline
          ? "Point at a label to find it in your cellar"
          : "You’re offline. Searching by name still works."
      }
      manualAction={{ icon: "magnify", label: "Search by name", onPress: navigateBack }}
      photoUri={(scan.attempt ?? search.attempt)?.photo.photoUri}
      isReading={search.stage !== "idle" || scan.stage !== "idle"}
      onPhoto={(photoUri) => void search.searchPhoto({ photoUri })}
    >
      {scan.attempt ? (
        <BottleScanPanel {...scan} />
      ) : (
        <CameraSearchPanel {...search} onAddWine={addWine} />
      )}
    </LabelCamera>
  );
}
