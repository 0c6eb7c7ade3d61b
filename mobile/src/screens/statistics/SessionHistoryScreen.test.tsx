import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildSession } from '../../../../dev/testing/rows';
import { seedRows } from '../../../../dev/testing/seedRows';
import { createTestApp } from '../../../../dev/testing/testApp';
import { SessionHistoryScreen } from './SessionHistoryScreen';

// FlashList measures itself in animation frames, which would update state outside `act`.
jest.mock('@shopify/flash-list', () => ({
  FlashList: ({ data, renderItem, keyExtractor }) =>
    data.map((item) =>
      require('react').cloneElement(renderItem({ item }), { key: keyExtractor(item) }),
    ),
}));

const COUNT_UP = { timingMode: 'countup', pomodorosCompleted: 0, todoTitle: 'Essay' };

async function renderHistory(sessions, params) {
  const app = createTestApp();
  await seedRows(app, { sessions });
  await app.render(<SessionHistoryScreen route={{ params }} />);
}

async function openEditor() {
  await renderHistory([buildSession(COUNT_UP)]);
  await userEvent.press(await screen.findByText('Essay'));
}

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

it('marks an abandoned session and its void Pomodoros', async () => {
  await renderHistory([buildSession({ state: 'abandoned', pomodorosVoid: 2 })]);

  expect(await screen.findByText('Abandoned')).toBeOnTheScreen();
  expect(screen.getByText('2 void')).toBeOnTheScreen();
});

it('leaves out sessions after the chosen date', async () => {
  const sessions = [
    buildSession({ todoTitle: 'Later' }),
    buildSession({ todoTitle: 'Earlier', localDate: '2027-01-05' }),
  ];

  await renderHistory(sessions, { endDate: '2027-01-10' });

  expect(await screen.findByText('Earlier')).toBeOnTheScreen();
  expect(screen.queryByText('Later')).toBeNull();
});

it('shows an edited note in the list', async () => {
  await openEditor();

  fireEvent.changeText(screen.getByLabelText('Note'), ' Wrote the outline ');
  await pressButton('Save');

  expect(await screen.findByText('Wrote the outline')).toBeOnTheScreen();
});

it('shortens a count-up to minutes typed in full-width digits', async () => {
  await openEditor();

  fireEvent.changeText(screen.getByLabelText(/^Minutes/), '１０ ');
  await pressButton('Save');

  expect(await screen.findAllByText('10 min')).toHaveLength(2);
});

it.each(['26', '0', '1.5', ''])('refuses "%s" minutes for a 25-minute count-up', async (text) => {
  await openEditor();

  fireEvent.changeText(screen.getByLabelText(/^Minutes/), text);
  await pressButton('Save');

  expect(await screen.findByText(/whole number from 1 to 25/)).toBeOnTheScreen();
});

it('restores a deleted session with Undo', async () => {
  await openEditor();
  await pressButton('Delete session');
  await screen.findByText('No sessions yet');

  await pressButton('Undo');

  expect(await screen.findByText('Essay')).toBeOnTheScreen();
});
