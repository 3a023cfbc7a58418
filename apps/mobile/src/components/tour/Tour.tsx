import { useRef, useState, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { FocusedStatusBar } from "@/components/ui/FocusedStatusBar";
import { Screen } from "@/components/ui/Screen";
import { StepIndicator } from "@/components/ui/StepIndicator";
import { Text } from "@/components/ui/Text";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import { DailyPickScene } from "./DailyPickScene";
import { DiscoverScene } from "./DiscoverScene";
import { ScanScene } from "./ScanScene";
import { SommelierScene } from "./SommelierScene";
import { TastingScene } from "./TastingScene";

const TOUR_CARDS = [
  {
    Illustration: ScanScene,
    tabName: "Cellar",
    title: "Snap a label",
    text: "We fill in the producer, the vintage and when to drink it. You just say where it lives.",
  },
  {
    Illustration: SommelierScene,
    tabName: "Sommelier",
    title: "Ask what to open",
    text: "Name a dish, an occasion or a budget, and get the right bottle from your own cellar.",
  },
  {
    Illustration: DailyPickScene,
    tabName: "Today",
    title: "Meet a wine a day",
    text: "One pick each morning, matched to your taste. The more you rate, the better it gets.",
  },
  {
    Illustration: TastingScene,
    tabName: "Tastings",
    title: "Taste together",
    text: "Pour a few wines with friends, score them live and crown the wine of the night.",
  },
  {
    Illustration: DiscoverScene,
    tabName: "Discover",
    title: "Find it nearby",
    text: "Follow shops and friends for your next bottle. Your cellar stays private unless you share it.",
  },
];

interface TourProps {
  finishLabel: string;
  /** Called after the last card, and when the user skips. */
  onFinish(): void;
}

export function Tour({ finishLabel, onFinish }: TourProps): ReactNode {
  const { width } = useWindowDimensions();
  const pagerRef = useRef<ScrollView>(null);
  const [cardIndex, setCardIndex] = useState(0);
  const [pagerHeight, setPagerHeight] = useState<number>();
  const isLastCard = cardIndex >= TOUR_CARDS.length - 1;

  function scrollToCard(index: number): void {
    pagerRef.current?.scrollTo({ x: index * width });
  }

  useHardwareBack(cardIndex > 0 ? () => scrollToCard(cardIndex - 1) : undefined);

  return (
    <Screen
      scroll={false}
      offlineMessage={null}
      header={
        <View className="min-h-14 flex-row items-center gap-4 pl-4 pr-1.5">
          <FocusedStatusBar />
          <StepIndicator stepIndex={cardIndex} stepCount={TOUR_CARDS.length} />
          <Button
            variant="text"
            label="Skip"
            accessibilityLabel="Skip the tour"
            onPress={onFinish}
          />
        </View>
      }
      footerClassName="border-t-0 bg-background"
      footer={
        <Button
          label={isLastCard ? finishLabel : "Next"}
          onPress={isLastCard ? onFinish : () => scrollToCard(cardIndex + 1)}
          className="flex-1"
        />
      }
    >
      <ScrollView
        ref={pagerRef}
        testID="tour-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setPagerHeight(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) =>
          setCardIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {TOUR_CARDS.map(({ Illustration, tabName, title, text }, index) => (
          <View
            key={tabName}
            aria-hidden={index !== cardIndex}
            style={{ width, height: pagerHeight }}
          >
            <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow px-4">
              <Illustration />
              <View className="min-h-44 items-center justify-center gap-1.5 px-2 py-3">
                <Text variant="overline">{tabName}</Text>
                <Text role="heading" variant="title" className="text-center">
                  {title}
                </Text>
                <Text className="text-center text-muted">{text}</Text>
              </View>
            </ScrollView>
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}
