import {
  chainFilters,
  createFilter,
  createOscillator,
  createReverb,
  getHannEnvelope,
  renderClip,
  type Random,
} from './signal';
import {
  addClip,
  addNoise,
  createTrack,
  filterTrack,
  getEventTimes,
  getModulation,
  LOOP_SECONDS,
  type Track,
} from './track';

function renderRaindrop(random: Random): Float32Array {
  const filter = createFilter('bandPass', random(1200, 7000), random(1, 4));
  return renderClip(0.02, (time) => filter(random(-1, 1) * Math.exp(-time / 0.002)));
}

/** A drop that falls into water traps a bubble, whose pitch rises as it decays. */
function renderBubble(random: Random): Float32Array {
  const oscillate = createOscillator();
  const frequency = random(700, 2200);
  return renderClip(
    0.06,
    (time) => oscillate(frequency * (1 + 9 * time)) * Math.exp(-time / 0.009),
  );
}

export function renderRain(random: Random): Track {
  const track = createTrack();
  const getIntensity = (time: number): number =>
    1 + 0.1 * getModulation(time, 3) + 0.06 * getModulation(time, 7);
  addNoise(
    track,
    random,
    () => createFilter('bandPass', 2400, 0.4),
    (time) => 0.16 * getIntensity(time),
  );
  addNoise(
    track,
    random,
    () => createFilter('bandPass', 300, 0.5),
    () => 0.22,
  );
  for (const time of getEventTimes(random, 9000)) {
    addClip(track, renderRaindrop(random), {
      time,
      gain: 0.9 * random(0.3, 1) ** 4,
      pan: random(0, 1),
    });
  }
  for (const time of getEventTimes(random, 160)) {
    addClip(track, renderBubble(random), { time, gain: random(0.02, 0.12), pan: random(0, 1) });
  }
  return filterTrack(track, () => createFilter('lowPass', 8000));
}

const WAVE_BREAK_TIMES = [3.5, 11.5, 20.5, 27.5, 36, 43.5];

/** Sums every wave's rise before it breaks and its decay afterwards, `delay` seconds late. */
function getSurfLevel(time: number, delay: number, rise: number, decay: number): number {
  return WAVE_BREAK_TIMES.reduce((sum, breakTime, index) => {
    const wrappedTime = (time - breakTime - delay + 1.5 * LOOP_SECONDS) % LOOP_SECONDS;
    const offset = wrappedTime - LOOP_SECONDS / 2;
    const height = 0.85 + 0.15 * Math.cos(index * 2.4);
    return sum + height * Math.exp(offset < 0 ? -((offset / rise) ** 2) : -offset / decay);
  }, 0);
}

export function renderWaves(random: Random): Track {
  const track = createTrack();
  addNoise(
    track,
    random,
    () => createFilter('bandPass', 140, 0.6),
    (time) => 0.7 + getSurfLevel(time, 0, 2, 2),
  );
  addNoise(
    track,
    random,
    () => createFilter('bandPass', 650, 0.5),
    (time) => 0.16 + 0.6 * getSurfLevel(time, 0.4, 1.1, 1.7),
  );
  addNoise(
    track,
    random,
    () => chainFilters(createFilter('bandPass', 3500, 0.5), createFilter('lowPass', 7000)),
    (time) => 0.01 + 0.13 * getSurfLevel(time, 1.3, 0.9, 2.1),
  );
  return track;
}

interface Birdsong {
  songCount: number;
  noteCount: number;
  noteSeconds: number;
  gapSeconds: number;
  gain: number;
  /** `progress` goes from 0 to 1 within a note. */
  getFrequency: (progress: number, noteIndex: number) => number;
}

const BIRDSONGS: Birdsong[] = [
  {
    songCount: 7,
    noteCount: 4,
    noteSeconds: 0.11,
    gapSeconds: 0.09,
    gain: 0.07,
    getFrequency: (progress) => 4600 - 1900 * progress,
  },
  {
    songCount: 4,
    noteCount: 16,
    noteSeconds: 0.04,
    gapSeconds: 0.025,
    gain: 0.04,
    getFrequency: (progress, noteIndex) => 4300 + 1100 * progress - 50 * noteIndex,
  },
  {
    songCount: 6,
    noteCount: 5,
    noteSeconds: 0.2,
    gapSeconds: 0.05,
    gain: 0.06,
    getFrequency: (progress, noteIndex) =>
      2400 + 450 * Math.sin(noteIndex * 2.1) + 260 * Math.sin(progress * (5 + 4 * noteIndex)),
  },
  {
    songCount: 3,
    noteCount: 2,
    noteSeconds: 0.34,
    gapSeconds: 0.14,
    gain: 0.045,
    getFrequency: (progress, noteIndex) =>
      700 - 130 * noteIndex + 20 * Math.sin(progress * Math.PI),
  },
];

function renderBirdsong(random: Random, song: Birdsong): Float32Array {
  const oscillate = createOscillator();
  const pitchRatio = random(0.93, 1.07);
  const periodSeconds = song.noteSeconds + song.gapSeconds;
  return renderClip(song.noteCount * periodSeconds, (time) => {
    const progress = (time % periodSeconds) / song.noteSeconds;
    if (progress > 1) return 0;
    const frequency = pitchRatio * song.getFrequency(progress, Math.floor(time / periodSeconds));
    return oscillate(frequency) * getHannEnvelope(progress, 1);
  });
}

export function renderForest(random: Random): Track {
  const birds = createTrack();
  for (const song of BIRDSONGS) {
    for (const time of getEventTimes(random, song.songCount)) {
      const gain = song.gain * random(0.5, 1);
      addClip(birds, renderBirdsong(random, song), { time, gain, pan: random(0.1, 0.9) });
    }
  }
  const track = filterTrack(birds, () => createReverb(random, 1.4, 0.09));
  const getWind = (time: number): number =>
    1 + 0.3 * getModulation(time, 2) + 0.2 * getModulation(time, 5);
  addNoise(
    track,
    random,
    () => createFilter('bandPass', 380, 0.8),
    (time) => 0.11 * getWind(time),
  );
  addNoise(
    track,
    random,
    () => createFilter('bandPass', 4500, 0.6),
    (time) => 0.007 * getWind(time) ** 2,
  );
  return track;
}
