export function TodayTodos(): null {
  return null;
}
