import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { PlanCard } from "@/components/billing/PlanCard";
import { DiscoverableRow } from "@/components/privacy/DiscoverableRow";
import { AppearanceRow } from "@/components/profile/AppearanceRow";
import { CurrencyRow } from "@/components/profile/CurrencyRow";
import { DownloadDataRow } from "@/components/profile/DownloadDataRow";
import { NameRow } from "@/components/profile/NameRow";
import { PasswordRow } from "@/components/profile/PasswordRow";
import { SignOutRow } from "@/components/profile/SignOutRow";
import { ReminderRow } from "@/components/today/ReminderRow";
import { Avatar } from "@/components/ui/Avatar";
import type { IconName } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { Text } from "@/components/ui/Text";
import { useUser } from "@/hooks/use-account";
import { useLegalPages } from "@/hooks/use-legal-pages";

interface ProfileLinkProps {
  icon: IconName;
  title: string;
  path: string;
}

function ProfileLink({ icon, title, path }: ProfileLinkProps): ReactNode {
  return <ListRow icon={icon} title={title} onPress={() => router.navigate(path)} />;
}

export default function ProfileScreen(): ReactNode {
  const { displayName, email } = useUser();
  const openLegalPage = useLegalPages();
  return (
    <Screen header={<StackHeader title="Profile" />}>
      <View className="flex-row items-center gap-4 pb-2">
        <Avatar name={displayName} size={64} />
        <View className="flex-1">
          <Text variant="heading">{displayName}</Text>
          <Text variant="secondary">{email}</Text>
        </View>
      </View>
      <PlanCard />
      <ListGroup title="Your wine">
        <ProfileLink icon="glass-wine" title="Taste profile" path="/taste" />
        <ProfileLink icon="bookmark-outline" title="Wishlist" path="/wishlist" />
        <ProfileLink icon="map-marker-outline" title="Places" path="/places" />
        <ProfileLink icon="swap-vertical" title="Import and export" path="/import" />
      </ListGroup>
      <ListGroup title="People">
        <ProfileLink icon="home-heart" title="Household" path="/household" />
        <ProfileLink icon="account-multiple-outline" title="Friends" path="/friends" />
      </ListGroup>
      <ListGroup title="Privacy">
        <DiscoverableRow />
        <ProfileLink icon="shield-account-outline" title="Privacy and blocking" path="/privacy" />
      </ListGroup>
      <ListGroup title="Settings">
        <NameRow />
        <CurrencyRow />
        <AppearanceRow />
        <ReminderRow />
        <PasswordRow />
      </ListGroup>
      <ListGroup title="About">
        <ProfileLink icon="play-circle-outline" title="Replay the tour" path="/tour" />
        <ListRow
          icon="shield-lock-outline"
          title="Privacy notice"
          onPress={() => openLegalPage("privacy")}
        />
        <ListRow
          icon="file-document-outline"
          title="Terms of use"
          onPress={() => openLegalPage("terms")}
        />
        <ProfileLink icon="heart-outline" title="Credits" path="/credits" />
      </ListGroup>
      <ListGroup title="Account">
        <DownloadDataRow />
        <SignOutRow />
        <ListRow
          icon="delete-outline"
          title="Delete account"
          destructive
          onPress={() => router.navigate("/delete-account")}
        />
      </ListGroup>
    </Screen>
  );
}
