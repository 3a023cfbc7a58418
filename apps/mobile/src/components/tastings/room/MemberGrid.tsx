import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { useUser } from "@/hooks/use-account";

interface GridMember {
  userId: string;
  displayName: string;
}

interface MemberGridProps<Member> {
  members: readonly Member[];
  /** Returns the member's state in words, which screen readers announce after the name. */
  describeStatus(member: Member): string;
  showsStatus?: boolean;
  renderBadge(member: Member, index: number): ReactNode;
}

/** Five members a row, the signed-in user first. */
export function MemberGrid<Member extends GridMember>({
  members,
  describeStatus,
  showsStatus = false,
  renderBadge,
}: MemberGridProps<Member>): ReactNode {
  const ownUserId = useUser().id;
  const sortedMembers = [
    ...members.filter(({ userId }) => userId === ownUserId),
    ...members.filter(({ userId }) => userId !== ownUserId),
  ];
  return (
    <View className="-mx-2 flex-row flex-wrap gap-y-3">
      {sortedMembers.map((member, index) => {
        const name = member.userId === ownUserId ? "You" : member.displayName;
        const status = describeStatus(member);
        return (
          <View
            key={member.userId}
            accessible
            aria-label={`${name}: ${status}`}
            className="w-1/5 items-center"
          >
            {renderBadge(member, index)}
            <Text
              variant="caption"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              className="mt-1 px-0.5 font-medium text-foreground"
            >
              {name}
            </Text>
            {showsStatus && (
              <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {status}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}
