import { renderAsync, screen } from '@testing-library/react-native';

import { createTestApp } from '../../dev/testing/testApp';
import { buildProfile } from '../../dev/testing/testServices';
import { App } from './App';
import { saveSignIn } from './store/authStore';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: () => 'deskmate:///',
  getInitialURL: async () => null,
}));

// Fake timers keep the query cache's timeouts from outliving the test.
beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

it('opens the screen of the notification that launched it', async () => {
  const { services, api } = createTestApp();
  api.onAny().reply(() => new Promise(() => {}));
  await saveSignIn(services, { token: 'token', user: buildProfile() });
  jest.spyOn(services.notifier, 'takeLaunchUrl').mockReturnValue('deskmate://todos');

  await renderAsync(<App services={services} />);

  expect(await screen.findByRole('tab', { name: 'To-dos', selected: true })).toBeOnTheScreen();
});
