import type { TasteProfile } from "@corkwell/schemas/taste";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { FocusedStatusBar } from "@/components/ui/FocusedStatusBar";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { StepIndicator } from "@/components/ui/StepIndicator";
import { Text } from "@/components/ui/Text";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import { useSaveQuizAnswers } from "@/hooks/use-taste-profile";
import { getErrorMessage } from "@/lib/api/error-messages";
import { isAnswered, parseQuizDraft, type QuizDraft } from "@/lib/taste/quiz-draft";
import { QUESTION_NAMES, QUESTIONS, type QuestionName } from "@/lib/taste/quiz-questions";
import { QuizInput } from "./QuizInput";

interface QuizProps {
  draft: QuizDraft;
  /** `draft` must already answer every question that is left out. */
  questionNames?: readonly QuestionName[];
  onChange(draft: QuizDraft): void;
  onSaved(profile: TasteProfile): void;
  /** Called when the user goes back from the first question. */
  onExit(): void;
  onSkip?(): void;
}

export function Quiz({
  draft,
  questionNames = QUESTION_NAMES,
  onChange,
  onSaved,
  onExit,
  onSkip,
}: QuizProps): ReactNode {
  const [stepIndex, setStepIndex] = useState(0);
  const saveMutation = useSaveQuizAnswers();
  const questionName = questionNames[stepIndex] ?? "styles";
  const isLastStep = stepIndex === questionNames.length - 1;
  const handleBack = stepIndex === 0 ? onExit : () => setStepIndex(stepIndex - 1);
  useHardwareBack(handleBack);

  function submitStep(): void {
    if (isLastStep)
      saveMutation.mutate(parseQuizDraft(draft), { onSuccess: (profile) => onSaved(profile) });
    else setStepIndex(stepIndex + 1);
  }

  return (
    <Screen
      key={questionName}
      offlineMessage="You’re offline. Reconnect to save your answers."
      header={
        <View className="min-h-14 flex-row items-center gap-2 px-1.5">
          <FocusedStatusBar />
          <IconButton icon="arrow-left" label="Back" onPress={handleBack} />
          {questionNames.length > 1 && (
            <StepIndicator stepIndex={stepIndex} stepCount={questionNames.length} />
          )}
          <View className="min-w-11">
            {onSkip && (
              <Button
                variant="text"
                label="Skip"
                accessibilityLabel="Skip the quiz"
                onPress={onSkip}
              />
            )}
          </View>
        </View>
      }
      footerClassName="flex-col"
      footer={
        <>
          {isLastStep && saveMutation.error && (
            <Notice tone="error" message={getErrorMessage(saveMutation.error)} />
          )}
          <Button
            label={isLastStep ? "Save" : "Continue"}
            disabled={!isAnswered(draft, questionName)}
            loading={saveMutation.isPending}
            onPress={submitStep}
          />
        </>
      }
    >
      <View className="mb-1 gap-1">
        <Text variant="overline">Your taste</Text>
        <Text role="heading" variant="title">
          {QUESTIONS[questionName].title}
        </Text>
        <Text className="text-muted">{QUESTIONS[questionName].hint}</Text>
      </View>
      <QuizInput
        questionName={questionName}
        draft={draft}
        onChange={(changes) => onChange({ ...draft, ...changes })}
      />
    </Screen>
  );
}
