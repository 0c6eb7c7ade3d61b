import type { CardRenderer } from './renderCard';

/** Skia is imported here on first use, so that the app's start does not pay for it. */
export async function loadCardRenderer(fallbackFonts: readonly number[]): Promise<CardRenderer> {
  const { createCardRenderer } = await import('./renderCard');
  return createCardRenderer(fallbackFonts);
}
