import type { TasteProfile } from "@corkwell/schemas/taste";
import { useState, type ReactNode } from "react";
import { Tour } from "@/components/tour/Tour";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { EMPTY_QUIZ_DRAFT } from "@/lib/taste/quiz-draft";
import { PalateCard } from "./PalateCard";
import { Quiz } from "./Quiz";
import { StyleMatchesCard } from "./StyleMatchesCard";

/** The tour, then the quiz, then the resulting palate. */
export function Onboarding({ onFinish }: { onFinish(): void }): ReactNode {
  const [isTourFinished, setIsTourFinished] = useState(false);
  const [draft, setDraft] = useState(EMPTY_QUIZ_DRAFT);
  const [profile, setProfile] = useState<TasteProfile | null>(null);

  if (!isTourFinished) {
    return <Tour finishLabel="Find my taste" onFinish={() => setIsTourFinished(true)} />;
  }
  if (!profile) {
    return (
      <Quiz
        draft={draft}
        onChange={setDraft}
        onSaved={setProfile}
        onExit={() => setIsTourFinished(false)}
        onSkip={onFinish}
      />
    );
  }
  return (
    <Screen
      contentClassName="pt-4"
      footer={<Button label="Start my cellar" onPress={onFinish} className="flex-1" />}
    >
      <PalateCard profile={profile} />
      <StyleMatchesCard profile={profile} />
      <Text variant="secondary" className="px-4 text-center">
        It sharpens with every wine you rate. You can change your answers in your profile.
      </Text>
    </Screen>
  );
}
