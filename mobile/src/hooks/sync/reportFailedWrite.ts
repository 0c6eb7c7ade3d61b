import { t } from 'i18next';

import { showToast } from '../../store/toastStore';

/** Waits for a local write, and returns whether it was stored. A failure is shown in a toast. */
export async function reportFailedWrite(write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch {
    showToast(t('sync.saveFailed'));
    return false;
  }
}
