import type { Profile } from '../../services/api/generated';
import { showErrorToast } from '../../store/toastStore';
import { useCurrentUser } from '../auth/useCurrentUser';
import { useUpdateProfile } from './useUpdateProfile';

type SettingName = 'dailyGoalMinutes' | 'hideFromRankings' | 'hidePresence';

/** Shows a new value at once. If saving fails, the stored value returns and a toast says why. */
export function useProfileSetting<Name extends SettingName>(
  name: Name,
): [Profile[Name], (value: Profile[Name]) => void] {
  const user = useCurrentUser();
  const { mutate, isPending, variables } = useUpdateProfile();
  const shownUser = isPending ? ({ ...user, ...variables } as Profile) : user;
  return [shownUser[name], (value) => mutate({ [name]: value }, { onError: showErrorToast })];
}
