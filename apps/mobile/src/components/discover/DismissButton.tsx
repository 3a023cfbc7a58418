import type { Dismissal } from "@corkwell/schemas/suggestions";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { useDismissSuggestion } from "@/hooks/use-suggestions";

/** Extends over the 12 pt padding at the end of its card. */
export function DismissButton({ name, ...dismissal }: Dismissal & { name: string }): ReactNode {
  const dismissSuggestion = useDismissSuggestion();
  return (
    <Pressable
      role="button"
      aria-label={`Dismiss ${name}`}
      onPress={() => dismissSuggestion(dismissal)}
      className="-mr-3 h-11 w-11 items-center justify-center active:opacity-60"
    >
      <Icon name="close" size={18} color="outline" />
    </Pressable>
  );
}
