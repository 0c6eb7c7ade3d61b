import { createPieSlices } from './todoSlices';

function buildTotals(colors) {
  return colors.map((color, index) => ({
    todoId: `todo${index}`,
    title: `To-do ${index}`,
    color,
    seconds: 60,
  }));
}

it('gives a spare colour to a to-do whose colour a larger one has', () => {
  const slices = createPieSlices(buildTotals(['indigo', 'indigo', 'teal']));

  expect(slices.map(({ color }) => color)).toEqual(['indigo', 'amber', 'teal']);
});

it('merges all but the five largest of 50 to-dos into one slice', () => {
  const slices = createPieSlices(buildTotals(Array(50).fill('sky')));

  expect(slices).toHaveLength(6);
  expect(slices[5]).toMatchObject({ color: 'remainder', todoCount: 45, seconds: 2700 });
});

it('keeps time without a to-do as its own slice', () => {
  const noTodo = { todoId: null, title: null, color: null, seconds: 30 };

  const slices = createPieSlices([...buildTotals(Array(10).fill('sky')), noTodo]);

  expect(slices).toContainEqual(expect.objectContaining({ color: 'noTodo', seconds: 30 }));
});
