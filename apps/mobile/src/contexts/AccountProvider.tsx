import type { User } from "@corkwell/schemas/accounts";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { createContext, useState, type PropsWithChildren, type ReactNode } from "react";
import { useRequiredContext } from "@/hooks/use-required-context";
import { createApiClient, type ApiClient } from "@/lib/api/client";
import { createPersistOptions, createQueryClient } from "@/lib/api/query-client";
import type { KeyValueStorage } from "@/lib/device/storage";
import { createAccountStorage, type AccountStorage } from "@/lib/session/account-storage";
import { useServices } from "./ServicesProvider";
import { useSessionStore } from "./SessionProvider";

interface AccountScope {
  /** The user as stored with the session. `useUser` returns the current values. */
  initialUser: User;
  api: ApiClient;
  storage: AccountStorage;
  /** The number of unsent edits, by reporting component. */
  unsentEditCounts: Map<string, number>;
}

const AccountScopeContext = createContext<AccountScope | null>(null);

/** Provides the API client, storage and query cache of `user`. Mount it with `key={user.id}`. */
export function AccountProvider({ user, children }: PropsWithChildren<{ user: User }>): ReactNode {
  const { transport, uploads, storage } = useServices();
  const sessionStore = useSessionStore();
  const [scope] = useState<AccountScope>(() => ({
    initialUser: user,
    api: createApiClient({ userId: user.id, transport, sessionStore, uploads }),
    storage: createAccountStorage(storage, user.id),
    unsentEditCounts: new Map(),
  }));
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(scope.storage));
  const [isCacheRestored, setIsCacheRestored] = useState(false);

  return (
    <AccountScopeContext value={scope}>
      <PersistQueryClientProvider
        client={queryClient}
        persistOptions={persistOptions}
        onSuccess={() => setIsCacheRestored(true)}
        onError={() => setIsCacheRestored(true)}
      >
        {isCacheRestored && children}
      </PersistQueryClientProvider>
    </AccountScopeContext>
  );
}

export function useAccountScope(): AccountScope {
  return useRequiredContext(AccountScopeContext, "AccountProvider");
}

export function useApi(): ApiClient {
  return useAccountScope().api;
}

/** Returns storage that is cleared at sign-out and kept when the session expires. */
export function useAccountStorage(): KeyValueStorage {
  return useAccountScope().storage;
}
