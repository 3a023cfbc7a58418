import { formatScore, getAverageScore, getScores } from "@corkwell/domain/tastings/scores";
import type { TastingMember, TastingWine } from "@corkwell/schemas/tastings";
import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { FadeIn, FadeInDown, FlipInEasyY } from "react-native-reanimated";
import { HeroCard } from "@/components/ui/HeroCard";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/contexts/ServicesProvider";
import { useUser } from "@/hooks/use-account";
import { mergeClassNames } from "@/lib/class-names";
import { getUserRating } from "@/lib/tastings/room-reducer";
import { MemberGrid } from "./MemberGrid";

/** The scores appear one after another within this time, whatever the number of members. */
const STAGGER_DURATION_MS = 600;

function ScoreCircle({ score, delayMs }: { score: number | null; delayMs: number }): ReactNode {
  return (
    <Animated.View entering={FlipInEasyY.delay(delayMs)}>
      <View
        className={mergeClassNames(
          "h-11 w-11 items-center justify-center rounded-full",
          score === null ? "bg-primary-container" : "bg-primary",
        )}
      >
        <Text
          variant="subheading"
          allowFontScaling={false}
          className={score === null ? "text-muted" : "text-on-primary"}
        >
          {score === null ? "–" : formatScore(score)}
        </Text>
      </View>
    </Animated.View>
  );
}

/** Shows everyone's scores and notes for a revealed wine. */
export function RevealCard({
  members,
  wine,
}: {
  members: TastingMember[];
  wine: TastingWine;
}): ReactNode {
  const { haptics } = useServices();
  const ownUserId = useUser().id;
  const ratedMembers = members.map((member) => ({
    ...member,
    ...getUserRating(wine, member.userId),
  }));
  const noteAuthors = ratedMembers.filter(
    ({ userId, note }) => note !== "" && userId !== ownUserId,
  );
  const averageScore = getAverageScore(getScores(wine.ratings));

  useEffect(() => void haptics.playSuccess(), [haptics]);

  return (
    <Animated.View entering={FadeIn}>
      <HeroCard className="gap-3 p-4">
        <View className="flex-row items-center gap-2">
          <Text role="heading" aria-live="polite" variant="subheading" className="flex-1">
            {averageScore === null ? "No scores yet" : "The table says"}
          </Text>
          {averageScore !== null && (
            <Text variant="title" className="text-gold">
              {formatScore(averageScore)}
            </Text>
          )}
        </View>
        <MemberGrid
          members={ratedMembers}
          describeStatus={({ score }) => (score === null ? "no score" : formatScore(score))}
          renderBadge={({ score }, index) => (
            <ScoreCircle score={score} delayMs={(STAGGER_DURATION_MS * index) / members.length} />
          )}
        />
        {noteAuthors.map(({ userId, displayName, note }) => (
          <Animated.View key={userId} entering={FadeInDown.delay(STAGGER_DURATION_MS)}>
            <View className="border-t border-divider/50 pt-3">
              <Text variant="label" className="text-gold">
                {displayName}
              </Text>
              <Text>{note}</Text>
            </View>
          </Animated.View>
        ))}
      </HeroCard>
    </Animated.View>
  );
}
