import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStore } from '../../mobile/src/services/device/tokenStore';
import { TOKEN_KEY } from '../storageKeys';

export function createStandInTokenStore(): TokenStore {
  return {
    load: () => AsyncStorage.getItem(TOKEN_KEY),
    save: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
    clear: () => AsyncStorage.removeItem(TOKEN_KEY),
  };
}
