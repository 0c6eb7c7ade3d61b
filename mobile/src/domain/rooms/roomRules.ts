export const CAPACITY_RANGE = { min: 2, max: 16 } as const;
export const DEFAULT_CAPACITY = 8;
export const MAX_TITLE_LENGTH = 40;
export const MAX_TOPIC_LENGTH = 30;
export const MAX_MESSAGE_LENGTH = 500;
export const ROOM_POLL_INTERVAL_MS = 5000;

/** A child's new room defaults to private, and their camera starts off. */
export function isChildIdentity(identity: string | null): boolean {
  return identity === 'primary' || identity === 'middle';
}
