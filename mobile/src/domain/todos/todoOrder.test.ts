import fc from 'fast-check';

import { computeOrderChanges, moveItem, ORDER_SPACING } from './todoOrder';

const buildRows = (orders: number[]) => orders.map((order, index) => ({ id: `${index}`, order }));

describe('computeOrderChanges', () => {
  it('puts a row halfway between its new neighbours', () => {
    const rows = moveItem(buildRows([100, 200, 300]), 2, 1);

    expect(computeOrderChanges(rows, 1)).toEqual([{ id: '2', order: 150 }]);
  });

  it('puts a row moved to the top one spacing before the first', () => {
    const rows = moveItem(buildRows([0, 200]), 1, 0);

    expect(computeOrderChanges(rows, 0)).toEqual([{ id: '1', order: -ORDER_SPACING }]);
  });

  it('puts a row moved to the bottom one spacing after the last', () => {
    const rows = moveItem(buildRows([-5, 0]), 0, 1);

    expect(computeOrderChanges(rows, 1)).toEqual([{ id: '0', order: ORDER_SPACING }]);
  });

  it('renumbers only the nearest neighbour when two devices chose the same order', () => {
    const rows = moveItem(buildRows([100, 100, 400, 500]), 3, 1);

    expect(computeOrderChanges(rows, 1)).toEqual([
      { id: '3', order: 200 },
      { id: '1', order: 300 },
    ]);
  });

  it('always sorts into the moved sequence', () => {
    const ordersArbitrary = fc.array(fc.integer({ min: -4, max: 4 }), { minLength: 1 });

    fc.assert(
      fc.property(ordersArbitrary, fc.nat(), fc.nat(), (orders, from, to) => {
        const toIndex = to % orders.length;
        const sortedRows = buildRows(orders.sort((left, right) => left - right));
        const rows = moveItem(sortedRows, from % orders.length, toIndex);

        const changes = computeOrderChanges(rows, toIndex);

        const storedRows = rows
          .map((row) => changes.find((change) => change.id === row.id) ?? row)
          .sort((left, right) => left.order - right.order || Number(left.id) - Number(right.id));
        expect(storedRows.map((row) => row.id)).toEqual(rows.map((row) => row.id));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
