import type { TasteProfile } from "@corkwell/schemas/taste";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { LearnedTasteCard } from "@/components/taste/LearnedTasteCard";
import { PalateCard } from "@/components/taste/PalateCard";
import { QuizAnswerList } from "@/components/taste/QuizAnswerList";
import { StyleMatchesCard } from "@/components/taste/StyleMatchesCard";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { QueryState } from "@/components/ui/QueryState";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { StackHeader } from "@/components/ui/StackHeader";
import { useTasteProfile } from "@/hooks/use-taste-profile";
import { hasQuizAnswers } from "@/lib/taste/quiz-draft";

function TasteDetails({ profile }: { profile: TasteProfile }): ReactNode {
  const isQuizDone = hasQuizAnswers(profile);
  const quizButton = <Button label="Take the quiz" onPress={() => router.navigate("/quiz")} />;

  if (!isQuizDone && profile.learnedVector.ratingCount === 0) {
    return (
      <EmptyState
        icon="glass-wine"
        title="What do you like?"
        message="Four quick questions, and every pick and pairing is matched to you."
      >
        {quizButton}
      </EmptyState>
    );
  }
  return (
    <>
      <PalateCard profile={profile} />
      {isQuizDone ? <StyleMatchesCard profile={profile} /> : quizButton}
      <LearnedTasteCard profile={profile} />
      {isQuizDone && <QuizAnswerList profile={profile} />}
    </>
  );
}

export default function TasteScreen(): ReactNode {
  const query = useTasteProfile();
  const editButton = query.data && hasQuizAnswers(query.data) && (
    <IconButton
      icon="pencil-outline"
      label="Edit your answers"
      onPress={() => router.navigate("/quiz")}
    />
  );
  return (
    <Screen
      header={<StackHeader title="Taste profile" actions={editButton} />}
      onRefresh={query.refetch}
    >
      <QueryState
        query={query}
        skeleton={
          <>
            <Skeleton className="h-96 rounded-hero" />
            <Skeleton className="h-56 rounded-xl" />
          </>
        }
      >
        {(profile) => <TasteDetails profile={profile} />}
      </QueryState>
    </Screen>
  );
}
