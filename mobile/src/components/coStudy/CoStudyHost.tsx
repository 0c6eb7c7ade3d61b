export function CoStudyHost(): null {
  return null;
}
