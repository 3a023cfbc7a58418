import { formatWineTitle } from "@corkwell/domain/wine";
import { useMutation } from "@tanstack/react-query";
import { useCallback, useRef, useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useServices } from "@/contexts/ServicesProvider";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import type { StoryContent } from "@/lib/tastings/story-content";
import { HERO_GRADIENT, PALETTES, type PaletteName } from "@/theme/tokens";
import { STORY_HEIGHT, STORY_WIDTH, StoryCard } from "./StoryCard";

const PALETTE_OPTIONS = [
  { name: "hero", label: "Burgundy", swatch: HERO_GRADIENT[0] },
  { name: "light", label: "Blush", swatch: PALETTES.dark.primary },
  { name: "dark", label: "Midnight", swatch: PALETTES.dark.divider },
] as const;

export function StoryEditor({
  content,
  localUri,
}: {
  content: StoryContent;
  localUri?: string;
}): ReactNode {
  const { sharing, storyCapture } = useServices();
  const showSnackbar = useSnackbar();
  const cardRef = useRef<View>(null);
  const [paletteName, setPaletteName] = useState<PaletteName>("hero");
  const [includesNote, setIncludesNote] = useState(true);
  const [isLabelSettled, setIsLabelSettled] = useState(false);
  const [previewScale, setPreviewScale] = useState(0);
  const handleLabelSettled = useCallback(() => setIsLabelSettled(true), []);

  const share = useMutation({
    async mutationFn() {
      if (!cardRef.current) return;
      const uri = await storyCapture.captureView(cardRef.current);
      await sharing.shareFile({ uri, mimeType: "image/png" });
    },
    onError: () => showSnackbar({ message: "We couldn’t share your card. Please try again." }),
  });

  const noteToggle = content.note !== "" && (
    <Chip
      role="checkbox"
      icon={includesNote ? "check" : "plus"}
      label="My note"
      selected={includesNote}
      onPress={() => setIncludesNote(!includesNote)}
      className="mr-2.5"
    />
  );

  return (
    <Screen
      scroll={false}
      offlineMessage={null}
      header={<StackHeader icon="close" title="Story card" actions={noteToggle} />}
      footer={
        <Button
          icon="share-variant-outline"
          label="Share"
          loading={!isLabelSettled || share.isPending}
          onPress={() => share.mutate()}
          className="flex-1"
        />
      }
    >
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          setPreviewScale(Math.min(layout.width / STORY_WIDTH, layout.height / STORY_HEIGHT))
        }
        className="mx-4 flex-1 items-center justify-center"
      >
        <View
          accessible
          role="img"
          aria-label={`Story card for ${formatWineTitle(content.wine)}`}
          className="absolute items-center justify-center overflow-hidden rounded-hero border border-divider"
          style={{ width: STORY_WIDTH * previewScale, height: STORY_HEIGHT * previewScale }}
        >
          {/* Only this wrapper is scaled, so the card is captured at its full size. */}
          <View style={{ transform: [{ scale: previewScale }] }}>
            <StoryCard
              ref={cardRef}
              content={includesNote ? content : { ...content, note: "" }}
              paletteName={paletteName}
              localUri={localUri}
              onLabelSettled={handleLabelSettled}
            />
          </View>
        </View>
      </View>
      <ChipRow className="justify-center py-2">
        {PALETTE_OPTIONS.map(({ name, label, swatch }) => (
          <Chip
            key={name}
            role="radio"
            label={label}
            swatch={swatch}
            selected={name === paletteName}
            onPress={() => setPaletteName(name)}
          />
        ))}
      </ChipRow>
    </Screen>
  );
}
