import { useState, type ReactNode } from "react";
import { CommunityView } from "@/components/community/CommunityView";
import { CitySheet } from "@/components/discover/CitySheet";
import { DeviceLocationOption } from "@/components/discover/DeviceLocationOption";
import { LocationPrompt } from "@/components/discover/LocationPrompt";
import { OriginButton } from "@/components/discover/OriginButton";
import { SuggestionsView } from "@/components/discover/SuggestionsView";
import { ShopsView } from "@/components/shops/ShopsView";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SkeletonList } from "@/components/ui/Skeleton";
import { TabHeader } from "@/components/ui/TabHeader";
import { useOriginActions, useSearchOrigin, type LocationOutcome } from "@/hooks/use-search-origin";
import { OFFLINE_MESSAGE } from "@/lib/discover/discover-text";

const SECTIONS = [
  { value: "suggestions", label: "For you" },
  { value: "shops", label: "Shops" },
  { value: "community", label: "Community" },
] as const;
type Section = (typeof SECTIONS)[number]["value"];

export default function DiscoverScreen(): ReactNode {
  const [section, setSection] = useState<Section>("suggestions");
  const [isCitySheetVisible, setIsCitySheetVisible] = useState(false);
  const [locationOutcome, setLocationOutcome] = useState<LocationOutcome | null>(null);
  const { origin, isLoading } = useSearchOrigin({ refreshPosition: true });
  const { locateDevice, selectCity, isPending } = useOriginActions();
  const showCitySheet = (): void => setIsCitySheetVisible(true);

  async function requestLocation(): Promise<void> {
    setIsCitySheetVisible(false);
    const outcome = await locateDevice();
    setLocationOutcome(outcome);
    if (outcome !== "located") showCitySheet();
  }

  function renderSection(): ReactNode {
    if (section === "community") return <CommunityView />;
    if (isLoading || isPending) return <SkeletonList className="px-4 pt-1" />;
    if (!origin) return <LocationPrompt onLocate={requestLocation} onChooseCity={showCitySheet} />;
    if (section === "shops") return <ShopsView key={JSON.stringify(origin)} origin={origin} />;
    return <SuggestionsView position={origin.position} />;
  }

  return (
    <Screen
      scroll={false}
      offlineMessage={OFFLINE_MESSAGE}
      header={
        <TabHeader
          title="Discover"
          subtitle={<OriginButton origin={origin} onPress={showCitySheet} />}
        />
      }
    >
      <SegmentedControl
        options={SECTIONS}
        value={section}
        onChange={setSection}
        className="mx-4 mb-2 mt-1"
      />
      {renderSection()}
      {isCitySheetVisible && (
        <CitySheet onSelect={selectCity} onClose={() => setIsCitySheetVisible(false)}>
          <DeviceLocationOption outcome={locationOutcome} onLocate={requestLocation} />
        </CitySheet>
      )}
    </Screen>
  );
}
