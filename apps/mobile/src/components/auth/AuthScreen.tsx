import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { Text } from "@/components/ui/Text";
import { AuthErrorNotice } from "./AuthErrorNotice";

interface AuthScreenProps extends PropsWithChildren {
  title: string;
  description: string;
  error?: unknown;
  footer: ReactNode;
}

/** The layout of a sign-in or sign-up step. */
export function AuthScreen({
  title,
  description,
  error,
  footer,
  children,
}: AuthScreenProps): ReactNode {
  return (
    <Screen header={<StackHeader />} footer={footer}>
      <View className="mb-2 gap-2">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text className="text-muted">{description}</Text>
      </View>
      <AuthErrorNotice error={error} />
      {children}
    </Screen>
  );
}
