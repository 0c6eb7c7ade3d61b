export const HOURS_PER_DAY = 24;

const HOUR_MILLISECONDS = 3_600_000;

export interface SessionSpan {
  /** Milliseconds since the Unix epoch. */
  startTime: number;
  endTime: number;
  creditedSeconds: number;
}

/**
 * Spreads each session's credit evenly over the local clock hours that it spans. The 24 results
 * are whole seconds, and their sum is exactly the total credit.
 */
export function sumSecondsByHour(spans: readonly SessionSpan[]): number[] {
  const hourlySeconds = new Array<number>(HOURS_PER_DAY).fill(0);
  for (const { startTime, endTime, creditedSeconds } of spans) {
    const start = new Date(startTime);
    const duration = Math.max(1, endTime - startTime);
    let hour = start.getHours();
    let elapsed = -(start.getMinutes() * 60 + start.getSeconds()) * 1000;
    let assignedSeconds = 0;
    while (elapsed < duration) {
      elapsed += HOUR_MILLISECONDS;
      const cumulativeSeconds = Math.round(creditedSeconds * Math.min(1, elapsed / duration));
      hourlySeconds[hour] = (hourlySeconds[hour] ?? 0) + cumulativeSeconds - assignedSeconds;
      assignedSeconds = cumulativeSeconds;
      hour = (hour + 1) % HOURS_PER_DAY;
    }
  }
  return hourlySeconds;
}

export interface PeakWindow {
  startHour: number;
  /** Exclusive, and less than `startHour` if the window crosses midnight. */
  endHour: number;
  seconds: number;
}

/** Finds the two consecutive hours with the most credit, and drops either of them if it is empty. */
export function findPeakWindow(hourlySeconds: readonly number[]): PeakWindow {
  let peak: PeakWindow = { startHour: 0, endHour: 1, seconds: 0 };
  hourlySeconds.forEach((firstSeconds, startHour) => {
    const secondSeconds = hourlySeconds[(startHour + 1) % HOURS_PER_DAY] ?? 0;
    const seconds = firstSeconds + secondSeconds;
    if (firstSeconds > 0 && seconds > peak.seconds) {
      const hourCount = secondSeconds > 0 ? 2 : 1;
      peak = { startHour, endHour: (startHour + hourCount) % HOURS_PER_DAY, seconds };
    }
  });
  return peak;
}
