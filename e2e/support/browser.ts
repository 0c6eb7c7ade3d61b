import type { LaunchOptions } from '@playwright/test';
import which from 'which';

export const TIME_ZONE = 'Asia/Shanghai';
export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--disable-quic', '--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
} satisfies LaunchOptions;
