import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import type CanvasKitInit from 'canvaskit-wasm';
import { Asset } from 'expo-asset';

import { FONT_FAMILY } from '../mobile/src/styles/tokens';
import { waitForDatabaseFiles } from './standIns/waitForDatabaseFiles';

const interByWeight = {
  400: Inter_400Regular,
  600: Inter_600SemiBold,
  700: Inter_700Bold,
  800: Inter_800ExtraBold,
};

/** A phone build embeds these fonts. */
async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(interByWeight).map(async ([weight, assetModule]) => {
      const source = `url(${Asset.fromModule(assetModule).uri})`;
      document.fonts.add(await new FontFace(FONT_FAMILY, source, { weight }).load());
    }),
  );
}

/** A phone build links Skia. Importing its web loader would break the dev entry's phone bundle. */
async function loadCanvasKit(): Promise<void> {
  await new Promise((onload, onerror) => {
    const script = document.createElement('script');
    document.head.append(Object.assign(script, { src: '/canvaskit.js', onload, onerror }));
  });
  const initializeCanvasKit: typeof CanvasKitInit = Reflect.get(window, 'CanvasKitInit');
  Object.assign(window, {
    CanvasKit: await initializeCanvasKit({ locateFile: (file) => `/${file}` }),
  });
}

function addPreviewStyles(): void {
  const style = document.createElement('style');
  // Text fields draw their own focus border, and phones have no scroll bars that take up width.
  style.textContent = 'input, textarea { outline: none } * { scrollbar-width: none }';
  document.head.append(style);
}

/** Gives the browser what a phone build has built in. */
export async function prepareBrowser(): Promise<void> {
  addPreviewStyles();
  await Promise.all([loadFonts(), loadCanvasKit(), waitForDatabaseFiles()]);
  performance.mark('browserPrepared');
}
