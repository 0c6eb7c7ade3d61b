import { act } from '@testing-library/react-native';

import { listCallPayloads } from '../../../../dev/testing/partners';
import { createTestApp } from '../../../../dev/testing/testApp';
import { buildTimerSetup } from '../../../../dev/testing/timers';
import { resetTimerStore, sendTimerCommand, startTimer } from '../../store/timerStore';
import { PresenceHost } from './PresenceHost';

beforeEach(resetTimerStore);

async function renderHost() {
  const app = createTestApp();
  await app.render(<PresenceHost />);
  const { clock, realtimeClient } = app.services;
  return {
    realtimeClient,
    start: () => act(() => void startTimer(buildTimerSetup(), 'foreground', clock)),
    end: () => act(() => sendTimerCommand('end', clock)),
    listReports: () => listCallPayloads(app.controls, 'presence:update'),
  };
}

it('reports nothing from a device that has run no timer', async () => {
  const { listReports } = await renderHost();

  expect(listReports()).toEqual([]);
});

it('repeats a running status after a reconnection', async () => {
  const { realtimeClient, start, listReports } = await renderHost();
  start();

  act(() => realtimeClient.disconnect());
  act(() => realtimeClient.connect('token'));

  expect(listReports()).toMatchObject([{ isFocusing: true }, { isFocusing: true }]);
});

it('reports a session that ended while disconnected', async () => {
  const { realtimeClient, start, end, listReports } = await renderHost();
  start();

  act(() => realtimeClient.disconnect());
  end();
  act(() => realtimeClient.connect('token'));

  expect(listReports().at(-1)).toEqual({ isFocusing: false });
});
