import type { TasteProfile } from "@corkwell/schemas/taste";
import { scoreQuizStyles } from "@corkwell/sommelier/taste/palate-similarity";
import { QUIZ_STYLE_DETAILS } from "@corkwell/sommelier/taste/quiz-styles";
import type { ReactNode } from "react";
import { View } from "react-native";
import { WineGlass } from "@/components/illustrations/WineGlass";
import { Card } from "@/components/ui/Card";
import { MatchRing } from "@/components/ui/MatchRing";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Text } from "@/components/ui/Text";

const STYLE_COUNT = 3;

export function StyleMatchesCard({ profile }: { profile: TasteProfile }): ReactNode {
  const bestStyles = scoreQuizStyles(profile)
    .sort((left, right) => right.score - left.score)
    .slice(0, STYLE_COUNT);
  return (
    <Card className="gap-3">
      <SectionTitle title="Your best matches" />
      {bestStyles.map(({ quizStyle, score }) => (
        <View key={quizStyle} className="flex-row items-center gap-3">
          <WineGlass quizStyle={quizStyle} height={48} />
          <View className="flex-1">
            <Text variant="strong">{QUIZ_STYLE_DETAILS[quizStyle].label}</Text>
            <Text variant="secondary">{QUIZ_STYLE_DETAILS[quizStyle].examples}</Text>
          </View>
          <MatchRing score={score} />
        </View>
      ))}
    </Card>
  );
}
