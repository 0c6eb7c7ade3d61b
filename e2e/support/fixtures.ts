import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import type { DevControlsState } from '../../dev/devControls';
import { API_URL_KEY, DEV_CONTROLS_KEY, TOKEN_KEY } from '../../dev/storageKeys';
import type { TestUser } from './api';

interface OpenAppOptions {
  /** Starts signed in as this user, and otherwise signed out. */
  user?: TestUser;
  /** A deep link's path, such as `/todos`. */
  path?: string;
  /** The time that the app and, for its requests, the server start at. It runs on from there. */
  time?: string;
  controls?: Partial<DevControlsState>;
  context?: BrowserContextOptions;
  /** Runs before the app loads, to add routes or throttling. */
  prepare?: (page: Page) => Promise<unknown>;
}

/** Opens the app on a new device: a browser context with its own storage. */
export type OpenApp = (options?: OpenAppOptions) => Promise<Page>;

/** Messages that come from the browser or a library, not from the app. */
const PREVIEW_MESSAGE_PATTERNS = [
  // Chromium logs every refused or failed request, and its use of software rendering.
  /^(Failed to load resource|WebSocket connection to)/,
  /GL Driver|WebGL/,
  // Paper animates with React Native's native driver, which a browser lacks.
  /`useNativeDriver` is not supported/,
  // TenTap's prebuilt editor page registers its list item once for each kind of list.
  /^\[tiptap warn\]: Duplicate extension names found: \['listItem'\]/,
];

function buildLocalStorage({ user, time, controls }: OpenAppOptions): Record<string, string> {
  const offsetMs = time ? Date.parse(time) - Date.now() : 0;
  return {
    [API_URL_KEY]: String(process.env.E2E_API_URL),
    [DEV_CONTROLS_KEY]: JSON.stringify({
      wallOffsetMs: offsetMs,
      serverOffsetMs: offsetMs,
      ...controls,
    }),
    ...(user && {
      [TOKEN_KEY]: user.token,
      auth: JSON.stringify({ version: 1, state: { user: user.user } }),
    }),
  };
}

export const test = base.extend<{ openApp: OpenApp }>({
  /** Fails the test if the app throws, or logs an error or a warning. */
  openApp: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];

    await use(async (options = {}) => {
      const origin = String(process.env.E2E_PREVIEW_URL);
      const localStorage = Object.entries(buildLocalStorage(options)).map(([name, value]) => ({
        name,
        value,
      }));
      const context = await browser.newContext({
        baseURL: origin,
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
        ...options.context,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
      page.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (
          isProblem &&
          !PREVIEW_MESSAGE_PATTERNS.some((pattern) => pattern.test(message.text()))
        ) {
          problems.push(message.text());
        }
      });
      await options.prepare?.(page);
      await page.goto(options.path ?? '/');
      await page.waitForFunction(() => 'deskmateDev' in globalThis);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(problems, 'browser console').toEqual([]);
  },
});

export { expect };
