import { Capsule, Circle, HStack, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  kerning,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { JSX } from "react";
import type { WidgetContent } from "./widget-types";

export interface IosWidgetProps {
  /** Absent while WidgetKit renders a placeholder. */
  content?: WidgetContent;
}

/**
 * Babel replaces this function with its source text, which the widget extension evaluates. It can
 * use only its arguments and the exports of @expo/ui, and no syntax that needs a Babel helper.
 */
export function IosWidgetLayout(
  props: IosWidgetProps,
  environment: WidgetEnvironment,
): JSX.Element {
  "widget";
  const content = props.content;
  if (!content) return <Text modifiers={[containerBackground("clear", "widget")]}>Corkwell</Text>;

  const barWidth = 104;
  const scheme = environment.colorScheme === "dark" ? "dark" : "light";
  const colors = content.colors[scheme];
  const hasDetails =
    environment.widgetFamily === "systemMedium" && (content.body !== "" || content.rows.length > 0);
  const columnFrame = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: "leading" });
  const background = containerBackground(
    {
      type: "linearGradient",
      colors: [colors.gradientStart, colors.gradientEnd],
      startPoint: { x: 0.2, y: 0 },
      endPoint: { x: 0.8, y: 1 },
    },
    "widget",
  );

  function renderLine(text: string, color: string, weight: "regular" | "semibold"): JSX.Element {
    return (
      <Text
        modifiers={[
          font({ size: 12, weight }),
          foregroundStyle(color),
          lineLimit(1),
          minimumScaleFactor(0.85),
        ]}
      >
        {text}
      </Text>
    );
  }

  return (
    <HStack spacing={14} modifiers={[background, widgetURL(content.url)]}>
      <VStack alignment="leading" spacing={2} modifiers={[columnFrame]}>
        <Text
          modifiers={[
            font({ size: 11, weight: "semibold" }),
            kerning(0.5),
            foregroundStyle(colors.accent),
            lineLimit(1),
            minimumScaleFactor(0.8),
          ]}
        >
          {content.title.toUpperCase()}
        </Text>
        <Spacer minLength={0} />
        <Text
          modifiers={[
            font({ size: content.headlineSize, weight: "semibold", design: "serif" }),
            foregroundStyle(colors.foreground),
            lineLimit(3),
            minimumScaleFactor(0.7),
          ]}
        >
          {content.headline}
        </Text>
        {renderLine(content.caption, colors.muted, "regular")}
        {content.footnote ? renderLine(content.footnote, colors.accent, "semibold") : null}
        {content.segments.length > 0 ? (
          <HStack spacing={2} modifiers={[padding({ top: 6 })]}>
            {content.segments.map((segment, index) => (
              <Capsule
                key={index}
                modifiers={[
                  foregroundStyle(segment.color[scheme]),
                  frame({ width: segment.fraction * barWidth, height: 6 }),
                ]}
              />
            ))}
          </HStack>
        ) : null}
      </VStack>
      {hasDetails ? (
        <VStack alignment="leading" spacing={8} modifiers={[columnFrame]}>
          {content.body ? (
            <Text
              modifiers={[font({ size: 12 }), foregroundStyle(colors.foreground), lineLimit(8)]}
            >
              {content.body}
            </Text>
          ) : null}
          {content.rows.map((row, index) => (
            <HStack key={index} spacing={6}>
              <Circle
                modifiers={[foregroundStyle(row.color[scheme]), frame({ width: 8, height: 8 })]}
              />
              {renderLine(row.label, colors.foreground, "regular")}
              <Spacer minLength={0} />
              {renderLine(row.value, colors.muted, "semibold")}
            </HStack>
          ))}
        </VStack>
      ) : null}
    </HStack>
  );
}
