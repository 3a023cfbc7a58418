import { getWindowStatus } from "@corkwell/domain/window-status";
import type { Bottle } from "@corkwell/schemas/bottles";
import { router } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Text } from "@/components/ui/Text";
import {
  describeWindow,
  WINDOW_STATUS_STYLES,
  WindowStatusBadge,
} from "@/components/ui/WindowStatusBadge";
import { layOutWindowTimeline } from "@/lib/cellar/window-timeline";
import { useColors } from "@/theme/ThemeScope";

function TimelineMarker({
  position,
  top,
  children,
}: PropsWithChildren<{ position: number; top: number }>): ReactNode {
  return (
    <View className="absolute -ml-6 w-12 items-center" style={{ left: `${position * 100}%`, top }}>
      {children}
    </View>
  );
}

export function WindowCard({ bottle }: { bottle: Bottle }): ReactNode {
  const colors = useColors();
  const currentYear = new Date().getFullYear();
  const status = getWindowStatus(bottle, currentYear);

  if (status === "unknown") {
    return (
      <Card className="gap-1">
        <SectionTitle
          title="Drinking window"
          actionLabel="Add"
          onAction={() => router.push(`/bottles/${bottle.id}/edit`)}
        />
        <Text variant="secondary">Add the years and we’ll show you when it’s at its best.</Text>
      </Card>
    );
  }

  const { windowStart, windowEnd, now, labels } = layOutWindowTimeline(bottle, currentYear);
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <SectionTitle title="Drinking window" className="flex-1" />
        <WindowStatusBadge window={bottle} short />
      </View>
      <View
        accessible
        role="img"
        aria-label={describeWindow(bottle, currentYear)}
        className="h-[58px]"
      >
        <View className="mt-6 h-2 rounded-full bg-surface-variant">
          <View
            className="h-2 rounded-full"
            style={{
              left: `${windowStart * 100}%`,
              width: `${(windowEnd - windowStart) * 100}%`,
              backgroundColor: colors[WINDOW_STATUS_STYLES[status].color],
            }}
          />
        </View>
        <TimelineMarker position={now} top={0}>
          <Text
            variant="caption"
            maxFontSizeMultiplier={1.2}
            className="font-semibold text-foreground"
          >
            Now
          </Text>
        </TimelineMarker>
        <TimelineMarker position={now} top={20}>
          <View className="h-4 w-4 rounded-full border-[3px] border-foreground bg-surface" />
        </TimelineMarker>
        {labels.map(({ year, position }) => (
          <TimelineMarker key={year} position={position} top={41}>
            <Text variant="caption" maxFontSizeMultiplier={1.2}>
              {year}
            </Text>
          </TimelineMarker>
        ))}
      </View>
    </Card>
  );
}
