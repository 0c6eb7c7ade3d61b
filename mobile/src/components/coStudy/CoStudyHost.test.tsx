import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildCoStudy,
  buildCoStudyMember,
  CO_STUDY_ID,
  LIN,
  listCallPayloads,
  MEI,
} from '../../../../dev/testing/partners';
import { createTestApp } from '../../../../dev/testing/testApp';
import { buildTimerSetup } from '../../../../dev/testing/timers';
import { DEFAULT_PRESET } from '../../domain/focus/presets';
import { ApiError } from '../../services/api/errors';
import { resetTimerStore, sendTimerCommand, startTimer } from '../../store/timerStore';
import { CoStudyHost } from './CoStudyHost';
import { CoStudyInvitations } from './CoStudyInvitations';
import { CoStudyMemberStatuses } from './CoStudyMemberStatuses';

const INVITATION = { coStudyId: CO_STUDY_ID, inviter: MEI, preset: DEFAULT_PRESET };

beforeEach(resetTimerStore);

describe('during a co-study', () => {
  async function renderRunningCoStudy() {
    const app = createTestApp();
    app.api.onGet(/co-studies/).reply(200, buildCoStudy());
    startTimer(buildTimerSetup({ coStudyId: CO_STUDY_ID }), 'foreground', app.services.clock);
    await app.render(
      <>
        <CoStudyMemberStatuses coStudyId={CO_STUDY_ID} />
        <CoStudyHost />
      </>,
    );
    await screen.findByText('Mei');
    return app;
  }

  it('ignores a revision that arrives after a newer one', async () => {
    const { realtimeClient } = (await renderRunningCoStudy()).services;
    const emitStatus = (revision: number, status: 'focusing' | 'paused') => {
      const members = [buildCoStudyMember(MEI, { status }), buildCoStudyMember(LIN)];
      realtimeClient.emitFromServer('costudy:status', buildCoStudy({ revision, members }));
    };

    act(() => {
      emitStatus(3, 'paused');
      emitStatus(2, 'focusing');
    });

    expect(await screen.findByText('paused')).toBeOnTheScreen();
  });

  it('leaves on reconnection if the session ended while disconnected', async () => {
    const { services, controls } = await renderRunningCoStudy();

    act(() => services.realtimeClient.disconnect());
    act(() => sendTimerCommand('end', services.clock));
    act(() => services.realtimeClient.connect('token'));

    expect(listCallPayloads(controls, 'costudy:status').at(-1)).toEqual({
      coStudyId: CO_STUDY_ID,
      status: 'left',
    });
  });

  it('says that the timer runs on if the co-study closed while disconnected', async () => {
    const { services, api } = await renderRunningCoStudy();
    act(() => services.realtimeClient.disconnect());
    api.resetHandlers();
    api.onGet(/co-studies/).reply(200, buildCoStudy({ revision: 5, state: 'closed', members: [] }));
    services.realtimeClient.handleRequest('costudy:join', () => {
      throw new ApiError('co_study_closed', 'Closed');
    });

    act(() => services.realtimeClient.connect('token'));

    expect(await screen.findByText(/Your timer runs on/)).toBeOnTheScreen();
  });
});

describe('an invitation', () => {
  async function receiveInvitation(app = createTestApp()) {
    app.api.onGet('/co-study-invitations').reply(200, { items: [INVITATION] });
    await app.render(
      <>
        <CoStudyInvitations />
        <CoStudyHost />
      </>,
    );
    await screen.findByTestId('co-study-invitations');
    await act(async () => app.services.realtimeClient.emitFromServer('costudy:invite', INVITATION));
    return app;
  }

  it('stays in the list after its banner is dismissed', async () => {
    await receiveInvitation();

    fireEvent.press(await screen.findByRole('button', { name: 'Answer later' }));

    expect(screen.getAllByText('Mei invites you to co-study')).toHaveLength(1);
  });

  it('shows no banner during a session', async () => {
    const app = createTestApp();
    startTimer(buildTimerSetup(), 'foreground', app.services.clock);

    await receiveInvitation(app);

    expect(screen.queryByTestId('invitation-banner')).toBeNull();
  });

  it('disappears when it is withdrawn', async () => {
    const { realtimeClient } = (await receiveInvitation()).services;

    act(() => realtimeClient.emitFromServer('costudy:withdraw', { coStudyId: CO_STUDY_ID }));

    await waitFor(() => expect(screen.queryByText('Mei invites you to co-study')).toBeNull());
  });
});
