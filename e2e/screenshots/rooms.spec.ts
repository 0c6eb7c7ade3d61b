import { FRECKLED_CHEEK } from '../rooms/fakeCamera';
import { getVideoStats, measureRegion } from '../rooms/mediaProbes';
import {
  closeSheet,
  createMeiJunAndKai,
  createRoom,
  getButton,
  getTile,
  skipWithoutJanus,
  test,
  type SocketMember,
} from '../rooms/members';
import { captureScreen, createUser, expect, runDevAction } from '../support';

const LONGEST_NICKNAME = 'Maximiliana Wolfgang';
const LONGEST_TITLE = 'Wednesday morning maths marathon, camera';
const LONGEST_TOPIC = 'Multivariable calculus, proofs';

function sendEvent({ socket, state }: SocketMember, name: string, fields: object) {
  return socket.emitWithAck(name, { roomId: state.id, ...fields });
}

test('rooms list', async ({ openApp, joinBySocket }) => {
  const [mei, jun, kai] = await createMeiJunAndKai();
  const fullRoom = await createRoom(jun, {
    title: LONGEST_TITLE,
    topic: LONGEST_TOPIC,
    capacity: 2,
  });
  await joinBySocket(fullRoom, kai);
  const page = await openApp({ user: mei, path: '/rooms' });
  await page.getByText(LONGEST_TITLE).first().waitFor();
  await captureScreen(page, 'rooms-list');

  await page.getByRole('radio', { name: 'Partners' }).click();
  await page.getByText('No partners are in a room').waitFor();
  await captureScreen(page, 'rooms-empty');

  await getButton(page, 'New room').click();
  await getButton(page, 'Create room').click();
  await captureScreen(page, 'rooms-create');
  await closeSheet(page, 'New room');

  await getButton(page, 'Join by code').click();
  await page.getByLabel('Room code').fill('000000');
  await getButton(page, 'Find room').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'rooms-code');
  await closeSheet(page, 'Join by code');

  await page.route('**/rooms?*', () => {});
  await page.getByRole('radio', { name: 'My exams' }).click();
  await captureScreen(page, 'rooms-loading');

  await runDevAction(page, 'setOffline', true);
  await page.getByRole('radio', { name: 'Seats free' }).click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'rooms-error');
});

test('room without permissions', async ({ openPreview, joinBySocket }) => {
  const [mei, jun] = await createMeiJunAndKai();
  const room = await createRoom(jun, {
    title: `${LONGEST_TITLE.slice(0, -1)}s`,
    topic: LONGEST_TOPIC,
  });
  const host = await joinBySocket(room, jun);
  const page = await openPreview(room, mei);
  await runDevAction(page, 'setPermissionDenied', 'camera', true);
  await runDevAction(page, 'setPermissionDenied', 'microphone', true);
  await runDevAction(page, 'simulateBackground', 'appSwitched', 1);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'room-preview-denied');

  await getButton(page, 'Join room').click();
  await getTile(page, 'Jun').waitFor();
  await captureScreen(page, 'room-denied');

  await getButton(page, 'Questions and chat').click();
  await captureScreen(page, 'room-discussion-empty');
  await closeSheet(page, 'Questions and chat');

  await runDevAction(page, 'setOffline', true);
  await captureScreen(page, 'room-reconnecting');

  await sendEvent(host, 'room:close', {});
  await runDevAction(page, 'setOffline', false);
  await getButton(page, 'Back to rooms').waitFor();
  await captureScreen(page, 'room-closed');
});

test('study room', async ({ openPreview, joinRoom, joinBySocket }) => {
  skipWithoutJanus();
  const [mei, jun] = await createMeiJunAndKai();
  const room = await createRoom(mei, { title: 'Morning maths, cameras on', capacity: 16 });
  await joinBySocket(room, mei);
  await joinRoom(room, jun);
  const others: SocketMember[] = [];
  const timers = [
    { status: 'focusing', displaySeconds: 3765, isCountingDown: false },
    { status: 'break', displaySeconds: 290, isCountingDown: true },
    { status: 'paused', displaySeconds: 600, isCountingDown: true },
  ];
  for (const [index, nickname] of ['Kai', LONGEST_NICKNAME, '子涵', 'Noor', 'Yu'].entries()) {
    const member = await joinBySocket(room, await createUser({ nickname }));
    await sendEvent(member, 'room:status', { status: { timer: timers[index] } });
    others.push(member);
  }
  const [kai, maximiliana, zihan] = others as [SocketMember, SocketMember, SocketMember];
  await sendEvent(zihan, 'room:message', { kind: 'chat', text: '早上好！今天做两套真题。' });
  const { data: question } = await sendEvent(kai, 'room:message', {
    kind: 'question',
    text: 'Why is the limit of sin x / x equal to 1?',
  });
  const answerFields = { kind: 'answer', parentId: question.id };
  const { data: answer } = await sendEvent(maximiliana, 'room:message', {
    ...answerFields,
    text: 'Squeeze it between cos x and 1.',
  });
  await sendEvent(kai, 'room:helpful', { messageId: answer.id });
  await sendEvent(zihan, 'room:message', { ...answerFields, text: 'Or use the Taylor series.' });

  const page = await openPreview(room, mei);
  await page.getByRole('switch').click();
  await page.frameLocator('iframe').locator('canvas').waitFor({ state: 'attached' });
  await expect
    .poll(async () => (await measureRegion(page, mei, FRECKLED_CHEEK)).mean)
    .toBeGreaterThan(0);
  await captureScreen(page, 'room-preview');
  await page.getByRole('switch').click();

  await getButton(page, 'Join room').click();
  await getButton(page, 'Your timer').click();
  await captureScreen(page, 'room-timer-setup');
  await page.getByRole('button', { name: /^Start/ }).click();
  await expect.poll(async () => (await getVideoStats(page, jun)).frameCount).toBeGreaterThan(0);
  await captureScreen(page, 'room-grid');

  await getTile(page, 'Jun').click();
  await captureScreen(page, 'room-enlarged');
  await getTile(page, 'Jun').click();

  const panels = {
    'room-discussion': 'Questions and chat',
    'room-timer-running': 'Your timer',
    'room-camera': 'Camera and beauty',
    'room-members': 'Members',
  };
  for (const [name, title] of Object.entries(panels)) {
    await page.getByRole('button', { name: title }).click();
    await captureScreen(page, name);
    await closeSheet(page, title);
  }
});
