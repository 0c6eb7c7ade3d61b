export function FocusScreen(): null {
  return null;
}
