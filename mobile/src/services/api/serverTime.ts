import type { Clock } from '../device/clock';
import { getTime } from './generated';

let clockOffsetMs = 0;

/** Measures and returns the server's time minus the device's, in milliseconds. */
export async function measureClockOffset(clock: Clock): Promise<number> {
  const requestTime = clock.getWallTime();
  const { data } = await getTime();
  clockOffsetMs = Math.round(Date.parse(data.now) - (requestTime + clock.getWallTime()) / 2);
  return clockOffsetMs;
}

/** Returns the device's time corrected by the last measured offset, in epoch milliseconds. */
export function getServerTime(clock: Clock): number {
  return clock.getWallTime() + clockOffsetMs;
}
