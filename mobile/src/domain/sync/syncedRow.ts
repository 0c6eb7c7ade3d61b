/**
 * The fields that every synchronised row has. In the app and in the server's replies, timestamps
 * have the format of `toISOString()`, so their text order is their time order.
 */
export interface SyncedRow {
  /** A UUID that the app generates. */
  id: string;
  /** The row's version. The greater value wins a conflict. */
  updatedAt: string;
  /** A deleted row is kept as a tombstone, so that the deletion reaches other devices. */
  deletedAt: string | null;
}

/** A row without the fields that the local store assigns. */
export type RowDraft<Row extends SyncedRow> = Omit<Row, 'updatedAt' | 'deletedAt'>;

/**
 * Returns the `updatedAt` of an edit at `time`. It is later than each of `previousVersions`, so an
 * edit wins over the version that it replaces even when the device clock is slow.
 */
export function computeUpdatedAt(time: number, previousVersions: readonly string[]): string {
  const lowerBounds = previousVersions.map((version) => Date.parse(version) + 1);
  return new Date(Math.max(time, ...lowerBounds)).toISOString();
}
