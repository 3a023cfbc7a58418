import type { TasteProfile } from "@corkwell/schemas/taste";
import { describePalate } from "@corkwell/sommelier/taste/describe-palate";
import type { ReactNode } from "react";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { formatCount } from "@/lib/format-count";

export function LearnedTasteCard({ profile }: { profile: TasteProfile }): ReactNode {
  const { ratingCount } = profile.learnedVector;
  const { likedGrapes, dislikedGrapes } = describePalate(profile);
  return (
    <ListGroup
      title={
        ratingCount > 0 ? `Learned from ${formatCount(ratingCount, "rating")}` : "Your ratings"
      }
    >
      {likedGrapes.length > 0 && (
        <ListRow
          icon="thumb-up-outline"
          title={likedGrapes.join(", ")}
          description="Grapes you score highly"
        />
      )}
      {dislikedGrapes.length > 0 && (
        <ListRow
          icon="thumb-down-outline"
          title={dislikedGrapes.join(", ")}
          description="Less your thing so far"
        />
      )}
      {likedGrapes.length + dislikedGrapes.length === 0 && (
        <ListRow
          icon="star-outline"
          title={ratingCount > 0 ? "No clear favourites yet" : "Nothing rated yet"}
          description="Score the wines you open and taste, and your palate follows."
        />
      )}
    </ListGroup>
  );
}
