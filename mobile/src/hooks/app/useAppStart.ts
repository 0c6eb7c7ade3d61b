import Ionicons from '@expo/vector-icons/Ionicons';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { getLocales } from 'expo-localization';
import { changeLanguage } from 'i18next';
import { useEffect, useState } from 'react';

import { initializeI18n, type Language } from '../../locales/i18n';
import { configureApiClient } from '../../services/api/client';
import type { DeviceServices } from '../../services/device';
import { restoreSignIn } from '../../store/authStore';
import { usePreferencesStore } from '../../store/preferencesStore';

function getPreferredLanguage(): Language {
  const { language } = usePreferencesStore.getState();
  if (language !== 'system') return language;
  return getLocales()[0]?.languageCode === 'zh' ? 'zh' : 'en';
}

async function startApp(services: DeviceServices): Promise<void> {
  configureApiClient(services.apiUrl);
  onlineManager.setEventListener(services.connectivity.subscribe);
  focusManager.setEventListener((setFocused) =>
    services.appLifecycle.subscribe((state) => setFocused(state === 'foreground')),
  );
  // A store that cannot be read leaves its defaults, such as signed out, rather than no app.
  await Promise.allSettled([
    usePreferencesStore.persist.rehydrate(),
    restoreSignIn(services),
    loadFonts(Ionicons.font),
  ]);
  initializeI18n(getPreferredLanguage());
}

/** Loads what the first screen needs, none of it from the network. Returns true when done. */
export function useAppStart(services: DeviceServices): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    void startApp(services).then(() => setIsReady(true));
  }, [services]);
  useEffect(() => {
    if (!isReady) return;
    return usePreferencesStore.subscribe(() => void changeLanguage(getPreferredLanguage()));
  }, [isReady]);
  return isReady;
}
