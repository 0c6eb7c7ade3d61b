/** Synthesises the noise loops and the chime into mobile/assets/sounds. Needs ffmpeg on PATH. */
import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { renderCafe, renderChime, renderLibrary } from './indoorSounds';
import { renderForest, renderRain, renderWaves } from './natureSounds';
import { createRandom, SAMPLE_RATE, type Random } from './signal';
import type { Track } from './track';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../mobile/assets/sounds');
const LOOP_LOUDNESS_LUFS = -22;
const CHIME_LOUDNESS_LUFS = -16;
const SEED = 1;

const LOOP_RENDERERS: Record<string, (random: Random) => Track> = {
  rain: renderRain,
  cafe: renderCafe,
  forest: renderForest,
  waves: renderWaves,
  library: renderLibrary,
};

/** Pipes `track` through ffmpeg and returns its log. */
function runFfmpeg([left, right]: Track, outputArguments: string[]): string {
  const interleaved = new Float32Array(left.length * 2).map(
    (_, index) => (index % 2 === 0 ? left : right)[index >> 1] ?? 0,
  );
  const inputArguments = ['-f', 'f32le', '-ar', `${SAMPLE_RATE}`, '-ac', '2', '-i', '-'];
  const result = spawnSync('ffmpeg', ['-y', ...inputArguments, ...outputArguments], {
    input: new Uint8Array(interleaved.buffer),
    encoding: 'utf8',
  });
  if (result.status !== 0) throw new Error(`ffmpeg failed: ${result.error ?? result.stderr}`);
  return result.stderr;
}

function measureLoudness(track: Track): number {
  const log = runFfmpeg(track, ['-af', 'ebur128', '-f', 'null', '-']);
  const match = /Integrated loudness:\s+I:\s+(\S+) LUFS/.exec(log);
  if (!match) throw new Error(`ffmpeg reported no integrated loudness: ${log}`);
  return Number(match[1]);
}

function writeSound(name: string, track: Track, loudnessLufs: number): void {
  const gainDb = loudnessLufs - measureLoudness(track);
  const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.m4a`);
  const encoderArguments = ['-c:a', 'aac', '-b:a', '64k', '-bitexact', '-movflags', '+faststart'];
  runFfmpeg(track, ['-af', `volume=${gainDb}dB`, ...encoderArguments, outputPath]);
  console.log(`Wrote ${outputPath}`);
}

for (const [name, renderLoop] of Object.entries(LOOP_RENDERERS)) {
  writeSound(name, renderLoop(createRandom(SEED)), LOOP_LOUDNESS_LUFS);
}
writeSound('chime', renderChime(), CHIME_LOUDNESS_LUFS);
