import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";

export const LOCATION_EXPLANATION =
  "We use your location only to find shops and people near you. It’s never stored or shown to anyone.";

interface LocationPromptProps {
  onLocate(): void;
  onChooseCity(): void;
}

export function LocationPrompt({ onLocate, onChooseCity }: LocationPromptProps): ReactNode {
  return (
    <ScrollView contentContainerClassName="grow px-4">
      <EmptyState
        icon="map-marker-radius-outline"
        title="Find good wine nearby"
        message={LOCATION_EXPLANATION}
      >
        <Button label="Use my location" icon="crosshairs-gps" onPress={onLocate} />
        <Button label="Choose a city" variant="tonal" onPress={onChooseCity} />
      </EmptyState>
    </ScrollView>
  );
}
