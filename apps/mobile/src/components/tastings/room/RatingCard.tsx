import { formatAroma, hasAroma, toggleAroma } from "@corkwell/domain/tastings/note-aromas";
import { noteSchema } from "@corkwell/schemas/common";
import type { TastingWine } from "@corkwell/schemas/tastings";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { ScoreSlider } from "@/components/ui/ScoreSlider";
import { TextInput } from "@/components/ui/TextInput";
import { useUser } from "@/hooks/use-account";
import { useSubmitCommand } from "@/hooks/use-tasting-room";
import { getUserRating } from "@/lib/tastings/room-reducer";

/** Mount it with `key={wine.id}`: it holds the text and the slider position for one wine. */
export function RatingCard({ wine }: { wine: TastingWine }): ReactNode {
  const submitCommand = useSubmitCommand();
  const rating = getUserRating(wine, useUser().id);
  // Null until the user edits. The server trims a note, so its copy cannot drive the input.
  const [editedNote, setEditedNote] = useState<string | null>(null);
  const [editedScore, setEditedScore] = useState<number | null>(null);
  const note = editedNote ?? rating.note;
  const target = { tastingId: wine.tastingId, tastingWineId: wine.id };

  function changeNote(newNote: string): void {
    if (!noteSchema.safeParse(newNote).success) return;
    setEditedNote(newNote);
    submitCommand({ ...target, type: "note", note: newNote });
  }

  return (
    <Card className="gap-2 py-2.5">
      <ScoreSlider
        value={editedScore ?? rating.score}
        onChange={setEditedScore}
        onCommit={(score) => submitCommand({ ...target, type: "score", score })}
      />
      <View className="mt-2 flex-row rounded-lg bg-surface-variant px-3">
        <TextInput
          multiline
          accessibilityLabel="Your notes"
          placeholder="What do you smell and taste?"
          textAlignVertical="top"
          maxLength={noteSchema.maxLength ?? undefined}
          value={note}
          onChangeText={changeNote}
          className="min-h-[76px]"
        />
      </View>
      <ChipRow scroll>
        {wine.aromas.map((aroma) => (
          <Chip
            key={aroma}
            role="checkbox"
            label={formatAroma(aroma)}
            selected={hasAroma(note, aroma)}
            onPress={() => changeNote(toggleAroma(note, aroma))}
          />
        ))}
      </ChipRow>
    </Card>
  );
}
