import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { SectionTitle } from "@/components/ui/SectionTitle";

const COLLAPSED_ITEM_COUNT = 2;

interface SuggestionSectionProps<Item> {
  title: string;
  items: readonly Item[];
  children(visibleItems: readonly Item[]): ReactNode;
}

/** Renders nothing if `items` is empty. */
export function SuggestionSection<Item>({
  title,
  items,
  children,
}: SuggestionSectionProps<Item>): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) return null;
  const actionLabel = isExpanded ? "See fewer" : `See all ${items.length}`;
  return (
    <View className="gap-2.5">
      <SectionTitle
        title={title}
        actionLabel={items.length > COLLAPSED_ITEM_COUNT ? actionLabel : undefined}
        onAction={() => setIsExpanded(!isExpanded)}
      />
      {children(isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT))}
    </View>
  );
}
