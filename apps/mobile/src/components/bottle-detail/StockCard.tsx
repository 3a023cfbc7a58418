import { formatMoney } from "@corkwell/domain/money";
import { MAX_QUANTITY, type Bottle } from "@corkwell/schemas/bottles";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { usePlaceName } from "@/hooks/use-cellar";
import { formatVolume, joinDetails } from "@/lib/cellar/wine-text";
import { formatCount } from "@/lib/format-count";
import { AddStockSheet } from "./AddStockSheet";
import { MoveSheet } from "./MoveSheet";

function StockFact({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible className="max-w-full gap-0.5">
      <Text variant="caption">{label}</Text>
      <Text variant="strong">{value}</Text>
    </View>
  );
}

export function StockCard({ bottle }: { bottle: Bottle }): ReactNode {
  const { quantity, pricePaid } = bottle;
  const location = joinDetails(usePlaceName(bottle.placeId), bottle.bin);
  const [openSheet, setOpenSheet] = useState<"move" | "add" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Card className="p-0">
      <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-3 p-4">
        <StockFact
          label={joinDetails("In cellar", formatVolume(bottle.volumeMl))}
          value={quantity > 0 ? formatCount(quantity, "bottle") : "None left"}
        />
        <StockFact label="Stored in" value={location || "No place yet"} />
        {pricePaid !== null && (
          <StockFact label="Paid" value={formatMoney(pricePaid, bottle.currency)} />
        )}
      </View>
      <View className="flex-row border-t border-divider">
        <Button
          variant="text"
          size="small"
          icon="swap-horizontal"
          label="Move"
          disabled={quantity === 0}
          onPress={() => setOpenSheet("move")}
          className="flex-1"
        />
        <View className="my-2.5 w-px bg-divider" />
        <Button
          variant="text"
          size="small"
          icon="plus"
          label="Add more"
          disabled={quantity >= MAX_QUANTITY}
          onPress={() => setOpenSheet("add")}
          className="flex-1"
        />
      </View>
      {openSheet === "move" && <MoveSheet bottle={bottle} onClose={closeSheet} />}
      {openSheet === "add" && <AddStockSheet bottle={bottle} onClose={closeSheet} />}
    </Card>
  );
}
