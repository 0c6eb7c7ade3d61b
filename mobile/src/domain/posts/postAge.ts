import { differenceInHours, differenceInMinutes } from 'date-fns';

export type PostAge =
  { unit: 'now' | 'date' } | { unit: 'minutes' | 'hours' | 'days'; count: number };

/** Returns the unit in which to show how old a post is. After a week that is its date. */
export function getPostAge(createdAt: string, now: number): PostAge {
  const minutes = differenceInMinutes(now, createdAt);
  const hours = differenceInHours(now, createdAt);
  if (minutes < 1) return { unit: 'now' };
  if (hours < 1) return { unit: 'minutes', count: minutes };
  if (hours < 24) return { unit: 'hours', count: hours };
  if (hours < 7 * 24) return { unit: 'days', count: Math.floor(hours / 24) };
  return { unit: 'date' };
}
