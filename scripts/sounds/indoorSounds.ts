import {
  chainFilters,
  createFilter,
  createReverb,
  getHannEnvelope,
  renderClip,
  renderStrike,
  SAMPLE_RATE,
  type Random,
} from './signal';
import {
  addClip,
  addNoise,
  createTrack,
  filterTrack,
  getEventTimes,
  LOOP_SECONDS,
  type Track,
} from './track';

const SPEAKER_COUNT = 22;

/** A sawtooth with a gliding pitch through two random formants: a vowel of no language. */
function renderSyllable(random: Random, pitch: number, seconds: number): Float32Array {
  const firstFormant = createFilter('bandPass', random(320, 800), 4);
  const secondFormant = createFilter('bandPass', random(900, 2300), 6);
  const glide = random(-0.18, 0.12);
  let phase = 0;
  return renderClip(seconds, (time) => {
    phase = (phase + (pitch * (1 + (glide * time) / seconds)) / SAMPLE_RATE) % 1;
    const source = phase - 0.5 + random(-0.25, 0.25);
    return (firstFormant(source) + 0.7 * secondFormant(source)) * getHannEnvelope(time, seconds);
  });
}

function addSpeaker(track: Track, random: Random): void {
  const pitch = random(95, 230);
  const gain = random(0.3, 1);
  const pan = random(0, 1);
  const startTime = random(0, LOOP_SECONDS);
  let time = startTime;
  while (time < startTime + LOOP_SECONDS) {
    const seconds = random(0.14, 0.34);
    const syllable = renderSyllable(random, pitch * random(0.88, 1.2), seconds);
    addClip(track, syllable, { time, gain: gain * random(0.4, 1), pan });
    const isPhraseEnd = random(0, 1) < 0.1;
    time += isPhraseEnd ? random(0.6, 2.4) : seconds * 0.7;
  }
}

export function renderCafe(random: Random): Track {
  const voices = createTrack();
  for (let index = 0; index < SPEAKER_COUNT; index += 1) addSpeaker(voices, random);
  const track = filterTrack(voices, () => createFilter('lowPass', 2000));
  for (const time of getEventTimes(random, 22)) {
    const cup = renderStrike(random(2100, 3600), random(0.03, 0.08), [
      [1, 1],
      [1.59, 0.5],
      [2.41, 0.3],
    ]);
    const pan = random(0, 1);
    const strikeCount = Math.floor(random(1, 4));
    for (let index = 0; index < strikeCount; index += 1) {
      addClip(track, cup, {
        time: time + index * random(0.13, 0.17),
        gain: random(0.06, 0.26),
        pan,
      });
    }
  }
  addNoise(
    track,
    random,
    () => createFilter('bandPass', 220, 0.6),
    () => 0.2,
  );
  return filterTrack(track, () => createReverb(random, 0.9, 0.25));
}

/** Band-limited noise whose level changes at random about 80 times a second. */
function renderFriction(random: Random, frequency: number, seconds: number): Float32Array {
  const filter = createFilter('bandPass', frequency, 0.9);
  let level = 0.5;
  return renderClip(seconds, (time) => {
    if (random(0, SAMPLE_RATE) < 80) level = random(0.4, 1) ** 2;
    return filter(random(-1, 1) * level) * getHannEnvelope(time, seconds);
  });
}

function addPageTurn(track: Track, random: Random, time: number): void {
  const pan = random(0.1, 0.9);
  const gain = random(0.08, 0.16);
  addClip(track, renderFriction(random, 3400, 0.45), { time, gain, pan });
  addClip(track, renderFriction(random, 1500, 0.22), { time: time + 0.42, gain: gain * 1.5, pan });
}

function addHandwriting(track: Track, random: Random, startTime: number): void {
  const pan = random(0.2, 0.8);
  for (let time = startTime; time < startTime + 3; time += random(0.12, 0.3)) {
    const stroke = renderFriction(random, random(3500, 5500), random(0.07, 0.18));
    addClip(track, stroke, { time, gain: random(0.02, 0.05), pan });
  }
}

export function renderLibrary(random: Random): Track {
  const events = createTrack();
  for (const time of getEventTimes(random, 7)) addPageTurn(events, random, time);
  for (const time of getEventTimes(random, 4)) addHandwriting(events, random, time);
  for (let second = 0; second < LOOP_SECONDS; second += 1) {
    const tick = renderStrike(second % 2 === 0 ? 1250 : 1050, 0.006, [
      [1, 1],
      [2.3, 0.5],
    ]);
    addClip(events, tick, { time: second + 0.5, gain: 0.09, pan: 0.3 });
  }
  const track = filterTrack(events, () => createReverb(random, 1.6, 0.1));
  addNoise(
    track,
    random,
    () => chainFilters(createFilter('bandPass', 170, 0.5), createFilter('lowPass', 1400)),
    () => 0.2,
  );
  return track;
}

/** Three rising bell notes: G5, C6 and E6. */
export function renderChime(): Track {
  const track = createTrack(3);
  [784, 1046.5, 1318.5].forEach((frequency, index) => {
    const note = renderStrike(frequency, 0.37, [
      [1, 1],
      [2, 0.25],
      [4.07, 0.08],
    ]);
    addClip(track, note, { time: 0.1 + index * 0.17, gain: 0.3, pan: 0.4 + 0.1 * index });
  });
  return track;
}
