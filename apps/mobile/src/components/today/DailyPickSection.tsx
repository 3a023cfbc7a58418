import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { HeroCard } from "@/components/ui/HeroCard";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { useDailyPick } from "@/hooks/use-daily-pick";
import { useTasteProfile } from "@/hooks/use-taste-profile";
import { getErrorMessage } from "@/lib/api/error-messages";
import { PickCard } from "./PickCard";

const PICK_MESSAGES = {
  network: "It will be here as soon as you’re back online.",
  timeout: "The sommelier is unavailable, try again",
};

function PickSkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Choosing your wine" className="gap-3">
      <Skeleton className="h-8 w-3/5" />
      <Skeleton className="mb-3 h-3 w-2/5" />
      <Skeleton />
      <Skeleton />
      <Skeleton className="w-4/5" />
      <Skeleton className="mt-3 h-11 rounded-full" />
    </View>
  );
}

export function DailyPickSection({ now }: { now: Date }): ReactNode {
  const { data: pick, error, refetch } = useDailyPick();
  const isQuizPending = useTasteProfile().data?.body === null;

  if (!pick) {
    return (
      <HeroCard className="gap-3">
        <Text variant="overline">Wine of the Day</Text>
        {error ? (
          <>
            <Text variant="heading">Today’s wine didn’t load</Text>
            <Text>{getErrorMessage(error, PICK_MESSAGES)}</Text>
            <Button
              label="Try again"
              icon="refresh"
              size="small"
              className="self-start"
              onPress={refetch}
            />
          </>
        ) : (
          <PickSkeleton />
        )}
      </HeroCard>
    );
  }
  return (
    <>
      <PickCard pick={pick} now={now} />
      {isQuizPending && (
        <ListGroup>
          <ListRow
            icon="creation-outline"
            title="Take the taste quiz"
            description="Your next wine will follow your answers."
            onPress={() => router.push("/quiz")}
          />
        </ListGroup>
      )}
    </>
  );
}
