export function NotesFeedScreen(): null {
  return null;
}
