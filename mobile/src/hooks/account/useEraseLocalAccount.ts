import AsyncStorage from '@react-native-async-storage/async-storage';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import { useLocalData } from '../../services/sync/LocalDataContext';
import { clearSignIn } from '../../store/authStore';
import { showToast } from '../../store/toastStore';

/**
 * Returns a function that signs out and removes all that this device holds of a deleted account:
 * its database, and every AsyncStorage key that contains its id. It is safe to call twice.
 */
export function useEraseLocalAccount(): () => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const { userId, storage } = useLocalData();

  return async () => {
    try {
      await clearSignIn(services);
      await storage.erase();
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes(userId));
      await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
      showToast(t('account.deletion.done'));
    } catch {
      showToast(t('account.deletion.localCopyRemains'));
    }
  };
}
