import { buildTodo } from '../../../../dev/testing/rows';
import { DEFAULT_PRESET } from '../focus/presets';
import { buildTodoFields, getNewTodoValues, getTodoValues } from './todoForm';

const TODAY = '2027-01-11';

it.each([
  ['countdown', 30, null],
  ['countup', null, null],
  ['pomodoro', null, 2],
] as const)('stores only the target of %s mode', (timingMode, targetMinutes, pomodoroTarget) => {
  const values = { ...getNewTodoValues(0), preset: { ...DEFAULT_PRESET, timingMode } };

  expect(buildTodoFields(values, undefined, TODAY)).toMatchObject({
    targetMinutes,
    pomodoroTarget,
  });
});

it('keeps an edited to-do done', () => {
  const todo = buildTodo({ status: 'done', completedDate: '2027-01-09' });

  expect(buildTodoFields(getTodoValues(todo), todo, TODAY)).toMatchObject({
    status: 'done',
    completedDate: '2027-01-09',
  });
});

it('makes a done to-do due again when it starts to repeat', () => {
  const todo = buildTodo({ status: 'done', completedDate: TODAY });

  const fields = buildTodoFields({ ...getTodoValues(todo), repeat: 'daily' }, todo, TODAY);

  expect(fields).toMatchObject({ status: 'open', dueDate: '2027-01-12' });
});
