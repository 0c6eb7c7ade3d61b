import type { DeviceServices } from '../../mobile/src/services/device';
import type { DevControls } from '../devControls';
import { createStandInAppLifecycle } from './appLifecycle';
import { createStandInLocationProvider } from './locationProvider';
import { createStandInMediaPermissions } from './mediaPermissions';
import { createStandInNotifier, type StandInNotifier } from './notifier';
import { createStandInPhotoLibrary } from './photoLibrary';
import { createStandInShareSheet } from './shareSheet';
import { createStandInTokenStore } from './tokenStore';

export interface CommonStandIns extends Pick<
  DeviceServices,
  | 'appLifecycle'
  | 'locationProvider'
  | 'mediaPermissions'
  | 'photoLibrary'
  | 'shareSheet'
  | 'tokenStore'
> {
  notifier: StandInNotifier;
}

/** The services that run in neither a browser nor Jest. */
export function createCommonStandIns(controls: DevControls): CommonStandIns {
  return {
    appLifecycle: createStandInAppLifecycle(controls),
    locationProvider: createStandInLocationProvider(controls),
    mediaPermissions: createStandInMediaPermissions(controls),
    notifier: createStandInNotifier(controls),
    photoLibrary: createStandInPhotoLibrary(controls),
    shareSheet: createStandInShareSheet(controls),
    tokenStore: createStandInTokenStore(),
  };
}
