import { formatWineTitle } from "@corkwell/domain/wine";
import { useState, type ReactNode } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { useServices } from "@/contexts/ServicesProvider";
import { joinDetails } from "@/lib/cellar/wine-text";
import { moveEntry, type FlightEntry } from "@/lib/tastings/tasting-form-values";
import { FlightWineSummary } from "../FlightWineSummary";

const ROW_PADDING_HEIGHT = 38;
const ROW_TEXT_HEIGHT = 44;
const SLIDE_TIMING = { duration: 160 };

interface FlightRowProps {
  entry: FlightEntry;
  index: number;
  /** Differs from `index` while a drag is in progress. */
  displayIndex: number;
  rowHeight: number;
  onHover(toIndex: number): void;
  onMove(toIndex: number): void;
  onEdit(): void;
  onRemove(): void;
}

function FlightRow({
  entry,
  index,
  displayIndex,
  rowHeight,
  onHover,
  onMove,
  onEdit,
  onRemove,
}: FlightRowProps): ReactNode {
  const title = formatWineTitle(entry);
  const draggedOffset = useSharedValue<number | null>(null);
  const positionStyle = useAnimatedStyle(() => ({
    zIndex: draggedOffset.value === null ? 0 : 1,
    transform: [
      { translateY: draggedOffset.value ?? withTiming(displayIndex * rowHeight, SLIDE_TIMING) },
    ],
  }));

  const getTargetIndex = (translationY: number): number =>
    index + Math.round(translationY / rowHeight);
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onUpdate(({ translationY }) => {
      draggedOffset.value = index * rowHeight + translationY;
      onHover(getTargetIndex(translationY));
    })
    .onEnd(({ translationY }) => {
      onMove(getTargetIndex(translationY));
      draggedOffset.value = null;
    });

  return (
    <Animated.View
      style={[{ position: "absolute", width: "100%", height: rowHeight }, positionStyle]}
    >
      <Card className="mb-2 flex-1 flex-row items-center p-0">
        <GestureDetector gesture={dragGesture}>
          <View
            accessible
            collapsable={false}
            aria-label={`Reorder ${title}`}
            accessibilityActions={[
              { name: "moveEarlier", label: "Pour earlier" },
              { name: "moveLater", label: "Pour later" },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              onMove(nativeEvent.actionName === "moveEarlier" ? index - 1 : index + 1)
            }
            className="w-11 items-center justify-center self-stretch"
          >
            <Icon name="drag-horizontal-variant" size={22} color="outline" />
          </View>
        </GestureDetector>
        <Pressable
          role="button"
          aria-label={`Edit ${title}`}
          onPress={onEdit}
          className="flex-1 flex-row self-stretch active:opacity-60"
        >
          <FlightWineSummary
            wine={entry}
            detail={joinDetails(`Wine ${displayIndex + 1}`, entry.producer)}
            numberOfLines={1}
          />
        </Pressable>
        <IconButton icon="close" label={`Remove ${title}`} color="muted" onPress={onRemove} />
      </Card>
    </Animated.View>
  );
}

interface FlightRowsProps {
  entries: FlightEntry[];
  onReorder(entries: FlightEntry[]): void;
  onEdit(entry: FlightEntry): void;
  onRemove(entry: FlightEntry, index: number): void;
}

/** Rows of equal height that are reordered by dragging their handle or by screen reader actions. */
export function FlightRows({ entries, onReorder, onEdit, onRemove }: FlightRowsProps): ReactNode {
  const { haptics } = useServices();
  const { fontScale } = useWindowDimensions();
  const [drag, setDrag] = useState<{ fromIndex: number; toIndex: number } | null>(null);
  const rowHeight = ROW_PADDING_HEIGHT + ROW_TEXT_HEIGHT * Math.min(fontScale, 2);
  const displayedEntries = drag ? moveEntry(entries, drag.fromIndex, drag.toIndex) : entries;
  const clampIndex = (index: number): number => Math.max(0, Math.min(entries.length - 1, index));

  function previewMove(fromIndex: number, toIndex: number): void {
    if (drag?.toIndex === toIndex) return;
    haptics.playTick();
    setDrag({ fromIndex, toIndex });
  }

  function commitMove(fromIndex: number, toIndex: number): void {
    setDrag(null);
    onReorder(moveEntry(entries, fromIndex, toIndex));
  }

  return (
    <View style={{ height: entries.length * rowHeight }}>
      {entries.map((entry, index) => (
        <FlightRow
          key={entry.key}
          entry={entry}
          index={index}
          displayIndex={displayedEntries.indexOf(entry)}
          rowHeight={rowHeight}
          onHover={(toIndex) => previewMove(index, clampIndex(toIndex))}
          onMove={(toIndex) => commitMove(index, clampIndex(toIndex))}
          onEdit={() => onEdit(entry)}
          onRemove={() => onRemove(entry, index)}
        />
      ))}
    </View>
  );
}
