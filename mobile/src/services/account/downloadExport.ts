import { getCalendars } from 'expo-localization';

import type { LocalDate } from '../../domain/dates/localDate';
import { exportAccount, exportSessions } from '../api/generated';
import type { OutputFile } from '../device/cacheFile';

export type ExportFormat = 'json' | 'csv';

const BYTE_ORDER_MARK = '\ufeff';

/** A long history is megabytes, so it gets a longer timeout and is not parsed. Refusals are. */
const DOWNLOAD_OPTIONS = {
  timeout: 60_000,
  responseType: 'text',
  transformResponse: (body: string, _headers: unknown, status?: number): unknown =>
    status === 200 ? body : JSON.parse(body),
} as const;

export async function downloadExport(format: ExportFormat, today: LocalDate): Promise<OutputFile> {
  if (format === 'json') {
    const { data } = await exportAccount(DOWNLOAD_OPTIONS);
    return {
      fileName: `deskmate-data-${today}.json`,
      mimeType: 'application/json',
      content: String(data),
    };
  }
  const timeZone = getCalendars()[0]?.timeZone ?? undefined;
  const { data } = await exportSessions({ ...DOWNLOAD_OPTIONS, query: { timeZone } });
  return {
    fileName: `deskmate-sessions-${today}.csv`,
    mimeType: 'text/csv',
    // Text decoding may drop the server's byte order mark, which Excel needs to detect UTF-8.
    content: data.startsWith(BYTE_ORDER_MARK) ? data : BYTE_ORDER_MARK + data,
  };
}
