export function TodoListScreen(): null {
  return null;
}
