import type { ClientEventPayloads } from '../../services/api/generated';
import type { ClientEventName } from '../../services/realtime/realtimeClient';
import { useServices } from '../../services/ServicesContext';
import { showErrorToast } from '../../store/toastStore';

type SendRequest = <Name extends ClientEventName>(
  name: Name,
  payload: ClientEventPayloads[Name],
) => void;

/** Sends an event whose result arrives as a broadcast, and shows a refusal as a toast. */
export function useRoomRequest(): SendRequest {
  const { realtimeClient } = useServices();
  return (name, payload) => void realtimeClient.request(name, payload).catch(showErrorToast);
}
