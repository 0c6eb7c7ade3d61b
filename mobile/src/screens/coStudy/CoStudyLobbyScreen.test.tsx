import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { buildCoStudy, CO_STUDY_ID, listCallPayloads } from '../../../../dev/testing/partners';
import { createTestApp } from '../../../../dev/testing/testApp';
import { CoStudyHost } from '../../components/coStudy/CoStudyHost';
import { resetTimerStore, useTimerStore } from '../../store/timerStore';
import { CoStudyLobbyScreen } from './CoStudyLobbyScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

beforeEach(resetTimerStore);

async function renderLobby() {
  const app = createTestApp();
  app.api.onGet(/co-studies/).reply(200, buildCoStudy());
  await app.render(
    <>
      <CoStudyLobbyScreen route={{ params: { coStudyId: CO_STUDY_ID } }} />
      <CoStudyHost />
    </>,
    { routeNames: ['Home'] },
  );
  await screen.findByText('Waiting for Mei to start');
  return app;
}

it('copies the code without its space', async () => {
  await renderLobby();

  fireEvent.press(screen.getByRole('button', { name: 'Copy' }));

  await screen.findByText('Code copied');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('071024');
});

it('shares a link that holds the code', async () => {
  const { controls } = await renderLobby();

  fireEvent.press(screen.getByRole('button', { name: 'Share link' }));

  expect(JSON.stringify(listCallPayloads(controls, 'shareSheet.shareMessage'))).toContain(
    'deskmate://co-study/071024',
  );
});

it('delays the common start until the app is in the foreground', async () => {
  const { controls, services, navigation } = await renderLobby();
  act(() => navigation.reset({ routes: [{ name: 'Home' }, navigation.getRootState().routes[0]!] }));
  act(() => controls.store.setState({ backgroundReason: 'appSwitched' }));
  const startedCoStudy = buildCoStudy({ revision: 2, startedAt: '2027-01-11T01:00:00Z' });
  await act(async () => {
    services.realtimeClient.emitFromServer('costudy:status', startedCoStudy);
    await new Promise((resolve) => setTimeout(resolve));
  });
  expect(useTimerStore.getState().activeTimer).toBeNull();

  act(() => controls.store.setState({ backgroundReason: null }));

  await waitFor(() => expect(useTimerStore.getState().activeTimer?.coStudyId).toBe(CO_STUDY_ID));
});

it('leaves the co-study when the lobby closes before the start', async () => {
  const { controls } = await renderLobby();

  await screen.unmountAsync();

  expect(listCallPayloads(controls, 'costudy:status')).toEqual([
    { coStudyId: CO_STUDY_ID, status: 'left' },
  ]);
});
