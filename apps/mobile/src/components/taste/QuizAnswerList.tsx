import type { TasteProfile } from "@corkwell/schemas/taste";
import { QUIZ_STYLE_DETAILS } from "@corkwell/sommelier/taste/quiz-styles";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import {
  BODY_OPTIONS,
  formatBudget,
  SWEETNESS_OPTIONS,
  type QuestionName,
} from "@/lib/taste/quiz-questions";

function editAnswer(question: QuestionName): void {
  router.navigate({ pathname: "/quiz", params: { question } });
}

export function QuizAnswerList({ profile }: { profile: TasteProfile }): ReactNode {
  return (
    <ListGroup title="Your answers">
      <ListRow
        icon="glass-wine"
        title="Styles"
        description={profile.styles.map((style) => QUIZ_STYLE_DETAILS[style].label).join(", ")}
        onPress={() => editAnswer("styles")}
      />
      <ListRow
        icon="cube-outline"
        title="Sweetness"
        value={SWEETNESS_OPTIONS.find(({ value }) => value === profile.sweetness)?.label}
        onPress={() => editAnswer("sweetness")}
      />
      <ListRow
        icon="water-outline"
        title="Body"
        value={BODY_OPTIONS.find(({ value }) => value === profile.body)?.label}
        onPress={() => editAnswer("body")}
      />
      <ListRow
        icon="tag-outline"
        title="Budget"
        value={formatBudget(profile.budgetMax, profile.currency)}
        onPress={() => editAnswer("budget")}
      />
    </ListGroup>
  );
}
