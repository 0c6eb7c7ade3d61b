import {
  closeSheet,
  createMeiJunAndKai,
  createRoom,
  getButton,
  getRoomCard,
  getTile,
  test,
} from './rooms/members';
import { expect, runDevAction } from './support';

const CAMERA_OFF = { isCameraOn: false };

test('acceptance 09: a third user cannot join a room of two', async ({
  openPreview,
  joinBySocket,
}) => {
  const [mei, jun, kai] = await createMeiJunAndKai();
  const room = await createRoom(mei, { capacity: 2 });
  await joinBySocket(room, mei);
  const page = await openPreview(room, kai);
  await joinBySocket(room, jun);

  await getButton(page, 'Join room').click();

  await expect(page.getByRole('alert')).toHaveText(/Room full/);
  await getButton(page, 'Back').click();
  await expect(getRoomCard(page, room)).toContainText('2 / 2');
  await expect(getRoomCard(page, room)).toContainText('Room full');
});

test('rooms: a private room is created, joined by its code and handed over', async ({
  openApp,
}) => {
  const [mei, jun] = await createMeiJunAndKai();
  const options = { path: '/rooms', controls: { deniedPermissions: ['camera' as const] } };
  const host = await openApp({ user: mei, ...options });
  await getButton(host, 'New room').click();
  await host.getByLabel('Title').fill('Just us');
  await host.getByLabel('Topic').fill('Physics');
  await host.getByRole('switch', { name: /Private room/ }).click();
  await getButton(host, 'Create room').click();
  await getButton(host, 'Join room').click();
  await getButton(host, 'Members').click();
  const code = await host.getByText(/^\d{6}$/).innerText();
  await closeSheet(host, 'Members');

  const guest = await openApp({ user: jun, ...options });
  await getButton(guest, 'Join by code').click();
  await guest.getByLabel('Room code').fill(code);
  await getButton(guest, 'Find room').click();
  await getButton(guest, 'Join room').click();
  await expect(getTile(host, 'Jun')).toBeVisible();
  await getButton(host, 'Leave').click();
  await getButton(host, 'Leave room').click();

  await expect(getTile(guest, 'You · Host')).toBeVisible();
  await expect(getTile(guest, 'Mei')).toBeHidden();
});

test('rooms: a late joiner answers a question, and the answer is marked helpful', async ({
  joinRoom,
}) => {
  const [mei, jun] = await createMeiJunAndKai();
  const room = await createRoom(mei);
  const { page: asker } = await joinRoom(room, mei, CAMERA_OFF);
  await getButton(asker, 'Questions and chat').click();
  await asker.getByRole('checkbox', { name: 'Ask as a question' }).click();
  await asker.getByRole('textbox', { name: 'Message' }).fill('Is <b>1 < 2</b>?');
  await getButton(asker, 'Send').click();

  const { page: helper } = await joinRoom(room, jun, CAMERA_OFF);
  await getButton(helper, 'Questions and chat, 1 unread').click();
  await expect(helper.getByText('Is <b>1 < 2</b>?')).toBeVisible();
  await getButton(helper, 'Answer').click();
  await helper.getByRole('textbox', { name: 'Message' }).fill('It is.');
  await getButton(helper, 'Send').click();
  await getButton(asker, 'Mark as helpful').click();

  await expect(helper.getByText('Helpful', { exact: true })).toBeVisible();
});

test("rooms: a member's timer runs on their tile, and ends without leaving", async ({
  joinRoom,
}) => {
  const [mei, jun] = await createMeiJunAndKai();
  const room = await createRoom(mei);
  const { page: observer } = await joinRoom(room, mei, CAMERA_OFF);
  const { page } = await joinRoom(room, jun, CAMERA_OFF);

  await getButton(page, 'Your timer').click();
  await page.getByRole('button', { name: /^Start/ }).click();
  await expect(getTile(observer, 'Jun')).toContainText(/24:\d\d/);
  await runDevAction(page, 'advanceClock', 1500);
  await expect(getTile(observer, 'Jun')).toContainText(/Break 04:\d\d/);
  await runDevAction(page, 'advanceClock', 1800);
  await getButton(page, 'Done').click();

  await expect(getButton(page, 'Leave')).toBeVisible();
  await expect(getTile(observer, 'Jun')).not.toContainText(/\d\d:\d\d/);
});
