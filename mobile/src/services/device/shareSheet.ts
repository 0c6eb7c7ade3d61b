import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { AppLifecycle } from './appLifecycle';
import { writeCacheFile, type OutputFile } from './cacheFile';

/** Neither method reports whether the user chose a target or dismissed the sheet. */
export interface ShareSheet {
  shareFile(file: OutputFile): Promise<void>;
  shareMessage(message: string): Promise<void>;
}

export function createShareSheet(
  appLifecycle: Pick<AppLifecycle, 'runWithSystemDialog'>,
): ShareSheet {
  return {
    async shareFile(file) {
      const uri = writeCacheFile(file);
      await appLifecycle.runWithSystemDialog(() => shareAsync(uri, { mimeType: file.mimeType }));
    },
    async shareMessage(message) {
      await appLifecycle.runWithSystemDialog(() => Share.share({ message }));
    },
  };
}
