import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';

import { buildCheckInStatus, buildExam } from '../../../../dev/testing/exams';
import { createTestApp } from '../../../../dev/testing/testApp';
import { buildProfile } from '../../../../dev/testing/testServices';
import { App } from '../../App';
import { clearSignIn } from '../../store/authStore';

const SLEEP_ID = 'reminder:sleep:2027-01-11';
const EXAM_ID = 'reminder:exam:2027-06-06';

// The query cache's own timers would otherwise keep Jest's process alive.
jest.useFakeTimers();
jest.mock('expo-linking', () => ({
  createURL: () => 'deskmate://',
  getInitialURL: async () => null,
  addEventListener: () => ({ remove: () => {} }),
}));

/** Starts the whole app, since its navigator is what opens a tapped notification's link. */
async function startSignedInApp() {
  const { api, services } = createTestApp();
  api.onGet(/\/check-ins\/status/).reply(200, buildCheckInStatus());
  api.onGet(/\/exams\/pinned/).reply(200, { exam: buildExam() });
  await services.tokenStore.save('token');
  await AsyncStorage.setItem(
    'auth',
    JSON.stringify({ version: 1, state: { user: buildProfile() } }),
  );
  await renderAsync(<App services={services} />);
  await waitFor(async () => expect(await services.notifier.getPendingIds()).toContain(EXAM_ID));
  return services;
}

it('opens the Sleep tab when the sleep reminder is tapped', async () => {
  const { notifier } = await startSignedInApp();

  act(() => notifier.tapNotification(SLEEP_ID));

  expect(await screen.findByRole('tab', { name: 'Sleep', selected: true })).toBeOnTheScreen();
});

it('leaves no reminder pending after sign-out', async () => {
  const services = await startSignedInApp();

  await act(() => clearSignIn(services));

  expect(await services.notifier.getPendingIds()).toEqual([]);
});
