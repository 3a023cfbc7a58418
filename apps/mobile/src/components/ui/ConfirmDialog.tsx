import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { Button } from "./Button";
import { Text } from "./Text";

const MAX_HEIGHT_FRACTION = 0.8;

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer(isConfirmed: boolean): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  destructive = false,
  onAnswer,
}: ConfirmDialogProps): ReactNode {
  // Not a percentage: on iOS it would resolve against a Paper wrapper that fits the content.
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;

  return (
    <Portal>
      <Modal
        visible
        onDismiss={() => onAnswer(false)}
        overlayAccessibilityLabel="Dismiss"
        contentContainerStyle={{ margin: 24, borderRadius: 28 }}
      >
        <View
          role="alertdialog"
          className="gap-5 rounded-[28px] border border-divider bg-surface p-6"
          style={{ maxHeight }}
        >
          <ScrollView
            alwaysBounceVertical={false}
            className="grow-0"
            contentContainerClassName="gap-3"
          >
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text className="text-muted">{message}</Text>
          </ScrollView>
          <View className="flex-row flex-wrap justify-end gap-2">
            <Button variant="text" label={cancelLabel} onPress={() => onAnswer(false)} />
            <Button
              variant={destructive ? "danger" : "primary"}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
              className="max-w-full px-5"
            />
          </View>
        </View>
      </Modal>
    </Portal>
  );
}
