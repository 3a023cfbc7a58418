import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { SearchOrigin } from "@/hooks/use-search-origin";

interface OriginButtonProps {
  origin: SearchOrigin | null;
  onPress(): void;
}

export function OriginButton({ origin, onPress }: OriginButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      accessibilityHint="Changes where to look"
      onPress={() => onPress()}
      className="-my-3 min-h-11 flex-row items-center self-start active:opacity-60"
    >
      <Text numberOfLines={1} className="shrink text-muted">
        {origin ? `Near ${origin.cityName ?? "you"}` : "Set your location"}
      </Text>
      <Icon name="menu-down" size={20} color="muted" />
    </Pressable>
  );
}
