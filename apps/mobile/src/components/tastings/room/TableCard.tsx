import type { TastingMember, TastingWine } from "@corkwell/schemas/tastings";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { mergeClassNames } from "@/lib/class-names";
import { MemberGrid } from "./MemberGrid";

const STATUS_ICONS = {
  scored: "check",
  tasting: "dots-horizontal",
  away: "clock-outline",
} as const;

interface TableCardProps {
  members: TastingMember[];
  wine: TastingWine;
}

/** Shows who has scored a wine that is not revealed yet. */
export function TableCard({ members, wine }: TableCardProps): ReactNode {
  function getStatus({ userId, connected }: TastingMember): keyof typeof STATUS_ICONS {
    if (wine.scoredUserIds.includes(userId)) return "scored";
    return connected ? "tasting" : "away";
  }

  const scoredCount = wine.scoredUserIds.length;
  return (
    <Card className="gap-3">
      <SectionTitle
        title="At the table"
        detail={`${scoredCount} of ${members.length} ${scoredCount === 1 ? "has" : "have"} scored`}
      />
      <MemberGrid
        members={members}
        describeStatus={getStatus}
        renderBadge={(member) => {
          const status = getStatus(member);
          const hasScored = status === "scored";
          return (
            <View
              className={mergeClassNames(
                "h-11 w-11 items-center justify-center rounded-full",
                hasScored ? "bg-primary-container" : "bg-surface-variant",
              )}
            >
              <Icon
                name={STATUS_ICONS[status]}
                size={20}
                color={hasScored ? "onPrimaryContainer" : "muted"}
              />
            </View>
          );
        }}
      />
    </Card>
  );
}
