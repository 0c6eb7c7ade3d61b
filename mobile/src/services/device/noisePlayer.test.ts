import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createNoisePlayer } from './noisePlayer';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({
    addListener: jest.fn(),
    clearLockScreenControls: jest.fn(),
    pause: jest.fn(),
    play: jest.fn(),
    release: jest.fn(),
    remove: jest.fn(),
    seekTo: jest.fn(),
    setActiveForLockScreen: jest.fn(),
  })),
}));

function getPlayers() {
  return jest.mocked(createAudioPlayer).mock.results.map(({ value }) => value);
}

function emitStatusAt(time) {
  jest.spyOn(performance, 'now').mockReturnValue(time);
  getPlayers()[0].addListener.mock.lastCall[1]();
}

beforeEach(() => jest.spyOn(performance, 'now').mockReturnValue(0));

it('loops at the chosen volume', async () => {
  const noisePlayer = createNoisePlayer();
  noisePlayer.setVolume(0.4);

  await noisePlayer.play('rain');

  expect(getPlayers()).toMatchObject([{ loop: true, volume: 0.4 }]);
  expect(getPlayers()[0].play).toHaveBeenCalled();
});

it('releases the previous loop when the noise changes', async () => {
  const noisePlayer = createNoisePlayer();
  await noisePlayer.play('rain');

  await noisePlayer.play('waves');

  expect(getPlayers().map((player) => player.release.mock.calls.length)).toEqual([1, 0]);
});

it('does not start a loop that was stopped while the audio mode was being set', async () => {
  const noisePlayer = createNoisePlayer();

  const starting = noisePlayer.play('rain');
  noisePlayer.stop();
  await starting;

  expect(getPlayers()[0].play).not.toHaveBeenCalled();
});

it.each([
  [4999, 0],
  [5000, 1],
])('on a status event at %i ms of a 5 s delay, pauses %i times', async (time, expected) => {
  const noisePlayer = createNoisePlayer();
  await noisePlayer.play('rain');
  noisePlayer.stopAfter(5000);

  emitStatusAt(time);

  expect(getPlayers()[0].pause).toHaveBeenCalledTimes(expected);
});

it('cancels a delayed stop when played again', async () => {
  const noisePlayer = createNoisePlayer();
  await noisePlayer.play('rain');
  noisePlayer.stopAfter(5000);

  await noisePlayer.play('rain');
  emitStatusAt(6000);

  expect(getPlayers()[0].pause).not.toHaveBeenCalled();
});

it('keeps the audio session shared and active for a mixed loop', async () => {
  await createNoisePlayer().play('rain', { isMixed: true });

  expect(jest.mocked(setAudioModeAsync).mock.lastCall[0].interruptionMode).toBe('mixWithOthers');
  expect(jest.mocked(createAudioPlayer).mock.lastCall[1].keepAudioSessionActive).toBe(true);
});

it("plays the chime without interrupting another app's audio", async () => {
  await createNoisePlayer().playChime();

  expect(jest.mocked(setAudioModeAsync).mock.lastCall[0].interruptionMode).toBe('mixWithOthers');
  expect(getPlayers()[0].play).toHaveBeenCalled();
});
