export function TimerHost(): null {
  return null;
}
