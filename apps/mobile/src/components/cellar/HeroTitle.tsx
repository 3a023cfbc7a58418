import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { Text } from "@/components/ui/Text";

/** Label art and padding take this much of a hero's width. */
const RESERVED_WIDTH = 160;
const MAX_LINE_COUNT = 2.5;

/** From largest to smallest, with the approximate width of a character in points. */
const TITLE_SIZES = [
  { variant: "title", characterWidth: 16 },
  { variant: "heading", characterWidth: 12.5 },
] as const;

/** Sets `title` in the largest size at which no word breaks and it takes few lines. */
export function HeroTitle({ title }: { title: string }): ReactNode {
  const lineWidth = useWindowDimensions().width - RESERVED_WIDTH;
  const lineLength = Math.max(
    title.length / MAX_LINE_COUNT,
    ...title.split(/[ -]/).map((word) => word.length),
  );
  const size = TITLE_SIZES.find(({ characterWidth }) => lineLength * characterWidth <= lineWidth);
  return (
    <Text role="heading" variant={size?.variant ?? "subheading"}>
      {title}
    </Text>
  );
}
