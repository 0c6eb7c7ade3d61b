import type { Profile } from '../../services/api/generated';
import { useAuthStore } from '../../store/authStore';

/** Returns the signed-in user's profile, which is also available offline. */
export function useCurrentUser(): Profile {
  const user = useAuthStore((state) => state.user);
  if (!user) throw new Error('useCurrentUser requires a signed-in user');
  return user;
}
