export function PresenceHost(): null {
  return null;
}
