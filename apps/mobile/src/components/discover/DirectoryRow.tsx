import { router, type Href } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { Text } from "@/components/ui/Text";

/** Below this window width, in units of the text size, the text takes the space of `leading`. */
const MIN_WIDTH_FOR_LEADING = 340;

interface DirectoryRowProps extends PropsWithChildren {
  href: Href;
  leading: ReactNode;
  title: string;
  detail?: string;
}

/** A row that opens `href`. `children` are controls outside its touch target. */
export function DirectoryRow({
  href,
  leading,
  title,
  detail,
  children,
}: DirectoryRowProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return (
    <View className="flex-row items-center">
      <Pressable
        role="button"
        onPress={() => router.push(href)}
        className="min-h-11 flex-1 flex-row items-center gap-3 pr-2 active:opacity-60"
      >
        {width / fontScale >= MIN_WIDTH_FOR_LEADING && leading}
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </View>
      </Pressable>
      {children}
    </View>
  );
}
