import { formatScore } from "@corkwell/domain/tastings/scores";
import { formatWineTitle } from "@corkwell/domain/wine";
import type { RecapWine, TastingRecap } from "@corkwell/schemas/tasting-recaps";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import { HeroCard } from "@/components/ui/HeroCard";
import { Icon } from "@/components/ui/Icon";
import { LabelArt } from "@/components/ui/LabelArt";
import { Text } from "@/components/ui/Text";
import { WineTitle } from "@/components/ui/WineTitle";
import { joinDetails } from "@/lib/cellar/wine-text";
import { formatCount } from "@/lib/format-count";

function ScoreFigure({
  label,
  score,
  className,
}: {
  label: string;
  score: number | null;
  className?: string;
}): ReactNode {
  if (score === null) return null;
  return (
    <View accessible aria-label={`${label}: ${formatScore(score)}`} className="items-center">
      <Text variant="title" className={className}>
        {formatScore(score)}
      </Text>
      <Text variant="caption" className="text-foreground">
        {label}
      </Text>
    </View>
  );
}

function describeTie({ wines, tiedWineIds }: TastingRecap): string | null {
  const [tiedWine, ...otherTiedWines] = wines.filter(({ id }) => tiedWineIds.includes(id));
  if (!tiedWine) return null;
  const tiedWinesText =
    otherTiedWines.length > 0 ? `${tiedWineIds.length} other wines` : formatWineTitle(tiedWine);
  return `Tied with ${tiedWinesText}. It wins for being poured first.`;
}

interface WineOfNightCardProps {
  recap: TastingRecap;
  /** Undefined if nobody scored. */
  wine: RecapWine | undefined;
}

export function WineOfNightCard({ recap, wine }: WineOfNightCardProps): ReactNode {
  const { name, placeName, tasterCount } = recap;
  const caption = joinDetails(
    name,
    placeName,
    tasterCount > 1 ? formatCount(tasterCount, "taster") : "Just you",
  );
  if (!wine) {
    return (
      <HeroCard className="items-center gap-1 py-8">
        <Icon name="glass-wine" size={40} color="gold" />
        <Text role="heading" variant="heading" className="mt-2 text-center">
          A night without scores
        </Text>
        <Text variant="secondary" className="text-center">
          {caption}
        </Text>
      </HeroCard>
    );
  }

  const title = formatWineTitle(wine);
  const tieText = describeTie(recap);
  const isOnlyScorer = wine.scoreCount === 1 && wine.myScore !== null;
  return (
    <HeroCard className="items-center gap-2.5 py-4">
      <View className="flex-row items-center gap-2">
        <Icon name="trophy-outline" size={18} color="gold" />
        <Text variant="overline">Wine of the night</Text>
      </View>
      <Animated.View entering={ZoomIn.duration(400)}>
        <LabelArt wine={wine} width={100} />
      </Animated.View>
      <View className="gap-0.5">
        <WineTitle title={title} reservedWidth={72} maxFontSize={22} className="text-center" />
        <Text variant="secondary" className="text-center">
          {caption}
        </Text>
      </View>
      <View className="flex-row gap-9">
        {!isOnlyScorer && (
          <ScoreFigure label="Group" score={wine.groupAverage} className="text-gold" />
        )}
        <ScoreFigure label="You" score={wine.myScore} />
      </View>
      {tieText ? (
        <Text variant="secondary" className="text-center text-gold">
          {tieText}
        </Text>
      ) : null}
    </HeroCard>
  );
}
