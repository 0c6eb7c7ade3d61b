import * as Location from 'expo-location';

import { createLocationProvider } from './locationProvider';

jest.mock('expo-location', () => ({
  Accuracy: { Lowest: 1 },
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const SHANGHAI = { latitude: 31.23, longitude: 121.47 };
const position = { coords: SHANGHAI } as Location.LocationObject;
const location = jest.mocked(Location);
const provider = createLocationProvider({ runWithSystemDialog: (task) => task() });

function setPermission(granted: boolean) {
  location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted,
  } as Location.LocationPermissionResponse);
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermission(true);
  location.getLastKnownPositionAsync.mockResolvedValue(null);
});

it('returns the last known position without starting a new reading', async () => {
  location.getLastKnownPositionAsync.mockResolvedValue(position);

  expect(await provider.getCoarseLocation()).toEqual({ status: 'found', coordinates: SHANGHAI });
  expect(location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it('reads a new position at the lowest accuracy', async () => {
  location.getCurrentPositionAsync.mockResolvedValue(position);

  expect(await provider.getCoarseLocation()).toEqual({ status: 'found', coordinates: SHANGHAI });
  expect(location.getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: 1 });
});

it('reports a denied permission', async () => {
  setPermission(false);

  expect(await provider.getCoarseLocation()).toEqual({ status: 'denied' });
});

it('reports unavailable when location services are off', async () => {
  location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await provider.getCoarseLocation()).toEqual({ status: 'unavailable' });
});
