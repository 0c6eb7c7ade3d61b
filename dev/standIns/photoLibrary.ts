import { pickImages } from '../../mobile/src/services/device/imagePicker';
import type { PhotoLibrary } from '../../mobile/src/services/device/photoLibrary';
import type { DevControls } from '../devControls';
import { describeFile, downloadFile } from './downloadFile';

/** Saves by downloading. Picking is the real code, which opens the browser's file chooser. */
export function createStandInPhotoLibrary(controls: DevControls): PhotoLibrary {
  return {
    saveImage(file) {
      if (!controls.isPermissionGranted('photos')) return Promise.resolve('denied');
      controls.recordCall('photoLibrary.saveImage', describeFile(file));
      downloadFile(file);
      return Promise.resolve('saved');
    },
    pickImages,
    getFormFile: async (uri) => (await fetch(uri)).blob(),
    openSettings() {
      controls.recordCall('photoLibrary.openSettings');
      return Promise.resolve();
    },
  };
}
