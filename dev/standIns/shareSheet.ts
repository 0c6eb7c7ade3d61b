import type { ShareSheet } from '../../mobile/src/services/device/shareSheet';
import type { DevControls } from '../devControls';
import { describeFile, downloadFile } from './downloadFile';

/** Logs what is shared, and downloads files. */
export function createStandInShareSheet(controls: DevControls): ShareSheet {
  return {
    shareFile(file) {
      controls.recordCall('shareSheet.shareFile', describeFile(file));
      downloadFile(file);
      return Promise.resolve();
    },
    shareMessage(message) {
      controls.recordCall('shareSheet.shareMessage', message);
      return Promise.resolve();
    },
  };
}
