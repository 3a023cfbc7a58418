import type { Household } from "@corkwell/schemas/accounts";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Switch } from "react-native-paper";
import { Icon, type IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import { useAccount, useUpdateUser, useUser } from "@/hooks/use-account";
import { getErrorMessage } from "@/lib/api/error-messages";
import { DISCOVER_QUERY_KEY } from "@/lib/discover/query-keys";
import { formatNames } from "@/lib/format-names";

const PUBLISHED_DATA =
  "your name, chosen city and favourite styles, your followers, the people and shops you follow, " +
  "the wines in your cellar with their label photos, and what you open, when, and your score.";

function describeSharedCellar(otherMembers: Household["members"]): string {
  const rule = "Your shared cellar shows only while everyone in your household has this on.";
  const names = otherMembers
    .filter((member) => !member.discoverable)
    .map((member) => member.displayName);
  if (names.length === 0) return rule;
  return `${rule} ${formatNames(names)} ${names.length === 1 ? "has" : "have"} it off.`;
}

function ExplanationLine({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="flex-row gap-3">
      <View className="w-[22px] items-center pt-px">
        <Icon name={icon} size={16} color="muted" />
      </View>
      <Text variant="secondary" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

/** The "Cellar discoverable" switch with its explanation, for use in a ListGroup. */
export function DiscoverableRow(): ReactNode {
  const user = useUser();
  const members = useAccount().data?.household.members ?? [];
  const otherMembers = members.filter(({ id }) => id !== user.id);
  const userMutation = useUpdateUser();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();

  async function saveSetting(discoverable: boolean): Promise<void> {
    try {
      await userMutation.mutateAsync({ discoverable });
      await queryClient.invalidateQueries({ queryKey: DISCOVER_QUERY_KEY });
    } catch (error) {
      showSnackbar({ message: `Not changed. ${getErrorMessage(error)}` });
    }
  }

  return (
    <View>
      <ListRow
        icon={user.discoverable ? "earth" : "lock-outline"}
        title="Cellar discoverable"
        description={user.discoverable ? "On: anyone can find you" : "Off: you are private"}
        trailing={
          <Switch
            accessibilityLabel="Cellar discoverable"
            value={userMutation.isPending ? userMutation.variables.discoverable : user.discoverable}
            disabled={userMutation.isPending}
            onValueChange={saveSetting}
          />
        }
      />
      <View className="gap-2 px-4 pb-4">
        <ExplanationLine
          icon="eye-outline"
          text={`${user.discoverable ? "Everyone" : "When on, everyone"} on Corkwell can see ${PUBLISHED_DATA}`}
        />
        <ExplanationLine
          icon="eye-off-outline"
          text="They never see prices, quantities, places, notes or who you drank with."
        />
        {otherMembers.length > 0 && (
          <ExplanationLine icon="home-outline" text={describeSharedCellar(otherMembers)} />
        )}
      </View>
    </View>
  );
}
