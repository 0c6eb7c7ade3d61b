import AsyncStorage from '@react-native-async-storage/async-storage';

import { createPersistOptions } from './queryClient';

const cache = { buster: '1', timestamp: 0, clientState: { queries: [], mutations: [] } };

beforeEach(() => AsyncStorage.clear());

it("stores the cache under the signed-in user's id", async () => {
  await createPersistOptions('lin', () => true).persister.persistClient(cache);

  expect(await AsyncStorage.getAllKeys()).toEqual(['queryCache:lin']);
});

it('drops a write that comes due after the sign-out', async () => {
  await createPersistOptions('lin', () => false).persister.persistClient(cache);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
