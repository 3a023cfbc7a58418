import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useUser } from "@/hooks/use-account";
import { Avatar } from "./Avatar";
import { Text } from "./Text";

interface TabHeaderProps {
  title: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
}

export function TabHeader({ title, subtitle, actions }: TabHeaderProps): ReactNode {
  const { displayName } = useUser();
  return (
    <View className="flex-row items-center gap-1 pb-2 pl-4 pr-3 pt-3">
      <View className="flex-1">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {typeof subtitle === "string" ? (
          <Text variant="secondary" maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {actions}
      <Pressable
        role="button"
        aria-label="Profile"
        onPress={() => router.navigate("/profile")}
        className="h-11 w-11 items-center justify-center active:opacity-70"
      >
        <Avatar name={displayName} size={36} />
      </Pressable>
    </View>
  );
}
