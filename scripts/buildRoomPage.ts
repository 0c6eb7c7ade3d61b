/** Builds mobile/room-page into one self-contained HTML file, which the app ships as an asset. */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { buildSync } from 'esbuild';

const pageDirectory = join(__dirname, '../mobile/room-page');
const outputDirectory = join(pageDirectory, 'dist');

const { outputFiles } = buildSync({
  entryPoints: [join(pageDirectory, 'main.ts')],
  bundle: true,
  minify: true,
  write: false,
  target: ['safari16.4', 'chrome100'],
  // CanvasKit's loader requires these under Node only.
  external: ['fs', 'path'],
});
const script = outputFiles.map((file) => file.text).join('');
const wasm = gzipSync(readFileSync(require.resolve('canvaskit-wasm/bin/canvaskit.wasm')));

// Replacer functions keep `$` in the script from being read as a replacement pattern.
const html = readFileSync(join(pageDirectory, 'index.html'), 'utf8')
  .replace('CANVASKIT_WASM_GZIP_BASE64', () => wasm.toString('base64'))
  .replace('MAIN_SCRIPT', () => script);

mkdirSync(outputDirectory, { recursive: true });
writeFileSync(join(outputDirectory, 'roomPage.html'), html);
