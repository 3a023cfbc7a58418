import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { QuizEditor } from "@/components/taste/QuizEditor";
import { ErrorState } from "@/components/ui/ErrorState";
import { Screen } from "@/components/ui/Screen";
import { SkeletonList } from "@/components/ui/Skeleton";
import { StackHeader } from "@/components/ui/StackHeader";
import { useTasteProfile } from "@/hooks/use-taste-profile";
import { QUESTION_NAMES } from "@/lib/taste/quiz-questions";

export default function QuizScreen(): ReactNode {
  const { question } = useLocalSearchParams<{ question?: string }>();
  const { data: profile, error, refetch } = useTasteProfile();

  if (profile) {
    return (
      <QuizEditor
        profile={profile}
        questionName={QUESTION_NAMES.find((name) => name === question)}
      />
    );
  }
  return (
    <Screen header={<StackHeader title="Taste quiz" />}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList />}
    </Screen>
  );
}
