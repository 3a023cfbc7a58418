import type { Bottle } from "@corkwell/schemas/bottles";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useRef, useState, type ReactNode } from "react";
import { RefreshControl, View } from "react-native";
import { OpenBottleSheet } from "@/components/cellar/OpenBottleSheet";
import { useBottle, useCellarSync } from "@/hooks/use-cellar";
import type { CellarList } from "@/hooks/use-cellar-list";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { useSavedBottle } from "@/hooks/use-saved-bottle";
import { CellarListHeader } from "./CellarListHeader";
import { NoMatches } from "./NoMatches";
import { SwipeableBottleRow } from "./SwipeableBottleRow";

/** Lets the last row scroll clear of the floating button. */
const CONTENT_STYLE = { paddingBottom: 88 };

export function BottleList({ list }: { list: CellarList }): ReactNode {
  const listRef = useRef<FlashListRef<Bottle>>(null);
  const refreshControlProps = usePullToRefresh(useCellarSync().syncNow);
  const [bottleIdToOpen, setBottleIdToOpen] = useState<string | null>(null);
  const bottleToOpen = useBottle(bottleIdToOpen);
  const { savedBottleId, setSavedBottleId } = useSavedBottle();
  const savedBottle = useBottle(savedBottleId);
  const savedIndex = savedBottle ? list.visibleBottles.indexOf(savedBottle) : -1;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [list.criteria]);

  useFocusEffect(
    useCallback(() => {
      if (savedIndex >= 0)
        void listRef.current?.scrollToIndex({ index: savedIndex, viewPosition: 0.4 });
    }, [savedIndex]),
  );
  useFocusEffect(useCallback(() => () => setSavedBottleId(null), [setSavedBottleId]));

  return (
    <View className="flex-1 border-t border-divider">
      <FlashList
        ref={listRef}
        data={list.visibleBottles}
        extraData={savedBottleId}
        keyExtractor={(bottle) => bottle.id}
        renderItem={({ item: bottle }) => (
          <SwipeableBottleRow
            bottle={bottle}
            isHighlighted={bottle.id === savedBottleId}
            onOpen={setBottleIdToOpen}
          />
        )}
        ListHeaderComponent={
          <CellarListHeader
            list={list}
            hiddenSavedBottle={savedIndex < 0 ? savedBottle : undefined}
          />
        }
        ListEmptyComponent={<NoMatches list={list} />}
        refreshControl={<RefreshControl {...refreshControlProps} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
      />
      <OpenBottleSheet bottle={bottleToOpen} onDismiss={() => setBottleIdToOpen(null)} />
    </View>
  );
}
