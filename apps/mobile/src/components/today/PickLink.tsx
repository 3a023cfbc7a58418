import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";

interface PickLinkProps {
  icon: IconName;
  prefix?: string;
  label: string;
  onPress(): void;
}

export function PickLink({ icon, prefix, label, onPress }: PickLinkProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-11 flex-row items-center gap-2.5 border-t border-foreground/15 py-1 active:opacity-60"
    >
      <Icon name={icon} size={18} color="gold" />
      <Text variant="secondary" numberOfLines={2} className="flex-1">
        {prefix ? `${prefix} ` : null}
        <Text variant="label">{label}</Text>
      </Text>
      <Icon name="chevron-right" size={18} color="muted" />
    </Pressable>
  );
}
