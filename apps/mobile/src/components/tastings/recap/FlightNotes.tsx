import type { RecapWine, TastingRecap } from "@corkwell/schemas/tasting-recaps";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ListGroup } from "@/components/ui/ListGroup";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Text } from "@/components/ui/Text";
import { WishlistButton } from "@/components/wishlist/WishlistButton";
import { joinDetails } from "@/lib/cellar/wine-text";
import { FlightWineSummary } from "../FlightWineSummary";
import { MarkOpenedButton } from "./MarkOpenedButton";

function WineNote({ recap, wine }: { recap: TastingRecap; wine: RecapWine }): ReactNode {
  const detail = joinDetails(
    wine.producer,
    wine.missed && "Before you arrived",
    !wine.poured && "Not poured",
  );
  return (
    <View className="gap-2 px-4 py-3">
      <View className="flex-row items-center gap-1">
        <FlightWineSummary wine={wine} detail={detail} />
        <WishlistButton wine={wine} source="tasting" sourceName={recap.name} className="-mr-2" />
      </View>
      {wine.myNote ? (
        <View className="border-l-2 border-gold pl-3">
          <Text selectable>{wine.myNote}</Text>
        </View>
      ) : null}
      {wine.poured && <MarkOpenedButton recap={recap} wine={wine} />}
    </View>
  );
}

export function FlightNotes({ recap }: { recap: TastingRecap }): ReactNode {
  const hasNotes = recap.wines.some(({ myNote }) => myNote !== "");
  return (
    <>
      <SectionTitle
        title={hasNotes ? "The flight and your notes" : "The flight"}
        className="mt-2"
      />
      <ListGroup>
        {recap.wines.map((wine) => (
          <WineNote key={wine.id} recap={recap} wine={wine} />
        ))}
      </ListGroup>
    </>
  );
}
