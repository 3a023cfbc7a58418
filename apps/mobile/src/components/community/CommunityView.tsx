import type { FeedQuery } from "@corkwell/schemas/community";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { QueryList } from "@/components/ui/QueryList";
import { SearchField } from "@/components/ui/SearchField";
import { useUser } from "@/hooks/use-account";
import { useUserSearch } from "@/hooks/use-community";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { AddFriendButton } from "./AddFriendButton";
import { Feed } from "./Feed";
import { UserCard } from "./UserRow";

const SEARCH_DEBOUNCE_MS = 250;

const EMPTY_FEED_MESSAGES: Record<FeedQuery["scope"], string> = {
  everyone: "Bottles opened by people who chose to be discoverable show up here.",
  following: "When discoverable people you follow open a bottle, it shows up here.",
};

function SearchResults({ searchText }: { searchText: string }): ReactNode {
  const query = useUserSearch(useDebouncedValue(searchText, SEARCH_DEBOUNCE_MS));
  return (
    <QueryList
      query={query}
      renderItem={(user) => <UserCard user={user} />}
      emptyState={
        <EmptyState
          icon="account-search-outline"
          title="No one by that name"
          message="Private people don’t appear in search. Ask for their friend code instead."
        >
          <AddFriendButton />
        </EmptyState>
      }
    />
  );
}

function CommunityFeed(): ReactNode {
  const { discoverable } = useUser();
  const [scope, setScope] = useState<FeedQuery["scope"]>("everyone");
  return (
    <>
      <ChipRow className="pb-1 pl-4 pr-1">
        <Chip
          role="radio"
          label="Everyone"
          selected={scope === "everyone"}
          onPress={() => setScope("everyone")}
        />
        <Chip
          role="radio"
          label="Following"
          selected={scope === "following"}
          onPress={() => setScope("following")}
        />
        <Button
          variant="text"
          size="small"
          icon={discoverable ? "earth" : "lock-outline"}
          label={discoverable ? "Visible" : "Private"}
          accessibilityLabel={`You are ${discoverable ? "visible" : "private"}. Privacy settings`}
          onPress={() => router.push("/privacy")}
          className="ml-auto gap-1"
        />
      </ChipRow>
      <Feed
        key={scope}
        filter={{ scope }}
        emptyState={
          <EmptyState
            icon="glass-wine"
            title="Nothing poured yet"
            message={EMPTY_FEED_MESSAGES[scope]}
          >
            <AddFriendButton />
          </EmptyState>
        }
      />
    </>
  );
}

export function CommunityView(): ReactNode {
  const [searchText, setSearchText] = useState("");
  const trimmedText = searchText.trim();
  return (
    <>
      <View className="flex-row items-center gap-2 px-4 pb-2 pt-1">
        <SearchField
          placeholder="Search people"
          value={searchText}
          onChangeText={setSearchText}
          className="flex-1"
        />
        <IconButton
          variant="tonal"
          icon="account-multiple-outline"
          label="Friends"
          onPress={() => router.push("/friends")}
        />
      </View>
      {trimmedText ? <SearchResults searchText={trimmedText} /> : <CommunityFeed />}
    </>
  );
}
