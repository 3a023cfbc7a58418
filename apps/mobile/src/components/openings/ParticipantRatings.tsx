import type { Person } from "@corkwell/schemas/common";
import type { Opening } from "@corkwell/schemas/openings";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ScoreBadge } from "@/components/cellar/ScoreBadge";
import { Avatar } from "@/components/ui/Avatar";
import { Text } from "@/components/ui/Text";
import { useUser } from "@/hooks/use-account";
import { findRating } from "@/lib/cellar/openings";

interface ParticipantRatingsProps {
  opening: Opening;
  participants: readonly Person[];
}

export function ParticipantRatings({ opening, participants }: ParticipantRatingsProps): ReactNode {
  const userId = useUser().id;
  const userFirst = [...participants].sort(
    (left, right) => Number(right.id === userId) - Number(left.id === userId),
  );
  return (
    <View className="gap-3">
      {userFirst.map(({ id, displayName }) => {
        const { score = null, note = "Not rated yet" } = findRating(opening, id) ?? {};
        return (
          <View key={id} className="flex-row items-center gap-3">
            <Avatar name={displayName} size={36} />
            <View className="flex-1">
              <Text variant="strong">{id === userId ? "You" : displayName}</Text>
              {note ? <Text variant="secondary">{note}</Text> : null}
            </View>
            {score !== null && <ScoreBadge score={score} />}
          </View>
        );
      })}
    </View>
  );
}
