import type { JSX } from "react";
import { FlexWidget, TextWidget, type HexColor } from "react-native-android-widget";
import { FONT_FAMILIES } from "@/theme/tokens";
import type { ColorScheme, WidgetContent } from "./widget-types";

// The library calls these components as plain functions. They cannot use hooks or fragments, or return null.

interface ColumnProps {
  content: WidgetContent;
  scheme: ColorScheme;
}

interface WidgetTextProps {
  text: string;
  color: string;
  font?: keyof typeof FONT_FAMILIES;
  size?: number;
  maxLines?: number;
}

/** A LinearLayout divides its width by weight only among children whose own width is 0. */
const WEIGHTED_STYLE = { flex: 1, width: 0 };

function WidgetText({
  text,
  color,
  font = "sans",
  size = 12,
  maxLines = 1,
}: WidgetTextProps): JSX.Element {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ color: color as HexColor, fontFamily: FONT_FAMILIES[font], fontSize: size }}
    />
  );
}

function SummaryColumn({ content, scheme }: ColumnProps): JSX.Element {
  const colors = content.colors[scheme];
  return (
    <FlexWidget style={{ ...WEIGHTED_STYLE, height: "match_parent", flexGap: 2 }}>
      <WidgetText
        text={content.title.toUpperCase()}
        color={colors.accent}
        font="semibold"
        size={11}
      />
      <FlexWidget style={{ flex: 1, height: 0, justifyContent: "flex-end" }}>
        <WidgetText
          text={content.headline}
          color={colors.foreground}
          font="serif"
          size={content.headlineSize}
          maxLines={3}
        />
      </FlexWidget>
      <WidgetText text={content.caption} color={colors.muted} />
      {content.footnote ? (
        <WidgetText text={content.footnote} color={colors.accent} font="semibold" size={11} />
      ) : null}
      {content.segments.length > 0 && (
        <FlexWidget
          style={{ flexDirection: "row", width: "match_parent", flexGap: 2, marginTop: 6 }}
        >
          {content.segments.map(({ fraction, color }, index) => (
            <FlexWidget
              key={index}
              style={{
                flex: Math.ceil(fraction * 100),
                width: 0,
                height: 6,
                borderRadius: 3,
                backgroundColor: color[scheme] as HexColor,
              }}
            />
          ))}
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

function DetailsColumn({ content, scheme }: ColumnProps): JSX.Element {
  const colors = content.colors[scheme];
  return (
    <FlexWidget
      style={{ ...WEIGHTED_STYLE, height: "match_parent", justifyContent: "center", flexGap: 8 }}
    >
      {content.body ? (
        <WidgetText text={content.body} color={colors.foreground} maxLines={8} />
      ) : null}
      {content.rows.map(({ label, value, color }, index) => (
        <FlexWidget
          key={index}
          style={{ flexDirection: "row", width: "match_parent", alignItems: "center", flexGap: 6 }}
        >
          <FlexWidget
            style={{
              width: 8,
              height: 8,
              borderRadius: 4,
              backgroundColor: color[scheme] as HexColor,
            }}
          />
          <FlexWidget style={WEIGHTED_STYLE}>
            <WidgetText text={label} color={colors.foreground} />
          </FlexWidget>
          <WidgetText text={value} color={colors.muted} font="semibold" />
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

export function AndroidWidgetLayout({
  content,
  scheme,
  isMedium,
}: ColumnProps & { isMedium: boolean }): JSX.Element {
  const { gradientStart, gradientEnd } = content.colors[scheme];
  const hasDetails = isMedium && (content.body !== "" || content.rows.length > 0);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={content.accessibilityLabel}
      style={{
        width: "match_parent",
        height: "match_parent",
        flexDirection: "row",
        flexGap: 14,
        padding: 14,
        borderRadius: 20,
        backgroundGradient: {
          from: gradientStart as HexColor,
          to: gradientEnd as HexColor,
          orientation: "TL_BR",
        },
      }}
    >
      <SummaryColumn content={content} scheme={scheme} />
      {hasDetails && <DetailsColumn content={content} scheme={scheme} />}
    </FlexWidget>
  );
}
