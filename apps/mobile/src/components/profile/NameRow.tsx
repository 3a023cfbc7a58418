import { displayNameSchema } from "@corkwell/schemas/accounts";
import { revalidateLogic } from "@tanstack/react-form";
import { useState, type ReactNode } from "react";
import { AuthErrorNotice } from "@/components/auth/AuthErrorNotice";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { useUpdateUser, useUser } from "@/hooks/use-account";
import { useAppForm } from "@/hooks/use-app-form";
import { NAME_FIELD_PROPS } from "@/lib/auth/messages";

function NameSheet({ onClose }: { onClose(): void }): ReactNode {
  const { displayName } = useUser();
  const userUpdate = useUpdateUser();
  const form = useAppForm({
    defaultValues: { displayName },
    validationLogic: revalidateLogic(),
    onSubmit: ({ value }) => userUpdate.mutate(value, { onSuccess: onClose }),
  });
  return (
    <BottomSheet
      visible
      title="Change your name"
      onClose={onClose}
      footer={
        <Button
          label="Save"
          loading={userUpdate.isPending}
          onPress={form.handleSubmit}
          className="flex-1"
        />
      }
    >
      <AuthErrorNotice error={userUpdate.error} />
      <form.AppField name="displayName" validators={{ onDynamic: displayNameSchema }}>
        {(field) => (
          <field.TextField
            {...NAME_FIELD_PROPS}
            autoFocus
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
    </BottomSheet>
  );
}

export function NameRow(): ReactNode {
  const { displayName } = useUser();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon="account-outline"
        title="Name"
        value={displayName}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <NameSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
