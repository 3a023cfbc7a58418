import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { useUnratedOpenings } from "@/hooks/use-cellar";
import { OpeningCard } from "./OpeningCard";

const MAX_VISIBLE_COUNT = 3;

/** The openings that await the user's rating. Renders nothing if there are none. */
export function PendingPours(): ReactNode {
  const openings = useUnratedOpenings();
  if (openings.length === 0) return null;
  return (
    <View className="gap-2">
      <SectionTitle
        title="Waiting for your rating"
        actionLabel={openings.length > MAX_VISIBLE_COUNT ? "See all" : undefined}
        onAction={() => router.push("/openings")}
      />
      {openings.slice(0, MAX_VISIBLE_COUNT).map((opening) => (
        <OpeningCard key={opening.id} opening={opening} />
      ))}
    </View>
  );
}
