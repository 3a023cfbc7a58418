import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useServices } from "@/contexts/ServicesProvider";
import { parseEmailLink } from "@/lib/auth/email-link";

function PasteLinkSheet({ onClose }: { onClose(): void }): ReactNode {
  const { clipboard } = useServices();
  const [text, setText] = useState("");
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const params = parseEmailLink(text);

  function openLink(): void {
    setWasSubmitted(true);
    if (!params) return;
    onClose();
    router.push({ pathname: "/verify", params });
  }

  return (
    <BottomSheet
      visible
      title="Paste your link"
      onClose={onClose}
      footer={<Button label="Continue" onPress={openLink} className="flex-1" />}
    >
      <Text className="text-muted">Copy the link from the email we sent, then paste it here.</Text>
      <TextField
        label="Link"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        onSubmitEditing={openLink}
        error={wasSubmitted && !params ? "That isn’t a Corkwell link. Copy all of it." : undefined}
        trailing={
          <IconButton
            icon="content-paste"
            label="Paste from clipboard"
            color="primary"
            onPress={async () => setText(await clipboard.readText())}
            className="-mr-3"
          />
        }
      />
    </BottomSheet>
  );
}

export function PasteLinkButton({ variant }: Pick<ButtonProps, "variant">): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button
        variant={variant}
        icon="link-variant"
        label="Paste a link"
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && <PasteLinkSheet onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}
