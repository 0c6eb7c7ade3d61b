export function ActiveTimerBar(): null {
  return null;
}
