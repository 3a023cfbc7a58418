import type { TasteProfile } from "@corkwell/schemas/taste";
import { useState, type ReactNode } from "react";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { navigateBack } from "@/lib/navigation";
import { createQuizDraft, hasQuizAnswers, type QuizDraft } from "@/lib/taste/quiz-draft";
import type { QuestionName } from "@/lib/taste/quiz-questions";
import { Quiz } from "./Quiz";

interface QuizEditorProps {
  profile: TasteProfile;
  /** Edits only this answer, provided that `profile` has the others. */
  questionName?: QuestionName;
}

export function QuizEditor({ profile, questionName }: QuizEditorProps): ReactNode {
  const [editedDraft, setEditedDraft] = useState<QuizDraft | null>(null);
  const allowLeaving = useDiscardGuard(editedDraft !== null);

  function handleSaved(): void {
    allowLeaving();
    navigateBack();
  }

  return (
    <Quiz
      draft={editedDraft ?? createQuizDraft(profile)}
      questionNames={questionName && hasQuizAnswers(profile) ? [questionName] : undefined}
      onChange={setEditedDraft}
      onSaved={handleSaved}
      onExit={navigateBack}
    />
  );
}
