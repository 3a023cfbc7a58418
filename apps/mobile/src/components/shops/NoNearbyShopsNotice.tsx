import { NEARBY_RADIUS_METERS } from "@corkwell/domain/geo";
import type { ReactNode } from "react";
import { Notice } from "@/components/ui/Notice";
import { formatLocalDistance } from "@/lib/discover/distance-text";

export function NoNearbyShopsNotice(): ReactNode {
  return (
    <Notice
      icon="map-marker-outline"
      message={`No shops are listed within ${formatLocalDistance(NEARBY_RADIUS_METERS)} yet. These are the nearest.`}
    />
  );
}
