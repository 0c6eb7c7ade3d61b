import { buildSession } from '../../../../dev/testing/rows';
import { shortenSession } from './sessionHistory';

const COUNT_UP = buildSession({
  timingMode: 'countup',
  startedAt: '2027-01-11T09:00:00.000Z',
  endedAt: '2027-01-11T10:10:20.000Z',
  focusSeconds: 3620,
  pomodorosCompleted: 0,
});

it('moves the end of a shortened count-up back by the removed time', () => {
  expect(shortenSession(COUNT_UP, 40)).toMatchObject({
    focusSeconds: 2400,
    endedAt: '2027-01-11T09:50:00.000Z',
  });
});

it.each([60, 61])('changes nothing when a 60-minute count-up is set to %i', (minutes) => {
  expect(shortenSession(COUNT_UP, minutes)).toEqual({});
});

it('does not shorten a Pomodoro session', () => {
  expect(shortenSession(buildSession(), 10)).toEqual({});
});
