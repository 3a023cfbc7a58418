import type { ReactNode } from "react";
import { View } from "react-native";
import { mergeClassNames } from "@/lib/class-names";
import { Text } from "./Text";

interface AvatarProps {
  name: string;
  size?: number;
  className?: string;
}

export function Avatar({ name, size = 40, className }: AvatarProps): ReactNode {
  const [initial = ""] = Array.from(name.trim());
  return (
    <View
      aria-hidden
      className={mergeClassNames(
        "items-center justify-center rounded-full bg-primary-container",
        className,
      )}
      style={{ width: size, height: size }}
    >
      <Text
        variant="strong"
        allowFontScaling={false}
        className="text-on-primary-container"
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
