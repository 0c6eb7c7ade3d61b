import { buildTodo } from '../../../../dev/testing/rows';
import {
  getCompletedState,
  getNextOccurrence,
  getReopenedState,
  getTodoGroup,
  groupTodos,
} from './todoSchedule';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';

describe('getTodoGroup', () => {
  it.each([
    ['undated', null, 'today'],
    ['overdue', '2027-01-10', 'today'],
    ['due today', MONDAY, 'today'],
    ['due tomorrow', TUESDAY, 'upcoming'],
  ])('groups an open to-do that is %s', (_, dueDate, expectedGroup) => {
    expect(getTodoGroup(buildTodo({ dueDate }), MONDAY)).toBe(expectedGroup);
  });

  it('keeps a completed to-do under done on later days', () => {
    const todo = buildTodo(getCompletedState(buildTodo(), MONDAY));

    expect(getTodoGroup(todo, TUESDAY)).toBe('done');
  });

  it.each([
    ['daily', MONDAY, 'done'],
    ['daily', TUESDAY, 'today'],
    ['weekly', TUESDAY, 'upcoming'],
  ] as const)('groups a %s to-do completed on Monday, seen on %s', (repeat, today, expected) => {
    const todo = buildTodo({ repeat, dueDate: MONDAY });

    expect(getTodoGroup({ ...todo, ...getCompletedState(todo, MONDAY) }, today)).toBe(expected);
  });
});

describe('groupTodos', () => {
  it('lists the latest completion first', () => {
    const todos = [
      buildTodo({ id: 'earlier', status: 'done', completedDate: '2027-01-02' }),
      buildTodo({ id: 'later', status: 'done', completedDate: '2027-01-09' }),
    ];

    expect(groupTodos(todos, MONDAY).done.map((todo) => todo.id)).toEqual(['later', 'earlier']);
  });
});

describe('getNextOccurrence', () => {
  it.each([
    ['daily', MONDAY, MONDAY, TUESDAY],
    ['daily', '2026-12-01', MONDAY, TUESDAY],
    ['daily', TUESDAY, MONDAY, '2027-01-13'],
    ['daily', '2028-02-28', '2028-02-28', '2028-02-29'],
    ['weekdays', '2027-01-08', '2027-01-08', MONDAY],
    ['weekdays', '2027-01-08', '2027-01-09', MONDAY],
    ['weekly', MONDAY, MONDAY, '2027-01-18'],
    ['weekly', '2026-12-30', MONDAY, '2027-01-13'],
    ['weekly', '2027-01-04', MONDAY, '2027-01-18'],
  ] as const)('%s, due %s and completed %s, is next due %s', (repeat, dueDate, today, expected) => {
    expect(getNextOccurrence(repeat, dueDate, today)).toBe(expected);
  });
});

describe('getReopenedState', () => {
  it.each([null, 'daily', 'weekdays', 'weekly'] as const)(
    'makes a to-do with repeat %s due today again',
    (repeat) => {
      const todo = buildTodo({ repeat, dueDate: MONDAY });
      const completedTodo = { ...todo, ...getCompletedState(todo, MONDAY) };

      expect(getReopenedState(completedTodo, MONDAY)).toEqual({
        status: 'open',
        dueDate: MONDAY,
        completedDate: null,
      });
    },
  );
});
