import * as SecureStore from 'expo-secure-store';

import { createTokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => items.delete(key)),
  };
});

it('loads the token that an earlier process saved', async () => {
  await createTokenStore().save('saved');

  expect(await createTokenStore().load()).toBe('saved');
});

it('loads null after a clear', async () => {
  const tokenStore = createTokenStore();
  await tokenStore.save('saved');

  await tokenStore.clear();

  expect(await tokenStore.load()).toBeNull();
});

it('keeps the token on this device only', async () => {
  await createTokenStore().save('saved');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'saved', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
