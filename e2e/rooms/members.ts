import { expect, type Locator, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { io, type Socket } from 'socket.io-client';
import which from 'which';

import type { RoomCreate, RoomState, RoomSummary } from '../../mobile/src/services/api/generated';
import { callApi, createUser, test as appTest, type TestUser } from '../support';
import { writeFakeCameraVideo } from './fakeCamera';
import { installMediaProbes } from './mediaProbes';

export interface Member {
  user: TestUser;
  page: Page;
}

/** A member without an app: a socket that has joined the room. */
export interface SocketMember {
  user: TestUser;
  socket: Socket;
  state: RoomState;
}

interface JoinOptions {
  isCameraOn?: boolean;
}

interface RoomFixtures {
  /** Opens the app on a new device, at the room's preview. */
  openPreview(room: RoomSummary, user: TestUser): Promise<Page>;
  joinRoom(room: RoomSummary, user: TestUser, options?: JoinOptions): Promise<Member>;
  joinBySocket(room: RoomSummary, user: TestUser): Promise<SocketMember>;
}

export const test = appTest.extend<RoomFixtures>({
  launchOptions: [
    async ({ launchOptions }, use, { project, workerIndex }) => {
      const videoPath = path.join(project.outputDir, `camera-${workerIndex}.y4m`);
      await mkdir(project.outputDir, { recursive: true });
      await writeFakeCameraVideo(videoPath);
      await use({
        ...launchOptions,
        args: [
          ...(launchOptions.args ?? []),
          `--use-file-for-fake-video-capture=${videoPath}`,
          '--allow-loopback-in-peer-connection',
          '--enable-unsafe-swiftshader',
          '--autoplay-policy=no-user-gesture-required',
        ],
      });
    },
    { scope: 'worker' },
  ],

  openPreview: ({ openApp }, use) =>
    use(async (room, user) => {
      const page = await openApp({ user, path: '/rooms', prepare: installMediaProbes });
      await getRoomCard(page, room)
        .getByRole('button', { name: /Join|Return/ })
        .click();
      return page;
    }),

  joinRoom: ({ openPreview }, use) =>
    use(async (room, user, { isCameraOn = true } = {}) => {
      const page = await openPreview(room, user);
      if (!isCameraOn) await getButton(page, 'Turn camera off').click();
      await getButton(page, 'Join room').click();
      await expect(getButton(page, 'Leave')).toBeVisible();
      return { user, page };
    }),

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
  joinBySocket: async ({}, use) => {
    const sockets: Socket[] = [];
    await use(async (room, user) => {
      const socket = io(process.env.E2E_API_URL, {
        transports: ['websocket'],
        auth: { token: user.token },
        forceNew: true,
      });
      sockets.push(socket);
      const reply = await socket.emitWithAck('room:join', { roomId: room.id });
      expect(reply).toMatchObject({ ok: true });
      return { user, socket, state: reply.data };
    });
    sockets.forEach((socket) => socket.disconnect());
  },
});

/** Skips the file's tests where Janus is not installed. In CI they run, and so fail. */
export function skipWithoutJanus(): void {
  const hasJanus = which.sync('janus', { nothrow: true }) !== null;
  test.skip(!hasJanus && !process.env.CI, 'Video tests need the `janus` executable on PATH');
}

export function createRoom(host: TestUser, fields: Partial<RoomCreate> = {}): Promise<RoomSummary> {
  const title = `Room ${randomUUID().slice(0, 8)}`;
  return callApi('POST', '/rooms', {
    as: host,
    body: { title, topic: 'Maths', capacity: 8, ...fields },
  });
}

export async function createMeiJunAndKai(): Promise<[TestUser, TestUser, TestUser]> {
  return Promise.all([
    createUser({ nickname: 'Mei' }),
    createUser({ nickname: 'Jun' }),
    createUser({ nickname: 'Kai' }),
  ]);
}

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getRoomCard(page: Page, room: Pick<RoomSummary, 'title'>): Locator {
  return page.getByRole('group', { name: room.title });
}

export function getTile(page: Page, nickname: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${nickname}.*, microphone`) });
}

export async function closeSheet(page: Page, title: string): Promise<void> {
  await getButton(page.getByRole('dialog', { name: title }), 'Close').click();
}
