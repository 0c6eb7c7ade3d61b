import type { ClientEventPayloads } from '../api/generated';
import type { ClientEventName, RealtimeClient } from './realtimeClient';

/**
 * Sends an event that no user action waits for. A failure is not shown: the sender repeats its
 * latest status on the next transition or connection, and the server expires a stale one.
 */
export function sendStatus<Name extends ClientEventName>(
  realtimeClient: RealtimeClient,
  name: Name,
  payload: ClientEventPayloads[Name],
): void {
  realtimeClient.request(name, payload).catch(() => undefined);
}
