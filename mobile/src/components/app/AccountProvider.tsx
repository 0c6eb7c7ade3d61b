import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactElement, type ReactNode } from 'react';

import { createPersistOptions, createQueryClient } from '../../services/api/queryClient';
import { useAuthStore } from '../../store/authStore';
import { LocalDataProvider } from '../sync/LocalDataProvider';
import { SyncHost } from '../sync/SyncHost';

/** Gives each account its own query cache and local data, so that none sees another's. */
export function AccountProvider({ children }: { children: ReactNode }): ReactElement {
  const userId = useAuthStore((state) => state.user?.id);
  if (!userId) return <SignedOutProvider>{children}</SignedOutProvider>;
  return (
    <SignedInProvider key={userId} userId={userId}>
      {children}
    </SignedInProvider>
  );
}

function SignedOutProvider({ children }: { children: ReactNode }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

interface SignedInProviderProps {
  userId: string;
  children: ReactNode;
}

function SignedInProvider({ userId, children }: SignedInProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(userId, () => useAuthStore.getState().user?.id === userId),
  );
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <LocalDataProvider userId={userId}>
        <SyncHost />
        {children}
      </LocalDataProvider>
    </PersistQueryClientProvider>
  );
}
