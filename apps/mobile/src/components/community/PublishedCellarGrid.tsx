import { formatWineTitle } from "@corkwell/domain/wine";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { EmptyState } from "@/components/ui/EmptyState";
import { LabelArt } from "@/components/ui/LabelArt";
import { QueryList } from "@/components/ui/QueryList";
import { Text } from "@/components/ui/Text";
import { usePublishedCellar } from "@/hooks/use-community";

interface PublishedCellarGridProps {
  userId: string;
  header: ReactElement;
}

export function PublishedCellarGrid({ userId, header }: PublishedCellarGridProps): ReactNode {
  const query = usePublishedCellar(userId);
  return (
    <QueryList
      query={query}
      header={header}
      columnCount={3}
      emptyState={<EmptyState icon="bottle-wine-outline" title="No bottles right now" />}
      renderItem={(bottle) => (
        <View accessible className="w-1/3 items-center px-1 pb-1">
          <LabelArt wine={bottle} width={84} />
          <Text variant="label" numberOfLines={2} className="mt-2 text-center">
            {formatWineTitle(bottle)}
          </Text>
          <Text variant="caption" numberOfLines={1} className="text-center">
            {bottle.producer || bottle.region}
          </Text>
        </View>
      )}
    />
  );
}
