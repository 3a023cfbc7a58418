import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { LabelArt } from "@/components/ui/LabelArt";
import { Text } from "@/components/ui/Text";
import { parseVintage, type BottleFormValues } from "@/lib/bottle-form/bottle-form-values";
import { PhotoSheet } from "./PhotoSheet";

interface PhotoCardProps {
  values: BottleFormValues;
  /** Present if the form was filled by a label scan. */
  scan?: { uncertainFieldCount: number; onRetake(): void };
  onChangePhoto(photoUri: string | null): void;
}

function describeScan(uncertainFieldCount: number): string {
  if (uncertainFieldCount === 0) return "Give it a quick look, then save.";
  return `${uncertainFieldCount === 1 ? "One field is" : `${uncertainFieldCount} fields are`} worth a second look.`;
}

export function PhotoCard({ values, scan, onChangePhoto }: PhotoCardProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasPhoto = Boolean(values.photoUri ?? values.labelImageKey);
  const wine = {
    ...values,
    name: values.name || "Your wine",
    vintage: values.vintage ? parseVintage(values.vintage) || null : undefined,
  };
  const photoHint = hasPhoto
    ? "It shows wherever this wine does."
    : "Without one, we typeset a label for you.";

  return (
    <Card className="flex-row items-center gap-3 p-3">
      <LabelArt wine={wine} localUri={values.photoUri} width={60} />
      <View className="flex-1">
        <Text variant="strong">{scan ? "We read your label" : "Label photo"}</Text>
        <Text variant="secondary">{scan ? describeScan(scan.uncertainFieldCount) : photoHint}</Text>
        <View className="-mb-2 -ml-3 -mt-1 flex-row">
          {scan ? (
            <Button variant="text" size="small" label="Retake photo" onPress={scan.onRetake} />
          ) : (
            <Button
              variant="text"
              size="small"
              label={hasPhoto ? "Change photo" : "Add photo"}
              onPress={() => setIsSheetOpen(true)}
            />
          )}
        </View>
      </View>
      <PhotoSheet
        visible={isSheetOpen}
        hasPhoto={hasPhoto}
        onChange={onChangePhoto}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}
