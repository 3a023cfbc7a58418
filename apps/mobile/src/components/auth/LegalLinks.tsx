import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { useLegalPages } from "@/hooks/use-legal-pages";

/** `children` are further links in the same row. */
export function LegalLinks({ children }: PropsWithChildren): ReactNode {
  const openLegalPage = useLegalPages();
  return (
    <View className="flex-row flex-wrap justify-center">
      {children}
      <Button
        variant="text"
        size="small"
        label="Terms of use"
        onPress={() => openLegalPage("terms")}
      />
      <Button
        variant="text"
        size="small"
        label="Privacy notice"
        onPress={() => openLegalPage("privacy")}
      />
    </View>
  );
}
