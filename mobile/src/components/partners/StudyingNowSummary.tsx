export function StudyingNowSummary(): null {
  return null;
}
