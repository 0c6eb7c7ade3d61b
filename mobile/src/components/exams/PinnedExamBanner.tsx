export function PinnedExamBanner(): null {
  return null;
}
