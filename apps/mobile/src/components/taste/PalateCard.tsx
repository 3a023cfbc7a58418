import type { TasteProfile } from "@corkwell/schemas/taste";
import { describePalate } from "@corkwell/sommelier/taste/describe-palate";
import type { ReactNode } from "react";
import { HeroCard } from "@/components/ui/HeroCard";
import { Text } from "@/components/ui/Text";
import { hasQuizAnswers } from "@/lib/taste/quiz-draft";
import { PalateChart } from "./PalateChart";

export function PalateCard({ profile }: { profile: TasteProfile }): ReactNode {
  const { title, summary } = describePalate(profile);
  const showsQuizOutline = hasQuizAnswers(profile) && profile.learnedVector.ratingCount > 0;
  return (
    <HeroCard className="gap-1">
      <Text variant="overline">Your palate</Text>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text className="mb-2 text-muted">{summary}</Text>
      <PalateChart palate={profile} showsQuizOutline={showsQuizOutline} />
      {showsQuizOutline && (
        <Text variant="caption" className="text-center">
          Dashed is your quiz. Gold adds your ratings.
        </Text>
      )}
    </HeroCard>
  );
}
