import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../dev/launcher/paths';
import { expect, getMedian, test } from './support';

const WINDOW_MS = 10;

/** Decodes a bundled sound in Chromium, and returns the RMS level in dB of each 10 ms window. */
async function measureLevels(page: Page, name: string) {
  const file = await readFile(path.join(ROOT_DIRECTORY, `mobile/assets/sounds/${name}.m4a`));
  return page.evaluate(
    async ({ base64, windowMs }) => {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      const audio = await new OfflineAudioContext(2, 1, 32_000).decodeAudioData(bytes.buffer);
      const samples = audio.getChannelData(0);
      const windowLength = (audio.sampleRate * windowMs) / 1000;
      return Array.from({ length: Math.ceil(samples.length / windowLength) }, (_, index) => {
        const windowSamples = samples.subarray(index * windowLength, (index + 1) * windowLength);
        const energy = windowSamples.reduce((sum, sample) => sum + sample ** 2, 0);
        return 10 * Math.log10(energy / windowSamples.length);
      });
    },
    { base64: file.toString('base64'), windowMs: WINDOW_MS },
  );
}

for (const noise of ['rain', 'cafe', 'forest', 'waves', 'library']) {
  test(`the ${noise} loop lasts 48 s and has no gap at its loop point`, async ({ page }) => {
    const levels = await measureLevels(page, noise);

    const levelsAtLoopPoint = [...levels.slice(-10), ...levels.slice(0, 10)];
    expect(levels.length * WINDOW_MS).toBe(48_000);
    expect(Math.min(...levelsAtLoopPoint)).toBeGreaterThan(getMedian(levels) - 12);
  });
}
