import * as Linking from 'expo-linking';

import { useAuthStore } from '../store/authStore';
import { createLinkSource } from './linkSource';

jest.mock('expo-linking', () => ({ getInitialURL: jest.fn(), addEventListener: jest.fn() }));

const INVITATION_URL = 'deskmate://co-study/123456';
const notifier = { takeLaunchUrl: () => null, subscribeToTaps: jest.fn() };

function completeProfile() {
  useAuthStore.setState({ user: { isProfileComplete: true } });
}

function receiveUrl(url) {
  const [, handleEvent] = Linking.addEventListener.mock.lastCall;
  handleEvent({ url });
}

beforeEach(() => {
  useAuthStore.setState({ user: null });
  Linking.getInitialURL.mockResolvedValue(null);
});

it('supplies the launch link to the first navigator only', async () => {
  Linking.getInitialURL.mockResolvedValue(INVITATION_URL);
  completeProfile();
  const source = createLinkSource(notifier);

  expect(await source.getInitialURL()).toBe(INVITATION_URL);
  expect(await source.getInitialURL()).toBeNull();
});

it('opens a link at once when the profile is complete', () => {
  completeProfile();
  const openUrl = jest.fn();
  createLinkSource(notifier).subscribe(openUrl);

  receiveUrl(INVITATION_URL);

  expect(openUrl).toHaveBeenCalledWith(INVITATION_URL);
});

it('keeps a link that arrives while signed out until the profile is complete', async () => {
  const source = createLinkSource(notifier);
  await source.getInitialURL();
  source.subscribe(jest.fn());

  receiveUrl(INVITATION_URL);

  expect(await source.getInitialURL()).toBeNull();
  completeProfile();
  expect(await source.getInitialURL()).toBe(INVITATION_URL);
});
