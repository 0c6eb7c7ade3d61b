export const SAMPLE_RATE = 32_000;

/** Returns a uniformly distributed number in [min, max). */
export type Random = (min: number, max: number) => number;
/** Processes one sample at a time, and keeps its own state between calls. */
export type Filter = (sample: number) => number;

/** A seeded linear congruential generator, so that every run writes the same sounds. */
export function createRandom(seed: number): Random {
  let state = seed;
  return (min, max) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return min + (state / 2 ** 32) * (max - min);
  };
}

/** Samples `getSample(time)` for `seconds`, with `time` in seconds. */
export function renderClip(seconds: number, getSample: (time: number) => number): Float32Array {
  return new Float32Array(Math.round(seconds * SAMPLE_RATE)).map((_, index) =>
    getSample(index / SAMPLE_RATE),
  );
}

/** Returns a sine oscillator that takes its frequency in hertz at each sample. */
export function createOscillator(): (frequency: number) => number {
  let phase = 0;
  return (frequency) => {
    phase += (2 * Math.PI * frequency) / SAMPLE_RATE;
    return Math.sin(phase);
  };
}

/** A second-order state-variable filter. The band-pass has unity gain at `frequency`. */
export function createFilter(
  type: 'lowPass' | 'bandPass' | 'highPass',
  frequency: number,
  quality = Math.SQRT1_2,
): Filter {
  const gain = Math.tan((Math.PI * frequency) / SAMPLE_RATE);
  const damping = 1 / quality;
  let bandState = 0;
  let lowState = 0;
  return (sample) => {
    const high = (sample - (damping + gain) * bandState - lowState) / (1 + gain * (gain + damping));
    const band = gain * high + bandState;
    const low = gain * band + lowState;
    bandState = gain * high + band;
    lowState = gain * band + low;
    if (type === 'bandPass') return band * damping;
    return type === 'lowPass' ? low : high;
  };
}

export function chainFilters(...filters: Filter[]): Filter {
  return (sample) => filters.reduce((value, filter) => filter(value), sample);
}

/** Parallel damped comb filters, which fall by 60 dB in `decaySeconds`. */
export function createReverb(random: Random, decaySeconds: number, wetGain: number): Filter {
  const combs = Array.from({ length: 12 }, () => {
    const delaySeconds = random(0.021, 0.083);
    const buffer = new Float32Array(Math.round(delaySeconds * SAMPLE_RATE));
    const feedback = 0.001 ** (delaySeconds / decaySeconds);
    let index = 0;
    let damped = 0;
    return (sample: number) => {
      const delayed = buffer[index] ?? 0;
      damped += 0.6 * (delayed - damped);
      buffer[index] = sample + damped * feedback;
      index = (index + 1) % buffer.length;
      return delayed;
    };
  });
  return (sample) => sample + wetGain * combs.reduce((sum, comb) => sum + comb(sample), 0);
}

/** Rises from 0 to 1 and returns to 0 as `time` goes from 0 to `seconds`. */
export function getHannEnvelope(time: number, seconds: number): number {
  return Math.sin((Math.PI * time) / seconds) ** 2;
}

/** Decaying partials, as of a struck cup or bell. Each is `[frequency ratio, gain]`. */
export function renderStrike(
  frequency: number,
  decaySeconds: number,
  partials: [number, number][],
): Float32Array {
  return renderClip(decaySeconds * 7, (time) =>
    partials.reduce(
      (sum, [ratio, gain]) =>
        sum +
        gain *
          Math.min(1, time / 0.002) *
          Math.exp((-time * Math.sqrt(ratio)) / decaySeconds) *
          Math.sin(2 * Math.PI * frequency * ratio * time),
      0,
    ),
  );
}
