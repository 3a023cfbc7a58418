import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { Text, type TextProps } from "./Text";

const FONT_SIZES = [28, 22] as const;
const LONG_TITLE_FONT_SIZE = 17;
const MIN_FONT_SIZE = 13;
const MAX_LINE_COUNT = 2.2;
const MIN_LINE_LENGTH = 13;
const MAX_FONT_SCALE = 1.5;
const LINE_HEIGHT_RATIO = 1.24;
/** The average width of a Fraunces character, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.57;

interface WineTitleProps extends TextProps {
  title: string;
  /** The part of the window width that padding and neighbouring views take. */
  reservedWidth: number;
  maxFontSize?: (typeof FONT_SIZES)[number];
}

/** A heading in the largest size at which `title` takes few lines and no word breaks. */
export function WineTitle({
  title,
  reservedWidth,
  maxFontSize = 28,
  ...textProps
}: WineTitleProps): ReactNode {
  const lineWidth = useWindowDimensions().width - reservedWidth;
  const getFittingSize = (lineLength: number): number =>
    lineWidth / (lineLength * CHARACTER_WIDTH_RATIO);
  const wordSizeLimit = getFittingSize(Math.max(...title.split(/[ -]/).map((word) => word.length)));
  const sizeLimit = Math.min(
    maxFontSize,
    wordSizeLimit,
    getFittingSize(Math.max(MIN_LINE_LENGTH, title.length / MAX_LINE_COUNT)),
  );
  const fontSize =
    FONT_SIZES.find((size) => size <= sizeLimit) ??
    Math.max(MIN_FONT_SIZE, Math.min(LONG_TITLE_FONT_SIZE, wordSizeLimit));
  return (
    <Text
      role="heading"
      variant="title"
      maxFontSizeMultiplier={Math.max(1, Math.min(MAX_FONT_SCALE, wordSizeLimit / fontSize))}
      style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
      {...textProps}
    >
      {title}
    </Text>
  );
}
