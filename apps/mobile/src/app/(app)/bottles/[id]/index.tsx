import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { BottleHeader } from "@/components/bottle-detail/BottleHeader";
import { BottleHero } from "@/components/bottle-detail/BottleHero";
import { PastOpensCard } from "@/components/bottle-detail/PastOpensCard";
import { StockCard } from "@/components/bottle-detail/StockCard";
import { WindowCard } from "@/components/bottle-detail/WindowCard";
import { OpenBottleSheet } from "@/components/cellar/OpenBottleSheet";
import { MissingRecordScreen } from "@/components/sync/MissingRecordScreen";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Text } from "@/components/ui/Text";
import { useBottle, useSyncOnFocus } from "@/hooks/use-cellar";

export default function BottleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const bottle = useBottle(id);
  const [isOpenSheetVisible, setIsOpenSheetVisible] = useState(false);
  useSyncOnFocus();

  if (!bottle) return <MissingRecordScreen title="This wine isn’t in your cellar" />;
  return (
    <Screen
      edgeToEdge
      header={<BottleHeader bottle={bottle} />}
      offlineMessage={null}
      contentClassName="pt-0"
      footer={
        <>
          <Button
            variant="tonal"
            icon="chat-processing-outline"
            label="Ask sommelier"
            onPress={() => router.dismissTo(`/sommelier?bottleId=${id}`)}
            className="shrink grow"
          />
          <Button
            icon="glass-wine"
            label="Open"
            disabled={bottle.quantity === 0}
            onPress={() => setIsOpenSheetVisible(true)}
            className="grow-[3]"
          />
        </>
      }
    >
      <BottleHero bottle={bottle} />
      <SyncNotice />
      {bottle.colour === null && (
        <Notice
          tone="warning"
          message="We couldn’t tell this wine’s colour from your file."
          actionLabel="Choose"
          onAction={() => router.push(`/bottles/${id}/edit`)}
        />
      )}
      <WindowCard bottle={bottle} />
      <StockCard bottle={bottle} />
      {bottle.notes !== "" && (
        <Card className="gap-1.5">
          <SectionTitle title="Notes" />
          <Text selectable>{bottle.notes}</Text>
        </Card>
      )}
      <PastOpensCard bottle={bottle} />
      <OpenBottleSheet
        bottle={isOpenSheetVisible ? bottle : null}
        onDismiss={() => setIsOpenSheetVisible(false)}
      />
    </Screen>
  );
}
