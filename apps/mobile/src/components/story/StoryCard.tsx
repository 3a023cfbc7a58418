import { formatScore } from "@corkwell/domain/tastings/scores";
import { formatWineTitle } from "@corkwell/domain/wine";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode, Ref } from "react";
import { PixelRatio, StyleSheet, Text, View, type TextProps, type TextStyle } from "react-native";
import { LabelArt } from "@/components/ui/LabelArt";
import { joinDetails } from "@/lib/cellar/wine-text";
import type { StoryContent } from "@/lib/tastings/story-content";
import { LONG_TITLE_LENGTH } from "@/lib/tastings/tasting-text";
import { FONT_FAMILIES, HERO_GRADIENT, PALETTES, type PaletteName } from "@/theme/tokens";

/** In points, such that the card covers exactly 1080 by 1920 device pixels. */
export const STORY_WIDTH = 1080 / PixelRatio.get();
export const STORY_HEIGHT = 1920 / PixelRatio.get();

/** The layout is designed on a grid of 360 by 640 units. */
const UNIT = STORY_WIDTH / 360;

const GRADIENTS: Record<PaletteName, readonly [string, string]> = {
  hero: HERO_GRADIENT,
  light: [PALETTES.light.background, PALETTES.light.primaryContainer],
  dark: [PALETTES.dark.surfaceVariant, PALETTES.dark.background],
};

function StoryText({ color, style, ...textProps }: TextProps & { color: string }): ReactNode {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[{ color, textAlign: "center" }, style]}
      {...textProps}
    />
  );
}

interface StoryCardProps {
  ref: Ref<View>;
  content: StoryContent;
  paletteName: PaletteName;
  /** A label photo that is not uploaded yet. */
  localUri?: string;
  onLabelSettled(): void;
}

export function StoryCard({
  ref,
  content,
  paletteName,
  localUri,
  onLabelSettled,
}: StoryCardProps): ReactNode {
  const { foreground, muted, gold } = PALETTES[paletteName];
  const { wine, note } = content;
  const title = formatWineTitle(wine);
  const isTitleLong = title.length > LONG_TITLE_LENGTH;
  const origin = joinDetails(
    ...[wine.producer, wine.region].filter((text) => !title.includes(text)),
  );
  return (
    <View ref={ref} collapsable={false} style={styles.card}>
      <LinearGradient colors={GRADIENTS[paletteName]} style={StyleSheet.absoluteFill} />
      <View style={[styles.outerFrame, { borderColor: `${gold}99` }]} />
      <View style={[styles.innerFrame, { borderColor: `${gold}40` }]} />

      <View style={styles.content}>
        <StoryText color={gold} style={styles.headline}>
          {content.headline}
        </StoryText>
        <View style={styles.labelArea}>
          <View style={[styles.outerRing, { borderColor: `${gold}33` }]} />
          <View style={[styles.innerRing, { backgroundColor: `${gold}1F` }]} />
          <View style={styles.label}>
            <LabelArt
              wine={wine}
              localUri={localUri}
              width={150 * UNIT}
              onSettled={onLabelSettled}
            />
          </View>
        </View>
        <StoryText
          color={foreground}
          numberOfLines={isTitleLong ? 3 : 2}
          style={isTitleLong ? styles.longTitle : styles.title}
        >
          {title}
        </StoryText>
        {origin ? (
          <StoryText color={muted} style={styles.origin}>
            {origin}
          </StoryText>
        ) : null}
        <View style={styles.scoreRow}>
          <View style={[styles.rule, { backgroundColor: `${gold}99` }]} />
          <StoryText color={gold} style={styles.score}>
            {formatScore(content.score)}
          </StoryText>
          <View style={[styles.rule, { backgroundColor: `${gold}99` }]} />
        </View>
        <StoryText color={muted} style={styles.caption}>
          {content.scoreCaption}
        </StoryText>
        {note ? (
          <StoryText
            color={foreground}
            numberOfLines={2}
            style={styles.note}
          >{`“${note.replace(/\s+/g, " ")}”`}</StoryText>
        ) : null}
      </View>

      <StoryText color={foreground} style={styles.occasion}>
        {content.occasion}
      </StoryText>
      <StoryText color={muted} style={styles.caption}>
        {content.caption}
      </StoryText>
      <StoryText color={gold} style={styles.brand}>
        Corkwell
      </StoryText>
    </View>
  );
}

function createFontStyle(fontFamily: string, size: number, marginTop = 0): TextStyle {
  return {
    fontFamily,
    fontSize: size * UNIT,
    lineHeight: size * 1.25 * UNIT,
    marginTop: marginTop * UNIT,
  };
}

const styles = StyleSheet.create({
  card: {
    width: STORY_WIDTH,
    height: STORY_HEIGHT,
    paddingHorizontal: 36 * UNIT,
    paddingVertical: 40 * UNIT,
  },
  outerFrame: { ...StyleSheet.absoluteFill, margin: 14 * UNIT, borderWidth: UNIT },
  innerFrame: { ...StyleSheet.absoluteFill, margin: 19 * UNIT, borderWidth: UNIT },
  content: { flex: 1, justifyContent: "center", paddingBottom: 8 * UNIT },
  headline: {
    ...createFontStyle(FONT_FAMILIES.semibold, 12),
    letterSpacing: 3 * UNIT,
    textTransform: "uppercase",
  },
  labelArea: { height: 258 * UNIT, alignItems: "center", justifyContent: "center" },
  outerRing: {
    position: "absolute",
    width: 236 * UNIT,
    height: 236 * UNIT,
    borderRadius: 118 * UNIT,
    borderWidth: UNIT,
  },
  innerRing: {
    position: "absolute",
    width: 216 * UNIT,
    height: 216 * UNIT,
    borderRadius: 108 * UNIT,
  },
  label: { transform: [{ rotate: "-3deg" }] },
  title: createFontStyle(FONT_FAMILIES.serif, 24),
  longTitle: createFontStyle(FONT_FAMILIES.serif, 17),
  origin: createFontStyle(FONT_FAMILIES.sans, 13, 2),
  scoreRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 14 * UNIT,
    marginTop: 6 * UNIT,
  },
  rule: { width: 44 * UNIT, height: UNIT },
  score: createFontStyle(FONT_FAMILIES.serif, 44),
  caption: createFontStyle(FONT_FAMILIES.sans, 11),
  note: createFontStyle(FONT_FAMILIES.serif, 14, 14),
  occasion: { ...createFontStyle(FONT_FAMILIES.semibold, 12), marginBottom: 2 * UNIT },
  brand: createFontStyle(FONT_FAMILIES.serif, 15, 10),
});
