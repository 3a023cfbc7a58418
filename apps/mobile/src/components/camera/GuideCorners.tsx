import type { ReactNode } from "react";
import { View } from "react-native";

const CORNER_CLASS_NAMES = [
  "left-0 top-0 rounded-tl-hero border-l-[3px] border-t-[3px]",
  "right-0 top-0 rounded-tr-hero border-r-[3px] border-t-[3px]",
  "bottom-0 left-0 rounded-bl-hero border-b-[3px] border-l-[3px]",
  "bottom-0 right-0 rounded-br-hero border-b-[3px] border-r-[3px]",
];

/** Marks the four corners of its parent. */
export function GuideCorners(): ReactNode {
  return CORNER_CLASS_NAMES.map((className) => (
    <View key={className} className={`absolute h-10 w-10 border-gold ${className}`} />
  ));
}
