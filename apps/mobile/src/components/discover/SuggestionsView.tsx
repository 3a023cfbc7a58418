import type { Position } from "@corkwell/domain/geo";
import type { Suggestions } from "@corkwell/schemas/suggestions";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { RefreshControl, ScrollView } from "react-native";
import { AddFriendButton } from "@/components/community/AddFriendButton";
import { UserRow } from "@/components/community/UserRow";
import { NoNearbyShopsNotice } from "@/components/shops/NoNearbyShopsNotice";
import { ShopCard } from "@/components/shops/ShopCard";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { QueryState } from "@/components/ui/QueryState";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { useSuggestions } from "@/hooks/use-suggestions";
import { joinDetails } from "@/lib/cellar/wine-text";
import { formatLocalDistance } from "@/lib/discover/distance-text";
import { DismissButton } from "./DismissButton";
import { SuggestionSection } from "./SuggestionSection";
import { WineSuggestionCard } from "./WineSuggestionCard";

function SuggestionSections({
  wines,
  shops,
  users,
  hasNearbyShops,
  hasTasteProfile,
}: Suggestions): ReactNode {
  if (wines.length + shops.length + users.length === 0) {
    return (
      <EmptyState
        icon="compass-outline"
        title="Nothing to suggest here yet"
        message="Wines, shops and people show up as they appear near you. Until then, bring a friend."
      >
        <AddFriendButton />
      </EmptyState>
    );
  }
  return (
    <>
      {!hasTasteProfile && (
        <Notice
          icon="glass-wine"
          message="Tell us what you like to see how each wine matches."
          actionLabel="Take the quiz"
          onAction={() => router.push("/quiz")}
        />
      )}
      <SuggestionSection title="Worth seeking out" items={wines}>
        {(visibleWines) =>
          visibleWines.map((wine) => <WineSuggestionCard key={wine.id} suggestion={wine} />)
        }
      </SuggestionSection>
      <SuggestionSection
        title={hasNearbyShops && hasTasteProfile ? "Shops for your taste" : "Shops to try"}
        items={shops}
      >
        {(visibleShops) => (
          <>
            {!hasNearbyShops && <NoNearbyShopsNotice />}
            {visibleShops.map((shop) => (
              <ShopCard
                key={shop.id}
                shop={shop}
                detail={joinDetails(formatLocalDistance(shop.distanceMeters), shop.reason)}
              >
                <DismissButton targetType="shop" targetId={shop.id} name={shop.name} />
              </ShopCard>
            ))}
          </>
        )}
      </SuggestionSection>
      <SuggestionSection title="People you may know" items={users}>
        {(visibleUsers) => (
          <Card className="gap-3 p-3">
            {visibleUsers.map((user) => (
              <UserRow key={user.id} user={user} detail={user.reason}>
                <DismissButton targetType="user" targetId={user.id} name={user.displayName} />
              </UserRow>
            ))}
          </Card>
        )}
      </SuggestionSection>
    </>
  );
}

export function SuggestionsView({ position }: { position: Position }): ReactNode {
  const query = useSuggestions(position);
  const refreshControlProps = usePullToRefresh(query.refetch);
  return (
    <ScrollView
      refreshControl={<RefreshControl {...refreshControlProps} />}
      contentContainerClassName="grow gap-3 px-4 pb-6 pt-1"
    >
      <QueryState query={query}>
        {(suggestions) => <SuggestionSections {...suggestions} />}
      </QueryState>
    </ScrollView>
  );
}
