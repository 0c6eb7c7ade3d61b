import type { LocationProvider } from '../../mobile/src/services/device/locationProvider';
import type { DevControls } from '../devControls';

const SHANGHAI = { latitude: 31.2, longitude: 121.5 };

/** Reports a position in Shanghai, unless the location permission is denied in `controls`. */
export function createStandInLocationProvider(controls: DevControls): LocationProvider {
  return {
    getCoarseLocation() {
      controls.recordCall('locationProvider.getCoarseLocation');
      return Promise.resolve(
        controls.isPermissionGranted('location')
          ? { status: 'found', coordinates: SHANGHAI }
          : { status: 'denied' },
      );
    },
  };
}
