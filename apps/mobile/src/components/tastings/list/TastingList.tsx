import type { TastingListItem } from "@corkwell/schemas/tastings";
import type { ReactNode } from "react";
import { RefreshControl, SectionList, View } from "react-native";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { LiveTastingCard } from "./LiveTastingCard";
import { PastTastingCard } from "./PastTastingCard";
import { InvitationCard, UpcomingTastingCard } from "./UpcomingTastingCard";

const SECTIONS = [
  { key: "live", title: null, TastingCard: LiveTastingCard },
  { key: "invited", title: "You’re invited", TastingCard: InvitationCard },
  { key: "draft", title: "Upcoming", TastingCard: UpcomingTastingCard },
  { key: "ended", title: "Past", TastingCard: PastTastingCard },
];

/** The bottom padding keeps the last card clear of the floating button. */
const CONTENT_STYLE = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 84 };

interface TastingListProps {
  tastings: TastingListItem[];
  onRefresh(): unknown;
  onEndReached(): void;
}

export function TastingList({ tastings, onRefresh, onEndReached }: TastingListProps): ReactNode {
  const refreshControlProps = usePullToRefresh(onRefresh);
  const sections = SECTIONS.map((section) => ({
    ...section,
    data: tastings.filter(({ invited, status }) => (invited ? "invited" : status) === section.key),
  })).filter(({ data }) => data.length > 0);

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      initialNumToRender={20}
      contentContainerStyle={CONTENT_STYLE}
      refreshControl={<RefreshControl {...refreshControlProps} />}
      onEndReached={onEndReached}
      renderSectionHeader={({ section: { title } }) =>
        title ? <SectionTitle title={title} className="pb-2 pt-1" /> : null
      }
      renderItem={({ item, section: { TastingCard } }) => (
        <View className="pb-3">
          <TastingCard tasting={item} />
        </View>
      )}
    />
  );
}
