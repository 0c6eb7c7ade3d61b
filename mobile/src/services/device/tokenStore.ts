import * as SecureStore from 'expo-secure-store';

export interface TokenStore {
  load(): Promise<string | null>;
  save(token: string): Promise<void>;
  clear(): Promise<void>;
}

const TOKEN_KEY = 'token';

/** iOS may start the app while the phone is locked. The token never moves to another device. */
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createTokenStore(): TokenStore {
  return {
    load: () => SecureStore.getItemAsync(TOKEN_KEY, options),
    save: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, options),
    clear: () => SecureStore.deleteItemAsync(TOKEN_KEY, options),
  };
}
