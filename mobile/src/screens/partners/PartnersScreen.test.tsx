import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMatch, JUN, LIN, MEI } from '../../../../dev/testing/partners';
import { createTestApp } from '../../../../dev/testing/testApp';
import { TEST_START_TIME } from '../../../../dev/testing/testServices';
import { PresenceHost } from '../../components/presence/PresenceHost';
import { PartnersScreen } from './PartnersScreen';

function createPartnersApp(matches = [buildMatch()]) {
  const app = createTestApp();
  app.api.onGet(/^\/partners(\/matches)?(\?|$)/).reply(200, { items: matches, nextCursor: null });
  app.api.onGet('/presence').reply(200, { items: [] });
  return app;
}

function buildScreen(tab: 'match' | 'presence' | 'leaderboard') {
  return (
    <>
      <PartnersScreen route={{ params: { tab } }} />
      <PresenceHost />
    </>
  );
}

describe('Match', () => {
  it('shows the score with only the shared reasons', async () => {
    const app = createPartnersApp([
      buildMatch({ score: 5, isSameSchool: true, interests: ['law', 'art'] }),
    ]);

    await app.render(buildScreen('match'), { user: { interests: ['law', 'music'] } });

    expect(await screen.findByTestId(`match-${MEI.id}`)).toHaveTextContent(
      /Match 5Grade 12Same schoolLaw$/,
    );
  });

  it('keeps Follow and says why when following fails', async () => {
    const app = createPartnersApp();
    app.api.onPut().reply(409, { code: 'follow_limit', message: 'Limit' });
    await app.render(buildScreen('match'));

    fireEvent.press(await screen.findByRole('button', { name: 'Follow Mei' }));

    expect(await screen.findByText('You can follow up to 500 partners.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Follow Mei' })).toBeOnTheScreen();
  });

  it('requests matches with the chosen filter', async () => {
    const app = createPartnersApp();
    await app.render(buildScreen('match'));

    fireEvent.press(screen.getByRole('button', { name: 'Interest' }));
    fireEvent.press(await screen.findByRole('radio', { name: 'Law' }));

    await waitFor(() => expect(JSON.stringify(app.api.history.get.at(-1))).toContain('law'));
  });

  it('offers a retry when the server is unreachable', async () => {
    const app = createTestApp();
    app.api.onGet().networkError();

    await app.render(buildScreen('match'));

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('Studying now', () => {
  it("shows a partner's status when its event arrives", async () => {
    const app = createPartnersApp();
    await app.render(buildScreen('presence'));
    await screen.findByText('Nobody is studying right now');

    const since = new Date(TEST_START_TIME - 18 * 60_000).toISOString();
    act(() =>
      app.services.realtimeClient.emitFromServer('presence:update', {
        user: MEI,
        status: 'in_room',
        since,
      }),
    );

    await screen.findByText('1 partner studying now');
    expect(screen.getByTestId('studying-now')).toHaveTextContent(/MeiIn a room for 18 min/);
  });
});

describe('Leaderboard', () => {
  it('pins the own rank of a learner below the top entries', async () => {
    const app = createPartnersApp();
    const items = Array.from({ length: 10 }, (_, index) => ({
      rank: index + 1,
      user: { ...JUN, id: `${JUN.id}${index}` },
      value: 600 - index,
    }));
    const ownEntry = { rank: 240, user: LIN, value: 65 };
    app.api.onGet(/leaderboards/).reply(200, { items, ownEntry, resetsAt: '2027-01-18T00:00:00Z' });

    await app.render(buildScreen('leaderboard'));

    expect(
      await screen.findByRole('button', { name: 'Rank 240, You, 1 h 05 min' }),
    ).toBeOnTheScreen();
  });
});
