import { memo, type ReactNode } from "react";
import Markdown, { MarkdownIt } from "react-native-markdown-display";
import { useColors } from "@/theme/ThemeScope";
import { FONT_FAMILIES } from "@/theme/tokens";

/** The "zero" preset disables every rule, so links, images and HTML stay plain text. */
const parser = MarkdownIt("zero").enable(["emphasis", "list", "escape", "newline"]);

export const MarkdownText = memo(function MarkdownText({ text }: { text: string }): ReactNode {
  const colors = useColors();
  const listMarker = { marginLeft: 2, marginRight: 8, color: colors.gold };
  return (
    <Markdown
      markdownit={parser}
      style={{
        body: {
          color: colors.foreground,
          fontFamily: FONT_FAMILIES.sans,
          fontSize: 15,
          lineHeight: 22,
        },
        paragraph: { marginTop: 0, marginBottom: 0 },
        strong: { fontFamily: FONT_FAMILIES.semibold, fontWeight: "normal" },
        list_item: { marginTop: 4 },
        bullet_list_icon: listMarker,
        ordered_list_icon: listMarker,
      }}
    >
      {text}
    </Markdown>
  );
});
