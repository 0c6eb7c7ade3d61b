export function RoomsScreen(): null {
  return null;
}
