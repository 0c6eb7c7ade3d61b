import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRoomSummary } from '../../../../dev/testing/rooms';
import { createTestApp } from '../../../../dev/testing/testApp';
import { RoomsScreen } from './RoomsScreen';

async function renderRooms({ rooms = [], params = undefined, user = {} } = {}) {
  const app = createTestApp();
  app.api.onGet(/^\/rooms/).reply(200, { items: rooms, nextCursor: null });
  app.api.onPost('/rooms').reply(201, buildRoomSummary());
  await app.render(<RoomsScreen route={{ params }} />, { user, routeNames: ['RoomPreview'] });
  return app;
}

async function createRoom(app) {
  fireEvent.press(await screen.findByRole('button', { name: 'Create a room' }));
  fireEvent.changeText(screen.getByLabelText('Title'), ' Early birds ');
  fireEvent.changeText(screen.getByLabelText('Topic'), 'Maths');
  fireEvent.press(screen.getByRole('button', { name: 'Create room' }));
  await waitFor(() => expect(app.navigation.getCurrentRoute().name).toBe('RoomPreview'));
  return JSON.parse(app.api.history.post[0].data);
}

it('offers no Join on a full room', async () => {
  await renderRooms({ rooms: [buildRoomSummary({ memberCount: 2, capacity: 2 })] });

  expect(await screen.findByText('Room full')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Join' })).toBeNull();
});

it('lets a member return to their full room', async () => {
  await renderRooms({ rooms: [buildRoomSummary({ memberCount: 2, capacity: 2, isMember: true })] });

  expect(await screen.findByRole('button', { name: 'Return' })).toBeOnTheScreen();
});

it("tags a room that is created from an exam's empty list", async () => {
  const app = await renderRooms({ params: { examId: 'exam-1' } });

  expect(await createRoom(app)).toEqual({
    title: 'Early birds',
    topic: 'Maths',
    examId: 'exam-1',
    capacity: 8,
    isPrivate: false,
  });
});

it("makes a child's room private by default", async () => {
  const app = await renderRooms({ user: { identity: 'middle' } });

  expect((await createRoom(app)).isPrivate).toBe(true);
});

it('looks up a code typed with full-width digits and a space', async () => {
  const app = await renderRooms();
  app.api.onPost('/rooms/lookup').reply(200, buildRoomSummary());

  fireEvent.press(screen.getByRole('button', { name: 'Join by code' }));
  fireEvent.changeText(screen.getByLabelText('Room code'), '１２３ 456');
  fireEvent.press(screen.getByRole('button', { name: 'Find room' }));

  await waitFor(() => expect(app.navigation.getCurrentRoute().params?.code).toBe('123456'));
});
