import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";

const MAX_SCORE = 5;

export function getScorePercentage(score: number): `${number}%` {
  return `${(score / MAX_SCORE) * 100}%`;
}

export function OwnMark(): ReactNode {
  return <View className="h-3 w-3 rounded-full bg-primary" />;
}

export function GroupMark(): ReactNode {
  return <View className="h-3 w-3 bg-gold" style={{ transform: [{ rotate: "45deg" }] }} />;
}

/** A card title with the key to `OwnMark` and `GroupMark`. */
export function ChartTitle({ title }: { title: string }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      <View aria-hidden className="flex-row items-center gap-1.5">
        <OwnMark />
        <Text variant="caption" className="mr-2">
          You
        </Text>
        <GroupMark />
        <Text variant="caption">Group</Text>
      </View>
    </View>
  );
}

/** Centres its child on `score` in the axis of a `ChartRow`. */
export function AxisPoint({ score, children }: PropsWithChildren<{ score: number }>): ReactNode {
  return (
    <View
      className="absolute -ml-3 h-6 w-6 items-center justify-center"
      style={{ left: getScorePercentage(score) }}
    >
      {children}
    </View>
  );
}

interface ChartRowProps extends PropsWithChildren {
  name: string;
  /** The row's values in words, for screen readers. */
  description: string;
  value: ReactNode;
}

/** A name, an axis from 0 to 5 that holds `children`, and a value. */
export function ChartRow({ name, description, value, children }: ChartRowProps): ReactNode {
  return (
    <View
      accessible
      aria-label={`${name}: ${description}`}
      className="min-h-8 flex-row items-center gap-3"
    >
      <Text variant="secondary" numberOfLines={1} className="w-[36%] text-foreground">
        {name}
      </Text>
      <View className="h-6 flex-1 justify-center">
        <View className="h-0.5 rounded-full bg-divider" />
        {children}
      </View>
      <View className="min-w-14 flex-row items-center justify-end">{value}</View>
    </View>
  );
}
