import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { DeviceServices } from '../mobile/src/services/device';
import { usePreferencesStore, type Preferences } from '../mobile/src/store/preferencesStore';
import { createDevActions, type DevActions } from './devActions';
import { createDevControls, type DevControls } from './devControls';
import { applyDevControls } from './simulatedDevice';
import { API_URL_KEY, DEV_CONTROLS_KEY } from './storageKeys';

export interface DevEnvironment {
  services: DeviceServices;
  controls: DevControls;
  actions: DevActions;
  setPreferences(preferences: Partial<Preferences>): void;
}

declare global {
  /** Lets Playwright and the browser console drive the dev entry. */
  var deskmateDev: DevEnvironment;
}

/** The dev server runs on Metro's host. Playwright stores its own server's address. */
async function getApiUrl(): Promise<string> {
  const configuredUrl =
    (await AsyncStorage.getItem(API_URL_KEY)) || process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl;
  const host =
    Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${host}:${Constants.expoConfig?.extra?.apiPort}`;
}

/** The simulated clock, connection and permissions survive a reload, which stands for a restart. */
async function loadDevControls(): Promise<DevControls> {
  const savedState = await AsyncStorage.getItem(DEV_CONTROLS_KEY);
  const controls = createDevControls(JSON.parse(savedState ?? '{}'));
  controls.store.subscribe((state) => {
    const stateToSave = { ...state, calls: [], backgroundReason: null };
    void AsyncStorage.setItem(DEV_CONTROLS_KEY, JSON.stringify(stateToSave));
  });
  return controls;
}

async function createPlatformServices(
  apiUrl: string,
  controls: DevControls,
): Promise<DeviceServices> {
  // Each side imports packages that throw on the other, so only one is loaded.
  if (Platform.OS === 'web') {
    return (await import('./browserServices')).createBrowserServices(apiUrl, controls);
  }
  return (await import('../mobile/src/services/device')).createDeviceServices(apiUrl);
}

export async function createDevEnvironment(): Promise<DevEnvironment> {
  const controls = await loadDevControls();
  const platformServices = await createPlatformServices(await getApiUrl(), controls);
  globalThis.deskmateDev = {
    services: applyDevControls(platformServices, controls),
    controls,
    actions: createDevActions(controls),
    setPreferences: usePreferencesStore.setState,
  };
  return globalThis.deskmateDev;
}
