import type { ChatMessage } from "@corkwell/schemas/chat";
import { Fragment, memo, type ReactNode } from "react";
import { View } from "react-native";
import { CitedBottleCard } from "./CitedBottleCard";
import { MarkdownText } from "./MarkdownText";
import { WineToBuyCard } from "./WineToBuyCard";

/** Each paragraph is followed by the cards of the wines that it names. */
export const AssistantMessage = memo(function AssistantMessage({
  message,
}: {
  message: ChatMessage;
}): ReactNode {
  const paragraphs = message.text.split("\n\n");
  return (
    <View className="gap-2.5">
      {paragraphs.map((paragraph, index) => {
        const isInParagraph = ({ paragraphIndex }: { paragraphIndex: number }): boolean =>
          Math.min(paragraphIndex, paragraphs.length - 1) === index;
        return (
          <Fragment key={index}>
            <MarkdownText text={paragraph} />
            {message.citedBottles.filter(isInParagraph).map((citedBottle) => (
              <CitedBottleCard key={citedBottle.bottleId} {...citedBottle} />
            ))}
            {message.winesToBuy.filter(isInParagraph).map((wineToBuy) => (
              <WineToBuyCard key={wineToBuy.catalogId} {...wineToBuy} />
            ))}
          </Fragment>
        );
      })}
    </View>
  );
});
