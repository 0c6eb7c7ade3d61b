import type {
  GrantedDevices,
  MediaPermissions,
} from '../../mobile/src/services/device/mediaPermissions';
import type { DevControls } from '../devControls';

/** Grants the camera and the microphone, unless they are denied in `controls`. */
export function createStandInMediaPermissions(controls: DevControls): MediaPermissions {
  const getGranted = async (): Promise<GrantedDevices> => ({
    camera: controls.isPermissionGranted('camera'),
    microphone: controls.isPermissionGranted('microphone'),
  });
  return {
    request: getGranted,
    getGranted,
    openSettings: async () => controls.recordCall('mediaPermissions.openSettings'),
  };
}
