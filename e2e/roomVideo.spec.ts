import type { Page } from '@playwright/test';

import { EYE, FRECKLED_CHEEK, WALL, type Region } from './rooms/fakeCamera';
import { countLiveDeviceTracks, getVideoStats, measureRegion, sumStats } from './rooms/mediaProbes';
import {
  closeSheet,
  createMeiJunAndKai,
  createRoom,
  getButton,
  getTile,
  skipWithoutJanus,
  test as roomTest,
  type Member,
} from './rooms/members';
import { callApi, expect as baseExpect, runDevAction } from './support';

const expect = baseExpect.configure({ timeout: 60_000 });

/** Jun's camera is on in every test. The others' stay off unless a test needs them, to save CPU. */
const test = roomTest.extend<{ members: { host: Member; jun: Member; kai: Member } }>({
  members: async ({ joinRoom }, use) => {
    const [mei, jun, kai] = await createMeiJunAndKai();
    const room = await createRoom(mei);
    await use({
      host: await joinRoom(room, mei, { isCameraOn: false }),
      kai: await joinRoom(room, kai, { isCameraOn: false }),
      jun: await joinRoom(room, jun),
    });
  },
});

// One after another: they need much CPU, and one of them restarts the shared Janus.
test.describe.configure({ mode: 'default', timeout: 240_000 });
skipWithoutJanus();

async function expectIncrease(readCounter: () => Promise<number>, amount: number) {
  const start = await readCounter();
  await expect.poll(readCounter).toBeGreaterThanOrEqual(start + amount);
}

function expectFrames(receiver: Member, sender: Member) {
  return expectIncrease(
    async () => (await getVideoStats(receiver.page, sender.user)).frameCount,
    4,
  );
}

async function enlargeTo720p(receiver: Member, sender: Member) {
  await getTile(receiver.page, sender.user.user.nickname).click();
  await expect
    .poll(async () => (await getVideoStats(receiver.page, sender.user)).size)
    .toBe('1280×720');
}

async function moderateJun(host: Member, action: string) {
  await getButton(host.page, 'Members').click();
  await host.page.getByRole('dialog').getByRole('button', { name: /Jun/ }).click();
  await getButton(host.page, action).click();
}

/** Makes the member's app ignore moderation, so that only the media server can enforce it. */
function ignoreAppCommands({ page }: Member) {
  return page.locator('iframe[name=room-page]').evaluate((iframe: HTMLIFrameElement) => {
    iframe.contentWindow!.postMessage = () => {};
  });
}

/** Returns a function that waits until "Reconnecting" has appeared, however briefly, and gone. */
async function watchReconnection(page: Page) {
  const watcher = await page.evaluateHandle(() => {
    const result = { wasShown: false };
    new MutationObserver(() => {
      result.wasShown ||= document.body.textContent.includes('Reconnecting');
    }).observe(document.body, { childList: true, subtree: true, characterData: true });
    return result;
  });
  return async () => {
    await expect.poll(() => watcher.evaluate(({ wasShown }) => wasShown)).toBe(true);
    await expect(page.getByText('Reconnecting')).toBeHidden();
  };
}

test('room video: frames arrive between all three members', async ({ members }) => {
  const { host, jun, kai } = members;

  await getButton(host.page, 'Turn camera on').click();
  await getButton(kai.page, 'Turn camera on').click();

  const everyone = [host, jun, kai];
  await Promise.all(
    everyone.flatMap((receiver) =>
      everyone
        .filter((sender) => sender !== receiver)
        .map((sender) => expectFrames(receiver, sender)),
    ),
  );
});

test('room video: an enlarged tile reaches 1280×720 while a grid tile stays small', async ({
  members: { host, jun, kai },
}) => {
  await enlargeTo720p(host, jun);

  await expect.poll(async () => (await getVideoStats(kai.page, jun.user)).size).toBe('640×360');
});

test('room video: the filter smooths only skin, and keeps edges, in what a peer receives', async ({
  members: { host, jun },
}) => {
  const measureReceived = async (region: Region) =>
    (await measureRegion(host.page, jun.user, region)).deviation;
  const measureWall = async () => (await measureRegion(host.page, jun.user, WALL)).mean;
  await enlargeTo720p(host, jun);
  await expect.poll(() => measureReceived(FRECKLED_CHEEK)).toBeGreaterThan(8);
  const cheek = await measureReceived(FRECKLED_CHEEK);
  const eye = await measureReceived(EYE);
  const wall = await measureWall();

  await getButton(jun.page, 'Camera and beauty').click();
  await jun.page.getByRole('switch', { name: /Beauty filter/ }).click();
  await expect(async () => {
    expect(await measureReceived(FRECKLED_CHEEK)).toBeLessThan(cheek * 0.75);
    expect(await measureReceived(EYE)).toBeGreaterThan(eye * 0.9);
    expect(Math.abs((await measureWall()) - wall)).toBeLessThan(5);
    expect((await getVideoStats(host.page, jun.user)).size).toBe('1280×720');
  }).toPass({ timeout: 90_000 });
});

test("room video: a host's mute stops audio at the media server", async ({
  members: { host, jun, kai },
}) => {
  const countReceived = () =>
    sumStats(kai.page, { type: 'inbound-rtp', kind: 'audio' }, 'packetsReceived');
  const countSent = () =>
    sumStats(jun.page, { type: 'outbound-rtp', kind: 'audio' }, 'packetsSent');
  await getButton(jun.page, 'Turn microphone on').click();
  await expectIncrease(countReceived, 10);
  await ignoreAppCommands(jun);

  await moderateJun(host, 'Mute');

  await expect(async () => {
    const receivedCount = await countReceived();
    await expectIncrease(countSent, 30);
    expect(await countReceived()).toBe(receivedCount);
  }).toPass({ timeout: 60_000 });
  await closeSheet(host.page, 'Members');
  await expectFrames(host, jun);
});

test("room video: a removed member's media stops", async ({ members: { host, jun, kai } }) => {
  const countVideoPackets = () =>
    sumStats(kai.page, { type: 'inbound-rtp', kind: 'video' }, 'packetsReceived');
  const countAudioPackets = () =>
    sumStats(kai.page, { type: 'inbound-rtp', kind: 'audio' }, 'packetsReceived');
  await getButton(host.page, 'Turn microphone on').click();
  await expectFrames(kai, jun);

  await moderateJun(host, 'Remove from room');
  await getButton(host.page, 'Remove').click();

  await expect(jun.page.getByText('The host removed you')).toBeVisible();
  await expect.poll(() => countLiveDeviceTracks(jun.page)).toBe(0);
  await expect(async () => {
    const videoPacketCount = await countVideoPackets();
    await expectIncrease(countAudioPackets, 30);
    expect(await countVideoPackets()).toBe(videoPacketCount);
  }).toPass({ timeout: 60_000 });
});

test('room video: recovers from each kind of interruption', async ({ members: { jun, kai } }) => {
  const interruptions = {
    'a dropped socket': async () => {
      await runDevAction(jun.page, 'setOffline', true);
      await expect(getTile(kai.page, 'Jun')).toContainText('Away');
      await runDevAction(jun.page, 'setOffline', false);
    },
    'a failed peer connection': () => jun.page.evaluate(() => peerConnections.at(-2)?.close()),
    'a restart of Janus': () => callApi('POST', '/dev/janus/restart'),
  };
  await expectFrames(kai, jun);

  for (const [name, interrupt] of Object.entries(interruptions)) {
    await test.step(name, async () => {
      const waitForReconnection = await watchReconnection(jun.page);
      await interrupt();
      await waitForReconnection();
      await expect(() => expectFrames(kai, jun)).toPass({ timeout: 90_000 });
    });
  }
});

test('room video: the camera is released in the background and on leaving', async ({
  joinRoom,
}) => {
  const [mei] = await createMeiJunAndKai();
  const { page } = await joinRoom(await createRoom(mei), mei);
  const expectLiveTracks = (count: number) =>
    expect.poll(() => countLiveDeviceTracks(page)).toBe(count);
  await expectLiveTracks(1);

  await page.evaluate(() =>
    deskmateDev.controls.store.setState({ backgroundReason: 'appSwitched' }),
  );
  await expectLiveTracks(0);
  await page.evaluate(() => deskmateDev.controls.store.setState({ backgroundReason: null }));
  await expectLiveTracks(1);
  await getButton(page, 'Leave').click();
  await expectLiveTracks(0);
});
