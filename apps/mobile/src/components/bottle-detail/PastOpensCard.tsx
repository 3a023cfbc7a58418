import type { Bottle } from "@corkwell/schemas/bottles";
import type { Opening } from "@corkwell/schemas/openings";
import { router } from "expo-router";
import { useMemo, useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { ParticipantRatings } from "@/components/openings/ParticipantRatings";
import { UndoOpenButton } from "@/components/openings/UndoOpenButton";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Text } from "@/components/ui/Text";
import { useOpenings } from "@/hooks/use-cellar";
import { filterWineOpenings } from "@/lib/cellar/openings";
import { describeOpening } from "@/lib/cellar/wine-text";
import { mergeClassNames } from "@/lib/class-names";

const PAGE_SIZE = 5;

function PastOpen({ opening, hasDivider }: { opening: Opening; hasDivider: boolean }): ReactNode {
  return (
    <View className={mergeClassNames("gap-2", hasDivider && "mt-2 border-t border-divider pt-3")}>
      <Pressable
        role="button"
        onPress={() => router.push(`/openings/${opening.id}`)}
        className="gap-2 active:opacity-60"
      >
        <View className="flex-row items-center">
          <Text variant="caption" className="flex-1">
            {describeOpening(opening)}
          </Text>
          <Icon name="chevron-right" size={18} color="outline" />
        </View>
        <ParticipantRatings opening={opening} participants={opening.participants} />
      </Pressable>
      <UndoOpenButton opening={opening} className="-mb-2 -ml-3 self-start" />
    </View>
  );
}

export function PastOpensCard({ bottle }: { bottle: Bottle }): ReactNode {
  const allOpenings = useOpenings();
  const openings = useMemo(() => filterWineOpenings(allOpenings, bottle), [allOpenings, bottle]);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <Card className="gap-1.5">
      <SectionTitle title="Past opens" />
      {openings.length === 0 && (
        <Text variant="secondary">None yet. Open one and your ratings will be kept here.</Text>
      )}
      {openings.slice(0, visibleCount).map((opening, index) => (
        <PastOpen key={opening.id} opening={opening} hasDivider={index > 0} />
      ))}
      {openings.length > visibleCount && (
        <Button
          variant="text"
          size="small"
          label="Show earlier opens"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
