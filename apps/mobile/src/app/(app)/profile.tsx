import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppearanceRow } from "@/components/profile/AppearanceRow";
import { NameRow } from "@/components/profile/NameRow";
import { PasswordRow } from "@/components/profile/PasswordRow";
import { SignOutRow } from "@/components/profile/SignOutRow";
import { Avatar } from "@/components/ui/Avatar";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { Text } from "@/components/ui/Text";
import { useUser } from "@/hooks/use-account";

export default function ProfileScreen(): ReactNode {
  const { displayName, email } = useUser();
  return (
    <Screen header={<StackHeader title="Profile" />}>
      <View className="flex-row items-center gap-4 pb-2">
        <Avatar name={displayName} size={64} />
        <View className="flex-1">
          <Text variant="heading">{displayName}</Text>
          <Text variant="secondary">{email}</Text>
        </View>
      </View>
      <ListGroup title="Your cellar">
        <ListRow
          icon="map-marker-outline"
          title="Places"
          onPress={() => router.navigate("/places")}
        />
      </ListGroup>
      <ListGroup title="Settings">
        <NameRow />
        <AppearanceRow />
        <PasswordRow />
      </ListGroup>
      <ListGroup className="mt-2">
        <SignOutRow />
      </ListGroup>
    </Screen>
  );
}
