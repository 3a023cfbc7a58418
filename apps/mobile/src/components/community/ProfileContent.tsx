import type { UserProfile } from "@corkwell/schemas/community";
import { useState, type PropsWithChildren, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { EmptyState } from "@/components/ui/EmptyState";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Feed } from "./Feed";
import { ProfileHeader } from "./ProfileHeader";
import { PublishedCellarGrid } from "./PublishedCellarGrid";

const SECTIONS = [
  { value: "cellar", label: "Cellar" },
  { value: "openings", label: "Opened" },
] as const;

function PrivateCellar({ message, children }: PropsWithChildren<{ message: string }>): ReactNode {
  return (
    <ScrollView contentContainerClassName="grow px-4 pt-1">
      {children}
      <EmptyState icon="lock-outline" title="This cellar is private" message={message} />
    </ScrollView>
  );
}

export function ProfileContent({ profile }: { profile: UserProfile }): ReactNode {
  const [section, setSection] = useState<"cellar" | "openings">("cellar");
  if (!profile.details) {
    return (
      <PrivateCellar message="People who follow each other are friends, and can open and rate bottles together.">
        <ProfileHeader profile={profile} />
      </PrivateCellar>
    );
  }

  const header = (
    <View className="gap-3 pb-1">
      <ProfileHeader profile={profile} onShowOpenings={() => setSection("openings")} />
      <SegmentedControl options={SECTIONS} value={section} onChange={setSection} />
    </View>
  );
  if (section === "openings") {
    const emptyState = <EmptyState icon="glass-wine" title="Nothing opened yet" />;
    return <Feed filter={{ userId: profile.id }} header={header} emptyState={emptyState} />;
  }
  if (!profile.details.isCellarPublished) {
    return <PrivateCellar message="You can still see what they open.">{header}</PrivateCellar>;
  }
  return <PublishedCellarGrid userId={profile.id} header={header} />;
}
