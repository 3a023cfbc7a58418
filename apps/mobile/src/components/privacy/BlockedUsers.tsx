import type { Person } from "@corkwell/schemas/common";
import type { ReactNode } from "react";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { QueryState } from "@/components/ui/QueryState";
import { SkeletonList } from "@/components/ui/Skeleton";
import { useBlockedUsers } from "@/hooks/use-community";
import { useBlockMutation } from "@/hooks/use-community-mutations";

function BlockedUserRow({ person }: { person: Person }): ReactNode {
  const mutation = useBlockMutation(person);
  return (
    <ListRow
      leading={<Avatar name={person.displayName} />}
      title={person.displayName}
      trailing={
        <Button
          label="Unblock"
          accessibilityLabel={`Unblock ${person.displayName}`}
          variant="outlined"
          size="small"
          loading={mutation.isPending}
          onPress={() => mutation.mutate(false)}
        />
      }
    />
  );
}

export function BlockedUsers(): ReactNode {
  const query = useBlockedUsers();
  return (
    <QueryState query={query} skeleton={<SkeletonList rowCount={1} />}>
      {(people) => (
        <ListGroup title="Blocked people">
          {people.map((person) => (
            <BlockedUserRow key={person.id} person={person} />
          ))}
          {people.length === 0 && (
            <ListRow
              icon="account-cancel-outline"
              title="No one is blocked"
              description="You can block or report someone from their profile."
            />
          )}
        </ListGroup>
      )}
    </QueryState>
  );
}
