import type { Todo } from './todo';

export type OrderedRow = Pick<Todo, 'id' | 'order'>;

/** Leaves room for 20 consecutive moves into the same gap before a neighbour is renumbered. */
export const ORDER_SPACING = 2 ** 20;

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}

/**
 * Returns the `order` changes that make `rows` ascending after the row at `movedIndex` was moved
 * there. That is one row, unless its gap is used up: then the following rows are spread out too.
 */
export function computeOrderChanges(rows: readonly OrderedRow[], movedIndex: number): OrderedRow[] {
  const lowerBound = rows[movedIndex - 1]?.order ?? (rows[1]?.order ?? 0) - 2 * ORDER_SPACING;
  const tail = rows.slice(movedIndex);
  const boundIndex = tail.findIndex((row, index) => index > 0 && row.order - lowerBound > index);
  const upperBound = tail[boundIndex]?.order;
  const changedRows = upperBound === undefined ? tail : tail.slice(0, boundIndex);
  const spacing =
    upperBound === undefined
      ? ORDER_SPACING
      : Math.floor((upperBound - lowerBound) / (changedRows.length + 1));
  return changedRows.map(({ id }, index) => ({ id, order: lowerBound + (index + 1) * spacing }));
}
