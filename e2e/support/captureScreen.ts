import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import { ROOT_DIRECTORY } from '../../dev/launcher/paths';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from './browser';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const SHEET_GAP = 12;
const LAYOUT_DELAY_MS = 250;

const DEFAULT_PREFERENCES = { theme: 'light', language: 'en' } as const;
const PREFERENCE_VARIANTS = [
  DEFAULT_PREFERENCES,
  { theme: 'dark', language: 'en' },
  { theme: 'light', language: 'zh' },
  { theme: 'dark', language: 'zh' },
] as const;

type PreferenceVariant = (typeof PREFERENCE_VARIANTS)[number];

async function applyPreferences(page: Page, preferences: PreferenceVariant): Promise<void> {
  await page.evaluate((variant) => {
    document.documentElement.lang = variant.language === 'zh' ? 'zh-Hans' : 'en';
    deskmateDev.setPreferences(variant);
  }, preferences);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

async function checkAccessibility(page: Page, name: string): Promise<void> {
  // A phone scrolls by touch and by screen reader gestures, without keyboard focus.
  const scan = new AxeBuilder({ page }).disableRules('scrollable-region-focusable');
  const { violations } = await scan.analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}

/** The preview has no text size setting, so this enlarges the rendered text as `Text` would. */
async function captureLargeText(page: Page): Promise<Buffer> {
  const restoreText = await page.evaluateHandle(() => {
    const texts = Array.from(
      document.querySelectorAll<HTMLElement>('[dir=auto]:not([aria-hidden], [aria-hidden] > *)'),
      (element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const { cssText } = element.style;
        return { element, cssText, size: parseFloat(fontSize), height: parseFloat(lineHeight) };
      },
    );
    for (const { element, size, height } of texts) {
      const scale = size >= 25 ? 1.15 : 1.3;
      element.style.fontSize = `${size * scale}px`;
      element.style.lineHeight = `${height * scale}px`;
    }
    return () => texts.forEach(({ element, cssText }) => (element.style.cssText = cssText));
  });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const image = await page.screenshot();
  await restoreText.evaluate((restore) => restore());
  return image;
}

/**
 * Writes screenshots/<name>.png: the current screen in both themes and languages, on a regular and
 * a small phone, and once with 130% text. It also scans the screen with axe, in both themes.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const images = [];
  for (const [rowIndex, viewport] of [PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT].entries()) {
    await page.setViewportSize(viewport);
    for (const [columnIndex, variant] of PREFERENCE_VARIANTS.entries()) {
      await applyPreferences(page, variant);
      images.push({
        input: await page.screenshot(),
        left: columnIndex * (PHONE_VIEWPORT.width + SHEET_GAP),
        top: rowIndex * (PHONE_VIEWPORT.height + SHEET_GAP),
      });
      if (rowIndex === 0 && variant.language === 'en') {
        await checkAccessibility(page, `${name} (${variant.theme})`);
      }
    }
  }
  await page.setViewportSize(PHONE_VIEWPORT);
  await applyPreferences(page, DEFAULT_PREFERENCES);

  const lastColumnLeft = PREFERENCE_VARIANTS.length * (PHONE_VIEWPORT.width + SHEET_GAP);
  images.push({ input: await captureLargeText(page), left: lastColumnLeft, top: 0 });

  const width = lastColumnLeft + PHONE_VIEWPORT.width;
  const height = PHONE_VIEWPORT.height + SHEET_GAP + SMALL_PHONE_VIEWPORT.height;
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp({ create: { width, height, channels: 3, background: '#8A8A99' } })
    .composite(images)
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}
