import { useIsFocused } from "expo-router";
import { useEffect, useLayoutEffect, type PropsWithChildren, type ReactNode } from "react";
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { Portal } from "react-native-paper";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import { ThemeScope, usePaletteName } from "@/theme/ThemeScope";
import { SCRIM_COLOR } from "@/theme/tokens";
import { IconButton } from "./IconButton";
import { useRegisterOpenSheet } from "./SheetHost";
import { Text } from "./Text";

const ENTRY_OFFSET = 400;
const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;
const SLIDE_TIMING = { duration: 220 };

interface SheetPanelProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  /** A row of buttons below the scrolling content. */
  footer?: ReactNode;
  /** False renders `children` without padding or scrolling, for a sheet with its own list. */
  scroll?: boolean;
}

function SheetPanel({
  title,
  onClose,
  footer,
  scroll = true,
  children,
}: SheetPanelProps): ReactNode {
  const insets = useSafeAreaInsets();
  const paletteName = usePaletteName();
  const offset = useSharedValue(ENTRY_OFFSET);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.value }] }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.value / ENTRY_OFFSET }));
  useRegisterOpenSheet();
  useHardwareBack(onClose);

  useEffect(() => {
    offset.value = withTiming(0, SLIDE_TIMING);
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => {
      offset.value = Math.max(0, translationY);
    })
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) onClose();
      offset.value = withTiming(0, SLIDE_TIMING);
    });

  return (
    <View
      role="dialog"
      aria-modal
      onAccessibilityEscape={onClose}
      className="absolute inset-0 overflow-hidden"
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: SCRIM_COLOR }, scrimStyle]}
      >
        <Pressable aria-hidden onPress={() => onClose()} className="flex-1" />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.panelContainer, { paddingTop: insets.top + 24 }]}
      >
        <Animated.View style={[styles.panel, panelStyle]}>
          <ThemeScope
            palette={paletteName}
            className="-m-px shrink rounded-t-[28px] border border-divider bg-background"
            style={{ paddingBottom: insets.bottom }}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="pb-1 pl-4 pr-2 pt-2">
                <View className="h-1 w-9 self-center rounded-full bg-divider" />
                <View className="min-h-12 flex-row items-center">
                  <Text role="heading" variant="heading" numberOfLines={2} className="flex-1">
                    {title}
                  </Text>
                  <IconButton icon="close" label="Dismiss" color="muted" onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            {scroll ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-3 px-4 pb-4 pt-1"
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
            {footer ? <View className="flex-row gap-2 px-4 pb-4 pt-2">{footer}</View> : null}
          </ThemeScope>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

interface BottomSheetProps extends SheetPanelProps {
  visible: boolean;
}

/** The content renders in the nearest SheetHost, outside the contexts of the calling screen. */
export function BottomSheet({ visible, ...panelProps }: BottomSheetProps): ReactNode {
  const isScreenFocused = useIsFocused();

  useLayoutEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);

  if (!visible || !isScreenFocused) return null;
  return (
    <Portal>
      <SheetPanel {...panelProps} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  panelContainer: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  panel: { flexShrink: 1 },
});
