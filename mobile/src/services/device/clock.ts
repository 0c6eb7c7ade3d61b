export interface Clock {
  /** Milliseconds since the Unix epoch. Jumps when the device clock is changed. */
  getWallTime(): number;
  /** Milliseconds since an arbitrary origin. Only differences within one process are meaningful. */
  getMonotonicTime(): number;
}

export function createClock(): Clock {
  return {
    getWallTime: () => Date.now(),
    getMonotonicTime: () => performance.now(),
  };
}
