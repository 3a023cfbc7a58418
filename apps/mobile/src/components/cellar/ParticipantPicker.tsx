import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Avatar } from "@/components/ui/Avatar";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useUser } from "@/hooks/use-account";
import { useCompanions } from "@/hooks/use-companions";
import { mergeClassNames } from "@/lib/class-names";
import { toggleListItem } from "@/lib/toggle-list-item";

interface ParticipantOptionProps {
  displayName: string;
  label?: string;
  isSelected: boolean;
  /** Omitted for the opener, who always takes part. */
  onToggle?(): void;
}

function ParticipantOption({
  displayName,
  label = displayName,
  isSelected,
  onToggle,
}: ParticipantOptionProps): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      disabled={!onToggle}
      onPress={onToggle}
      className="w-[68px] items-center gap-1 active:opacity-70"
    >
      <View
        className={mergeClassNames(
          "rounded-full border-2 p-0.5",
          isSelected ? "border-primary" : "border-background",
        )}
      >
        <Avatar
          name={displayName}
          size={48}
          className={isSelected ? undefined : "bg-surface-variant"}
        />
        {isSelected && (
          <View className="absolute -bottom-1 -right-1 rounded-full border-2 border-background bg-primary p-0.5">
            <Icon name="check" size={14} color="onPrimary" />
          </View>
        )}
      </View>
      <Text
        variant="caption"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        className={mergeClassNames("text-center", isSelected && "font-semibold text-foreground")}
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface ParticipantPickerProps {
  selectedIds: readonly string[];
  onChange(selectedIds: string[]): void;
}

export function ParticipantPicker({ selectedIds, onChange }: ParticipantPickerProps): ReactNode {
  const user = useUser();
  const companions = [...(useCompanions().data ?? [])].sort(
    (left, right) => Number(right.relation === "household") - Number(left.relation === "household"),
  );
  return (
    <View className="gap-2">
      <View>
        <Text variant="label">Who’s joining?</Text>
        <Text variant="caption">
          {companions.length > 0
            ? "Everyone rates this pour on their own phone."
            : "Your household and friends will appear here once you add them."}
        </Text>
      </View>
      <View className="-mx-1 flex-row flex-wrap gap-x-1 gap-y-3">
        <ParticipantOption displayName={user.displayName} label="You" isSelected />
        {companions.map(({ id, displayName }) => (
          <ParticipantOption
            key={id}
            displayName={displayName}
            isSelected={selectedIds.includes(id)}
            onToggle={() => onChange(toggleListItem(selectedIds, id))}
          />
        ))}
      </View>
    </View>
  );
}
