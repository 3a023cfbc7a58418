import type { ReactNode } from "react";
import { View } from "react-native";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { Text } from "@/components/ui/Text";
import { usePlaces } from "@/hooks/use-cellar";

interface PlaceChipsProps {
  title: string;
  value: string | null;
  /** Receives null when the selected chip is pressed again. */
  onChange(placeId: string | null): void;
  onAddPlace(): void;
}

export function PlaceChips({ title, value, onChange, onAddPlace }: PlaceChipsProps): ReactNode {
  const places = usePlaces();
  return (
    <View className="gap-1">
      <Text variant="label">{title}</Text>
      <ChipRow>
        {places.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            selected={id === value}
            icon={id === value ? "check" : undefined}
            onPress={() => onChange(id === value ? null : id)}
          />
        ))}
        <Chip icon="plus" label="New place" onPress={onAddPlace} />
      </ChipRow>
    </View>
  );
}
