import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from "expo-router/js-tabs";
import { useContext, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { mergeClassNames } from "@/lib/class-names";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: "index", label: "Cellar", icon: "bottle-wine-outline" },
  { routeName: "today", label: "Today", icon: "white-balance-sunny" },
  { routeName: "sommelier", label: "Sommelier", icon: "chat-processing-outline" },
  { routeName: "tastings", label: "Tastings", icon: "glass-wine" },
  { routeName: "discover", label: "Discover", icon: "compass-outline" },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const selectedRouteName = state.routes[state.index]?.name;

  function selectTab(routeName: string): void {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    if (routeName !== selectedRouteName) navigation.navigate(routeName);
  }

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      className="flex-row border-t border-divider bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = routeName === selectedRouteName;
        return (
          <Pressable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => selectTab(routeName)}
            className="flex-1 items-center gap-0.5 py-2 active:opacity-70"
          >
            <View
              className={mergeClassNames(
                "h-8 w-14 items-center justify-center overflow-hidden rounded-2xl",
                isSelected && "bg-primary-container",
              )}
            >
              <Icon name={icon} color={isSelected ? "primary" : "muted"} />
            </View>
            <Text
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              className={mergeClassNames(
                "text-[11px] leading-4",
                isSelected ? "font-semibold text-primary" : "font-medium text-muted",
              )}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
