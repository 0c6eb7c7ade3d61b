function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats whole seconds as `08:04`, or as `1:08:04` from one hour. */
export function formatClock(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const clock = `${padTwoDigits(minutes)}:${padTwoDigits(totalSeconds % 60)}`;
  return hours > 0 ? `${hours}:${clock}` : clock;
}
