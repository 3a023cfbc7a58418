import type { Bottle } from "@corkwell/schemas/bottles";
import { router } from "expo-router";
import { memo, useEffect, useRef, useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { BottleRow } from "@/components/cellar/BottleRow";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { mergeClassNames } from "@/lib/class-names";

const EDIT_ACTION = {
  name: "edit",
  label: "Edit",
  icon: "pencil-outline",
  iconColor: "onPrimaryContainer",
  className: "bg-primary-container",
  textClassName: "text-on-primary-container",
} as const;
const OPEN_ACTION = {
  name: "open",
  label: "Open",
  icon: "glass-wine",
  iconColor: "onPrimary",
  className: "bg-primary",
  textClassName: "text-on-primary",
} as const;

interface SwipeableBottleRowProps {
  bottle: Bottle;
  isHighlighted: boolean;
  onOpen(bottleId: string): void;
}

/** Screen readers reach the swipe actions as the row's accessibility actions. */
export const SwipeableBottleRow = memo(function SwipeableBottleRow({
  bottle,
  isHighlighted,
  onOpen,
}: SwipeableBottleRowProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipedBottleId, setSwipedBottleId] = useState<string | null>(null);
  const actions = bottle.quantity > 0 ? [EDIT_ACTION, OPEN_ACTION] : [EDIT_ACTION];

  // The list recycles this component for other bottles, which must not appear swiped.
  useEffect(() => {
    if (swipedBottleId === null || swipedBottleId === bottle.id) return;
    swipeableRef.current?.reset();
    setSwipedBottleId(null);
  }, [bottle.id, swipedBottleId]);

  function runAction(actionName: string): void {
    swipeableRef.current?.close();
    if (actionName === OPEN_ACTION.name) onOpen(bottle.id);
    if (actionName === EDIT_ACTION.name) router.push(`/bottles/${bottle.id}/edit`);
  }

  function renderActions(): ReactNode {
    return (
      <View aria-hidden={swipedBottleId === null} className="flex-row">
        {actions.map((action) => (
          <Pressable
            key={action.name}
            role="button"
            onPress={() => runAction(action.name)}
            className={mergeClassNames(
              "w-20 items-center justify-center gap-1 active:opacity-80",
              action.className,
            )}
          >
            <Icon name={action.icon} size={22} color={action.iconColor} />
            <Text variant="label" className={action.textClassName}>
              {action.label}
            </Text>
          </Pressable>
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setSwipedBottleId(bottle.id)}
      onSwipeableClose={() => setSwipedBottleId(null)}
    >
      <BottleRow
        bottle={bottle}
        onPress={() => swipedBottleId === null && router.push(`/bottles/${bottle.id}`)}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => runAction(nativeEvent.actionName)}
        className={isHighlighted ? "bg-gold-container" : undefined}
      />
    </Swipeable>
  );
});
