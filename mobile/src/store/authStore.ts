import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { authorizeRequests } from '../services/api/client';
import type { Profile, SignInResponse } from '../services/api/generated';
import { getQueryCacheKey } from '../services/api/queryClient';
import type { DeviceServices } from '../services/device';

type AuthServices = Pick<DeviceServices, 'tokenStore' | 'notifier'>;

interface AuthState {
  /** Null while signed out. It is stored only in the `TokenStore`. */
  token: string | null;
  /** Persisted, so that the app starts without a connection. */
  user: Profile | null;
  /** True after the server refused the token, until the next sign-in. */
  wasTokenRefused: boolean;
}

export const useAuthStore = create<AuthState>()(
  persist((): AuthState => ({ token: null, user: null, wasTokenRefused: false }), {
    name: 'auth',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ user }) => ({ user }),
    skipHydration: true,
  }),
);

let stopAuthorizing: (() => void) | undefined;

function activateAccount(services: AuthServices, { token, user }: SignInResponse): void {
  stopAuthorizing?.();
  stopAuthorizing = authorizeRequests(token, () => {
    if (useAuthStore.getState().token !== token) return;
    void clearSignIn(services, { wasTokenRefused: true });
  });
  useAuthStore.setState({ token, user, wasTokenRefused: false });
}

/** Needs both the token and the profile, since the iOS keychain outlives an uninstall. */
export async function restoreSignIn(services: AuthServices): Promise<void> {
  const [token] = await Promise.all([services.tokenStore.load(), useAuthStore.persist.rehydrate()]);
  const { user } = useAuthStore.getState();
  if (token && user) activateAccount(services, { token, user });
  else useAuthStore.setState({ token: null, user: null });
}

export async function saveSignIn(services: AuthServices, response: SignInResponse): Promise<void> {
  await services.tokenStore.save(response.token);
  activateAccount(services, response);
}

/** Signs this device out. The account's to-dos, sessions and unsynced changes stay on it. */
export async function clearSignIn(
  { tokenStore, notifier }: AuthServices,
  { wasTokenRefused = false } = {},
): Promise<void> {
  const { user } = useAuthStore.getState();
  stopAuthorizing?.();
  useAuthStore.setState({ token: null, user: null, wasTokenRefused });
  await tokenStore.clear();
  if (user) await AsyncStorage.removeItem(getQueryCacheKey(user.id));
  const notificationIds = await notifier.getPendingIds();
  await Promise.all(notificationIds.map((id) => notifier.cancel(id)));
}

/** Ignores a reply that arrives after its account has signed out. */
export function setCurrentUser(user: Profile): void {
  if (useAuthStore.getState().user?.id === user.id) useAuthStore.setState({ user });
}
