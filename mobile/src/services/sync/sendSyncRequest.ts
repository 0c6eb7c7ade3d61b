import { syncRows, type SyncResponse } from '../api/generated';
import type { FullSyncRequest } from './syncExchange';

/** On a slow connection a full page outlasts the default timeout, and would never arrive. */
const RETRY_TIMEOUT_MS = 60_000;

export async function sendSyncRequest(
  request: FullSyncRequest,
  { isRetry }: { isRetry: boolean },
): Promise<SyncResponse> {
  const { data } = await syncRows({ body: request, ...(isRetry && { timeout: RETRY_TIMEOUT_MS }) });
  return data;
}
