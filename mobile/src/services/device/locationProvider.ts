import * as Location from 'expo-location';

import type { Coordinates } from '../../domain/schools/coordinates';

export type LocationResult =
  { status: 'found'; coordinates: Coordinates } | { status: 'denied' } | { status: 'unavailable' };

export interface LocationProvider {
  /** Asks for permission if needed, so call it only in response to a tap. */
  getCoarseLocation(): Promise<LocationResult>;
}

interface SystemDialogRunner {
  runWithSystemDialog<Result>(task: () => Promise<Result>): Promise<Result>;
}

const MAX_POSITION_AGE_MS = 60 * 60 * 1000;

async function readCoordinates(): Promise<Coordinates> {
  const position =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Lowest }));
  return { latitude: position.coords.latitude, longitude: position.coords.longitude };
}

async function requestLocation(): Promise<LocationResult> {
  const permission = await Location.requestForegroundPermissionsAsync();
  if (!permission.granted) {
    return { status: 'denied' };
  }
  try {
    return { status: 'found', coordinates: await readCoordinates() };
  } catch {
    // expo-location rejects when location services are off or no position can be determined.
    return { status: 'unavailable' };
  }
}

export function createLocationProvider(appLifecycle: SystemDialogRunner): LocationProvider {
  return {
    // Android can show a second dialog, to enable location services, while reading the position.
    getCoarseLocation: () => appLifecycle.runWithSystemDialog(requestLocation),
  };
}
