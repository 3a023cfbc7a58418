import type { QuizStyle } from "@corkwell/domain/wine";
import type { LearnedVector } from "@corkwell/schemas/taste";
import type { CommunityRating } from "@corkwell/sommelier/taste/types";
import type { Generated } from "kysely";

export interface TasteTables {
  /** A first rating also creates the row. The quiz columns are then empty or null. */
  tasteProfiles: {
    userId: string;
    styles: Generated<QuizStyle[]>;
    sweetness: number | null;
    body: number | null;
    budgetMax: number | null;
    /** The user's currency when `budgetMax` was entered. */
    budgetCurrency: string | null;
    learnedVector: Generated<LearnedVector>;
  };
  communityRatings: CommunityRating & { wineKey: string };
}
