import type { DatabaseReader } from '../device/database';

export async function hasSessions(reader: DatabaseReader): Promise<boolean> {
  const rows = await reader.query('SELECT 1 FROM sessions WHERE deletedAt IS NULL LIMIT 1', []);
  return rows.length > 0;
}
