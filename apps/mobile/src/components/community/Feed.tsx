import type { FeedOpening } from "@corkwell/schemas/community";
import { useState, type ReactElement, type ReactNode } from "react";
import { QueryList } from "@/components/ui/QueryList";
import { useFeed, type FeedFilter } from "@/hooks/use-community";
import { FeedCard } from "./FeedCard";
import { ModerationSheet } from "./ModerationSheet";

interface FeedProps {
  filter: FeedFilter;
  header?: ReactElement;
  emptyState: ReactNode;
}

export function Feed({ filter, ...listProps }: FeedProps): ReactNode {
  const query = useFeed(filter);
  const [selectedOpening, setSelectedOpening] = useState<FeedOpening | null>(null);
  return (
    <>
      <QueryList
        {...listProps}
        query={query}
        renderItem={(opening) => (
          <FeedCard opening={opening} onShowOptions={() => setSelectedOpening(opening)} />
        )}
      />
      {selectedOpening && (
        <ModerationSheet
          person={{ id: selectedOpening.openedBy, displayName: selectedOpening.openerName }}
          openingId={selectedOpening.id}
          onClose={() => setSelectedOpening(null)}
        />
      )}
    </>
  );
}
