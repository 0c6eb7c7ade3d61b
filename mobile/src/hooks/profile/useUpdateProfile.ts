import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { updateProfile, type Profile, type ProfileUpdate } from '../../services/api/generated';
import { getProfileQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';
import { setCurrentUser } from '../../store/authStore';

/** Saves the given profile fields. On success `useCurrentUser` returns the new profile. */
export function useUpdateProfile(): UseMutationResult<Profile, Error, ProfileUpdate> {
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: 'profile' },
    mutationFn: async (body) => (await updateProfile({ body })).data,
    onSuccess: async (profile) => {
      await queryClient.cancelQueries({ queryKey: getProfileQueryKey() });
      queryClient.setQueryData(getProfileQueryKey(), profile);
      setCurrentUser(profile);
    },
  });
}
