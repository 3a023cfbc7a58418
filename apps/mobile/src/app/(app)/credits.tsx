import Constants from "expo-constants";
import type { ReactNode } from "react";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { Text } from "@/components/ui/Text";

const CREDITS = {
  "In the app": {
    "Label reading": "PP-OCRv4 by PaddleOCR, Apache 2.0",
    Cities: "GeoNames, CC BY 4.0",
    Shops: "May include data © OpenStreetMap contributors, ODbL",
    Typefaces: "Fraunces and Inter, SIL Open Font License",
    Icons: "Material Design Icons by Pictogrammers, Apache 2.0",
  },
  "Wine names checked against": {
    LWIN: "© Liv-ex, CC BY 4.0",
    eAmbrosia: "© European Union",
    "American Viticultural Areas": "UC Davis Library, CC0",
    Wikidata: "CC0",
  },
};

export default function CreditsScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="Credits" />}>
      {Object.entries(CREDITS).map(([heading, credits]) => (
        <ListGroup key={heading} title={heading}>
          {Object.entries(credits).map(([title, description]) => (
            <ListRow key={title} title={title} description={description} />
          ))}
        </ListGroup>
      ))}
      <Text variant="caption" className="text-center">
        Corkwell {Constants.expoConfig?.version}. Its wine descriptions were written by an AI model
        and can be wrong.
      </Text>
    </Screen>
  );
}
