import { noteSchema } from "@corkwell/schemas/common";
import type { Opening } from "@corkwell/schemas/openings";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { ScoreSlider } from "@/components/ui/ScoreSlider";
import { Screen } from "@/components/ui/Screen";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { StackHeader } from "@/components/ui/StackHeader";
import { TextField } from "@/components/ui/TextField";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import { useUser } from "@/hooks/use-account";
import { useCellarCommand } from "@/hooks/use-cellar-command";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { findRating } from "@/lib/cellar/openings";
import { describeRefusal } from "@/lib/cellar/queue-text";
import { navigateBack } from "@/lib/navigation";
import type { RatingValues } from "@/lib/sync/operations";
import { findTypedRating, type Refusal } from "@/lib/sync/refusals";
import { OpeningHero } from "./OpeningHero";
import { ParticipantRatings } from "./ParticipantRatings";
import { UndoOpenButton } from "./UndoOpenButton";

const EMPTY_RATING: RatingValues = { score: null, note: "" };

interface RatingScreenProps {
  opening: Opening;
  /** Set if the server refused this opening while the screen was showing it. */
  refusal: Refusal | undefined;
}

export function RatingScreen({ opening, refusal }: RatingScreenProps): ReactNode {
  const userId = useUser().id;
  const runCommand = useCellarCommand();
  const showSnackbar = useSnackbar();
  const savedRating = (refusal && findTypedRating(refusal)) ?? findRating(opening, userId);
  const baseline = savedRating ?? EMPTY_RATING;
  const [draft, setDraft] = useState<RatingValues | null>(null);
  const { score, note } = draft ?? baseline;
  const isDirty = score !== baseline.score || note.trim() !== baseline.note;
  const allowLeaving = useDiscardGuard(isDirty);
  const canRate = opening.participantIds.includes(userId) && (!opening.undone || isDirty);
  const otherParticipants = opening.participants.filter(({ id }) => id !== userId);

  function saveRating(): Promise<void> {
    return runCommand(async (actions) => {
      await actions.rateOpening(opening.id, { score, note: note.trim() });
      Keyboard.dismiss();
      if (refusal || opening.undone) {
        allowLeaving();
        router.replace("/changes");
      } else {
        showSnackbar({ message: "Rating saved" });
      }
    });
  }

  function leaveScreen(): void {
    allowLeaving();
    navigateBack();
  }

  const savedFooter = (
    <>
      <Button variant="tonal" label="Done" onPress={navigateBack} className="px-6" />
      <Button
        icon="share-variant-outline"
        label="Share story card"
        disabled={Boolean(refusal)}
        onPress={() => router.push(`/story?openingId=${opening.id}`)}
        className="flex-1"
      />
    </>
  );
  const editingFooter = (
    <>
      <Button variant="tonal" label="Later" onPress={navigateBack} className="px-6" />
      <Button label="Save rating" disabled={!isDirty} onPress={saveRating} className="flex-1" />
    </>
  );

  return (
    <Screen
      header={<StackHeader icon="close" title={canRate ? "Rate this pour" : "Opened bottle"} />}
      footer={canRate && (savedRating && !isDirty ? savedFooter : editingFooter)}
      offlineMessage={null}
    >
      {refusal ? (
        <Notice
          tone="error"
          message={describeRefusal(refusal)}
          actionLabel="Review"
          onAction={() => router.push("/changes")}
        />
      ) : (
        <SyncNotice />
      )}
      {opening.undone && <Notice icon="undo" message="This bottle was put back in the cellar." />}
      <OpeningHero opening={opening} />
      {canRate && (
        <Card className="gap-3 pt-2">
          <ScoreSlider value={score} onChange={(newScore) => setDraft({ score: newScore, note })} />
          <TextField
            label="Your note"
            placeholder="What did you taste? What did you eat with it?"
            multiline
            maxLength={noteSchema.maxLength ?? undefined}
            value={note}
            onChangeText={(text) => setDraft({ score, note: text })}
          />
        </Card>
      )}
      {otherParticipants.length > 0 && !opening.undone && (
        <Card className="gap-3">
          <SectionTitle title="At the table" />
          <ParticipantRatings opening={opening} participants={otherParticipants} />
        </Card>
      )}
      {!refusal && (
        <UndoOpenButton opening={opening} onUndone={leaveScreen} className="self-center" />
      )}
    </Screen>
  );
}
