import { useLocalSearchParams } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { StoryEditor } from "@/components/story/StoryEditor";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryState } from "@/components/ui/QueryState";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { StackHeader } from "@/components/ui/StackHeader";
import { useUser } from "@/hooks/use-account";
import { useIsCellarLoaded, useOpening, usePendingPhotoUri } from "@/hooks/use-cellar";
import { useRecap } from "@/hooks/use-tastings";
import { navigateBack } from "@/lib/navigation";
import { createOpeningStory, createTastingStory } from "@/lib/tastings/story-content";
import { TASTING_ERROR_MESSAGES } from "@/lib/tastings/tasting-text";

const CARD_SKELETON = <Skeleton className="mx-4 flex-1 rounded-hero" />;

const NO_SCORE_STATE = (
  <EmptyState
    icon="star-outline"
    title="No score yet"
    message="A story card needs a wine that someone has scored."
  >
    <Button variant="tonal" label="Go back" onPress={navigateBack} />
  </EmptyState>
);

function PlaceholderScreen({ children }: PropsWithChildren): ReactNode {
  return <Screen header={<StackHeader icon="close" title="Story card" />}>{children}</Screen>;
}

function TastingStory({ tastingId }: { tastingId: string }): ReactNode {
  const query = useRecap(tastingId);
  const content = query.data && createTastingStory(query.data);
  if (content) return <StoryEditor content={content} />;
  return (
    <PlaceholderScreen>
      <QueryState query={query} skeleton={CARD_SKELETON} messages={TASTING_ERROR_MESSAGES}>
        {() => NO_SCORE_STATE}
      </QueryState>
    </PlaceholderScreen>
  );
}

function OpeningStory({ openingId }: { openingId: string | undefined }): ReactNode {
  const userId = useUser().id;
  const isCellarLoaded = useIsCellarLoaded();
  const opening = useOpening(openingId);
  const localUri = usePendingPhotoUri(opening?.bottleId);
  const content = opening && createOpeningStory(opening, userId);
  if (content) return <StoryEditor content={content} localUri={localUri} />;
  return <PlaceholderScreen>{isCellarLoaded ? NO_SCORE_STATE : CARD_SKELETON}</PlaceholderScreen>;
}

export default function StoryScreen(): ReactNode {
  const { tastingId, openingId } = useLocalSearchParams<{
    tastingId?: string;
    openingId?: string;
  }>();
  return tastingId ? (
    <TastingStory tastingId={tastingId} />
  ) : (
    <OpeningStory openingId={openingId} />
  );
}
