import type { ReactNode } from "react";
import { View } from "react-native";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { useServices } from "@/contexts/ServicesProvider";
import type { LocationOutcome } from "@/hooks/use-search-origin";
import { LOCATION_EXPLANATION } from "./LocationPrompt";

interface DeviceLocationOptionProps {
  /** The result of the latest attempt, or null before the first. */
  outcome: LocationOutcome | null;
  onLocate(): void;
}

export function DeviceLocationOption({ outcome, onLocate }: DeviceLocationOptionProps): ReactNode {
  const { location } = useServices();
  return (
    <View className="gap-1 border-b border-divider py-1">
      {outcome === "denied" && (
        <Notice
          message="Location is off for Corkwell. Choose a city, or allow it in Settings."
          actionLabel="Settings"
          onAction={location.openSettings}
          className="mx-4"
        />
      )}
      {outcome === "unavailable" && (
        <Notice
          tone="warning"
          message="We couldn’t find you. Check that location is on, or choose a city."
          className="mx-4"
        />
      )}
      <ListRow
        icon="crosshairs-gps"
        title="Use my location"
        description={LOCATION_EXPLANATION}
        onPress={onLocate}
      />
    </View>
  );
}
