import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useConfirm } from "@/contexts/ConfirmProvider";
import { useCellarSync } from "@/hooks/use-cellar";
import { useCellarCommand } from "@/hooks/use-cellar-command";
import { useRefusalFix } from "@/hooks/use-refusal-fix";
import { describeOperation, describeRefusal, listTypedValues } from "@/lib/cellar/queue-text";
import { formatDay, joinDetails } from "@/lib/cellar/wine-text";
import { openPaywall } from "@/lib/navigation";
import type { Refusal } from "@/lib/sync/refusals";

export function RefusalCard({ refusal }: { refusal: Refusal }): ReactNode {
  const { retryEntries, discardEntries } = useCellarSync();
  const runCommand = useCellarCommand();
  const confirm = useConfirm();
  const fix = useRefusalFix(refusal);
  const { cause, entries } = refusal;
  const typedValues = listTypedValues(refusal);

  async function discardChange(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Discard this change?",
      message: "It is saved only on this phone.",
      confirmLabel: "Discard change",
      destructive: true,
    });
    if (isConfirmed) await discardEntries(entries);
  }

  return (
    <Card className="gap-3 pb-2">
      <View>
        <Text variant="subheading">{cause.subjectName}</Text>
        <Text variant="secondary">
          {joinDetails(describeOperation(cause.operation), formatDay(cause.createdAt))}
        </Text>
      </View>
      <Notice
        tone="error"
        message={describeRefusal(refusal)}
        actionLabel={cause.errorCode === "bottle_limit_reached" ? "See plans" : undefined}
        onAction={() => openPaywall("bottle_limit_reached")}
      />
      {typedValues.length > 0 && (
        <View className="gap-1">
          {typedValues.map(({ label, text }) => (
            <View key={label} className="flex-row gap-3">
              <Text variant="secondary" className="w-1/4">
                {label}
              </Text>
              <Text selectable variant="secondary" className="flex-1 text-foreground">
                {text}
              </Text>
            </View>
          ))}
        </View>
      )}
      <View className="gap-1">
        {fix && (
          <Button
            size="small"
            label={fix.label}
            onPress={() => runCommand(async () => fix.applyFix())}
          />
        )}
        <View className="flex-row">
          <Button
            variant="text"
            size="small"
            icon="refresh"
            label="Try again"
            onPress={() => runCommand(() => retryEntries(entries))}
            className="flex-1"
          />
          <Button
            variant="text"
            size="small"
            icon="trash-can-outline"
            label="Discard"
            onPress={() => runCommand(discardChange)}
            className="flex-1"
          />
        </View>
      </View>
    </Card>
  );
}
