import { renderClip, SAMPLE_RATE, type Filter, type Random } from './signal';

/** Exactly 1,500 AAC frames of 1,024 samples, so that the encoder appends no silence. */
export const LOOP_SECONDS = 48;

/** Left and right channels. Every operation here is circular, so a track has no loop point. */
export type Track = [Float32Array, Float32Array];

export function createTrack(seconds = LOOP_SECONDS): Track {
  return [new Float32Array(seconds * SAMPLE_RATE), new Float32Array(seconds * SAMPLE_RATE)];
}

function addToChannel(channel: Float32Array, clip: Float32Array, time: number, gain: number): void {
  const offset = Math.round(time * SAMPLE_RATE);
  clip.forEach((sample, clipIndex) => {
    const index = (offset + clipIndex) % channel.length;
    channel[index] = (channel[index] ?? 0) + sample * gain;
  });
}

/** Adds `clip` at `time` seconds. `pan` is from 0 (left) to 1 (right). */
export function addClip(
  [left, right]: Track,
  clip: Float32Array,
  { time, gain, pan }: { time: number; gain: number; pan: number },
): void {
  addToChannel(left, clip, time, gain * Math.cos((pan * Math.PI) / 2));
  addToChannel(right, clip, time, gain * Math.sin((pan * Math.PI) / 2));
}

/** The first pass is discarded: it leaves the filter in the state that the loop's end produces. */
function filterCircularly(samples: Float32Array, filter: Filter): Float32Array {
  samples.forEach(filter);
  return samples.map(filter);
}

export function filterTrack([left, right]: Track, createChannelFilter: () => Filter): Track {
  return [
    filterCircularly(left, createChannelFilter()),
    filterCircularly(right, createChannelFilter()),
  ];
}

/** Adds independent filtered noise to each channel. `getGain` must be periodic in the loop. */
export function addNoise(
  track: Track,
  random: Random,
  createChannelFilter: () => Filter,
  getGain: (time: number) => number,
): void {
  for (const channel of track) {
    const noise = filterCircularly(
      renderClip(LOOP_SECONDS, () => random(-1, 1)),
      createChannelFilter(),
    );
    const shapedNoise = noise.map((sample, index) => sample * getGain(index / SAMPLE_RATE));
    addToChannel(channel, shapedNoise, 0, 1);
  }
}

/** Returns one random start time in each of `count` equal parts of the loop. */
export function getEventTimes(random: Random, count: number): number[] {
  return Array.from(
    { length: count },
    (_, index) => ((index + random(0, 1)) * LOOP_SECONDS) / count,
  );
}

/** A sine from -1 to 1 with `cycleCount` periods in the loop. */
export function getModulation(time: number, cycleCount: number): number {
  return Math.sin((2 * Math.PI * cycleCount * time) / LOOP_SECONDS);
}
