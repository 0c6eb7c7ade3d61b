import { cpSync } from 'node:fs';
import path from 'node:path';

import { DEV_DIRECTORY } from './paths';

// Expo serves dev/public at the preview's root, where browserSetup.ts loads these files.
for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
  const sourcePath = require.resolve(`canvaskit-wasm/bin/full/${fileName}`);
  cpSync(sourcePath, path.join(DEV_DIRECTORY, 'public', fileName));
}
