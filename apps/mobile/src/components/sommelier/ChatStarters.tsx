import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { WineGlass } from "@/components/illustrations/WineGlass";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { useBottle, useBottles } from "@/hooks/use-cellar";
import { useIsCompactWindow } from "@/hooks/use-is-compact-window";
import { mergeClassNames } from "@/lib/class-names";
import { BOTTLE_PROMPTS, EMPTY_CELLAR_PROMPTS, GENERAL_PROMPTS } from "@/lib/sommelier/prompts";
import { CitedBottleCard } from "./CitedBottleCard";

interface ChatStartersProps {
  bottleId?: string;
  onSend(text: string): void;
}

export function ChatStarters({ bottleId, onSend }: ChatStartersProps): ReactNode {
  const bottle = useBottle(bottleId);
  const hasStock = useBottles().some(({ quantity }) => quantity > 0);
  const isCompact = useIsCompactWindow();
  const cellarPrompts = hasStock ? GENERAL_PROMPTS : EMPTY_CELLAR_PROMPTS;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName={mergeClassNames(
        "gap-3 px-4 py-3",
        !bottle && "grow justify-center",
      )}
    >
      {bottle ? (
        <>
          <Text role="heading" variant="heading">
            About this bottle
          </Text>
          <CitedBottleCard bottleId={bottle.id} wine={bottle} matchScore={null} />
        </>
      ) : (
        <View className="mb-2 items-center gap-1">
          {!isCompact && (
            <View className="mb-3 flex-row items-end">
              <WineGlass quizStyle="crisp-white" height={88} />
              <WineGlass quizStyle="bold-red" height={112} />
              <WineGlass quizStyle="rose" height={88} />
            </View>
          )}
          <Text role="heading" variant="heading" className="text-center">
            What are we drinking?
          </Text>
          <Text className="max-w-64 text-center text-muted">
            Tell me what’s for dinner, or ask me anything about wine.
          </Text>
        </View>
      )}
      <ListGroup>
        {(bottle ? BOTTLE_PROMPTS : cellarPrompts).map(({ icon, text }) => (
          <ListRow key={text} icon={icon} title={text} onPress={() => onSend(text)} />
        ))}
      </ListGroup>
    </ScrollView>
  );
}
