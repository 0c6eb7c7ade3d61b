import { usePresenceReporting } from '../../hooks/presence/usePresenceReporting';
import { usePresenceUpdates } from '../../hooks/presence/usePresences';

/** Sends the learner's live status and receives their partners', whichever screen is open. */
export function PresenceHost(): null {
  usePresenceReporting();
  usePresenceUpdates();
  return null;
}
