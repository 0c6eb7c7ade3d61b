import * as Linking from 'expo-linking';

import type { Notifier } from '../services/device/notifier';
import { useAuthStore } from '../store/authStore';

/** The part of React Navigation's `linking` option that supplies URLs. */
export interface LinkSource {
  getInitialURL(): Promise<string | null>;
  subscribe(openUrl: (url: string) => void): () => void;
}

function canOpenLinks(): boolean {
  return useAuthStore.getState().user?.isProfileComplete === true;
}

/**
 * Supplies deep links and notification taps, each once. One that arrives before the profile is
 * complete becomes the initial URL of the next navigator, so the source must outlive navigators.
 */
export function createLinkSource(notifier: Notifier): LinkSource {
  let hasReadLaunchUrl = false;
  let pendingUrl: string | null = null;

  return {
    async getInitialURL() {
      if (!hasReadLaunchUrl) {
        hasReadLaunchUrl = true;
        pendingUrl = notifier.takeLaunchUrl() ?? (await Linking.getInitialURL());
      }
      if (!canOpenLinks()) return null;
      const url = pendingUrl;
      pendingUrl = null;
      return url;
    },
    subscribe(openUrl) {
      function handleUrl(url: string): void {
        if (canOpenLinks()) openUrl(url);
        else pendingUrl = url;
      }
      const linkSubscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
      const unsubscribeFromTaps = notifier.subscribeToTaps(handleUrl);
      return () => {
        linkSubscription.remove();
        unsubscribeFromTaps();
      };
    },
  };
}
