import { useRef, useState, type ReactNode } from "react";
import { View, type AccessibilityActionEvent } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useServices } from "@/contexts/ServicesProvider";
import { mergeClassNames } from "@/lib/class-names";
import { Text } from "./Text";

const MAX_SCORE = 5;
const SCORE_STEP = 0.5;
const SCALE_LABELS = [0, 1, 2, 3, 4, 5];
const THUMB_SIZE = 28;
/** The distance after which a touch is a horizontal drag or a vertical scroll instead of a tap. */
const TOUCH_SLOP = 8;

function roundScore(score: number): number {
  return Math.min(MAX_SCORE, Math.max(0, Math.round(score / SCORE_STEP) * SCORE_STEP));
}

function ScoreTrack({ value }: { value: number | null }): ReactNode {
  const position = `${((value ?? 0) / MAX_SCORE) * 100}%` as const;
  return (
    <>
      <View className="h-11 justify-center">
        <View className="h-2 overflow-hidden rounded-full bg-divider">
          <View className="h-2 bg-primary" style={{ width: position }} />
        </View>
        <View className="absolute left-0" style={{ right: THUMB_SIZE }}>
          <View
            className={mergeClassNames(
              "rounded-full border-4 border-surface",
              value === null ? "bg-outline" : "bg-primary",
            )}
            style={{ left: position, width: THUMB_SIZE, height: THUMB_SIZE }}
          />
        </View>
      </View>
      <View className="flex-row justify-between">
        {SCALE_LABELS.map((score) => (
          <Text key={score} variant="caption" className="text-center" style={{ width: THUMB_SIZE }}>
            {score}
          </Text>
        ))}
      </View>
    </>
  );
}

interface ScoreSliderProps {
  /** Null until the user sets a score. Zero is a score. */
  value: number | null;
  /** Called at each half step. */
  onChange(score: number): void;
  /** Called with the final score of a drag, a tap or a screen reader action. */
  onCommit?(score: number): void;
  label?: string;
  disabled?: boolean;
  className?: string;
}

export function ScoreSlider({
  value,
  onChange,
  onCommit,
  label = "Your score",
  disabled = false,
  className,
}: ScoreSliderProps): ReactNode {
  const { haptics } = useServices();
  const [trackWidth, setTrackWidth] = useState(0);
  // Several gesture events can arrive before `value` is rendered again.
  const draggedScore = useRef(value);

  function getScoreAt(touchX: number): number {
    return roundScore(((touchX - THUMB_SIZE / 2) / (trackWidth - THUMB_SIZE)) * MAX_SCORE);
  }

  function changeScore(score: number, previousScore: number | null): void {
    if (score === previousScore) return;
    haptics.playTick();
    onChange(score);
  }

  function dragThumb(touchX: number, previousScore: number | null): void {
    draggedScore.current = getScoreAt(touchX);
    changeScore(draggedScore.current, previousScore);
  }

  function commitScore(score: number): void {
    changeScore(score, value);
    onCommit?.(score);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === "increment" ? SCORE_STEP : -SCORE_STEP;
    if (!disabled) commitScore(roundScore((value ?? 0) + step));
  }

  const dragGesture = Gesture.Pan()
    .withTestId("score-drag")
    .enabled(!disabled)
    .runOnJS(true)
    .activeOffsetX([-TOUCH_SLOP, TOUCH_SLOP])
    .failOffsetY([-TOUCH_SLOP, TOUCH_SLOP])
    .onStart((event) => dragThumb(event.x, value))
    .onUpdate((event) => dragThumb(event.x, draggedScore.current))
    .onEnd(() => {
      if (draggedScore.current !== null) onCommit?.(draggedScore.current);
    });
  const tapGesture = Gesture.Tap()
    .withTestId("score-tap")
    .enabled(!disabled)
    .runOnJS(true)
    .maxDistance(TOUCH_SLOP)
    .onEnd((event, isRecognized) => {
      if (isRecognized) commitScore(getScoreAt(event.x));
    });

  return (
    <View className={mergeClassNames(disabled && "opacity-60", className)}>
      <View className="min-h-12 flex-row items-center justify-between gap-3">
        <Text variant="subheading" className="shrink">
          {label}
        </Text>
        {value === null ? (
          <Text variant="secondary">{disabled ? "No score" : "Slide to score"}</Text>
        ) : (
          <Text variant="display" className="text-primary">
            {value.toFixed(1)}
          </Text>
        )}
      </View>
      <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
        <View
          accessible
          collapsable={false}
          accessibilityRole="adjustable"
          aria-label={label}
          aria-disabled={disabled}
          aria-valuetext={value === null ? "No score" : `${value} out of ${MAX_SCORE}`}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={handleAccessibilityAction}
          onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
        >
          <ScoreTrack value={value} />
        </View>
      </GestureDetector>
    </View>
  );
}
