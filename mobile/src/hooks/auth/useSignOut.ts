import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { signOut } from '../../services/api/generated';
import { useServices } from '../../services/ServicesContext';
import { clearSignIn } from '../../store/authStore';

const REVOKE_TIMEOUT_MS = 3000;

/** Revokes the token if the server can be reached, and signs this device out in any case. */
export function useSignOut(): UseMutationResult<unknown, Error, void> {
  const services = useServices();
  return useMutation({
    mutationFn: () => signOut({ timeout: REVOKE_TIMEOUT_MS }),
    onSettled: () => clearSignIn(services),
  });
}
