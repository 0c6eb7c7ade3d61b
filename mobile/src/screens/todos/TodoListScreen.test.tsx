import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildSession, buildTodo } from '../../../../dev/testing/rows';
import { seedRows } from '../../../../dev/testing/seedRows';
import { createTestApp } from '../../../../dev/testing/testApp';
import type { RowsByTable } from '../../services/database/syncedTables';
import { readTodos } from '../../services/database/todoRepository';
import { TodoListScreen } from './TodoListScreen';

async function renderScreen(rows: Partial<RowsByTable> = {}) {
  const app = createTestApp();
  const reader = await seedRows(app, rows);
  await app.render(<TodoListScreen />);
  return reader;
}

async function pressControl(role: string, name: string) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function submitNewTodo(title: string) {
  await pressControl('button', 'Add a to-do');
  fireEvent.changeText(await screen.findByLabelText('Title'), title);
  await pressControl('button', 'Save');
}

describe('list', () => {
  it('groups to-dos into today, upcoming and done', async () => {
    await renderScreen({
      todos: [
        buildTodo(),
        buildTodo({ dueDate: '2027-01-10' }),
        buildTodo({ dueDate: '2027-01-13' }),
        buildTodo({ status: 'done' }),
      ],
    });

    expect(await screen.findByText('Today · 2')).toBeOnTheScreen();
    expect(screen.getByText('Upcoming · 1')).toBeOnTheScreen();
    expect(screen.getByText('Done · 1')).toBeOnTheScreen();
  });

  it('describes the due date and the progress of a to-do', async () => {
    const todo = buildTodo({ dueDate: '2027-01-10' });

    await renderScreen({ todos: [todo], sessions: [buildSession({ todoId: todo.id })] });

    expect(await screen.findByText('Due yesterday · 1 of 2 Pomodoros · Light')).toBeOnTheScreen();
  });

  it('mounts only the first rows of 1,500 to-dos', async () => {
    await renderScreen({ todos: Array.from({ length: 1500 }, () => buildTodo()) });

    expect(await screen.findByText('Today · 1500')).toBeOnTheScreen();
    expect(screen.getAllByTestId('todo-row').length).toBeLessThan(50);
  });

  it('restores the due date of a repeating to-do when its completion is undone', async () => {
    const reader = await renderScreen({
      todos: [buildTodo({ repeat: 'daily', dueDate: '2027-01-09' })],
    });
    await pressControl('checkbox', 'Chapter 3');
    await screen.findByText('Done · 1');

    await pressControl('button', 'Undo');

    await screen.findByText('Today · 1');
    expect(await readTodos(reader)).toMatchObject([{ dueDate: '2027-01-09' }]);
  });

  it('reorders without dragging', async () => {
    const reader = await renderScreen({
      todos: ['A', 'B', 'C'].map((title) => buildTodo({ title })),
    });
    await pressControl('button', 'Reorder');

    await pressControl('button', 'Move C up');

    await waitFor(async () =>
      expect((await readTodos(reader)).map((todo) => todo.title)).toEqual(['A', 'C', 'B']),
    );
  });

  it('offers a retry when the database cannot be opened', async () => {
    const app = createTestApp();
    const openDatabase = jest.spyOn(app.services.database, 'open').mockRejectedValue(new Error());
    await app.render(<TodoListScreen />);
    await screen.findByText("Can't open your to-dos");

    openDatabase.mockRestore();
    await pressControl('button', 'Try again');

    expect(await screen.findByText('What will you study first?')).toBeOnTheScreen();
  });
});

describe('editor', () => {
  it('creates a to-do with the chosen options and a trimmed title', async () => {
    const reader = await renderScreen();
    await pressControl('button', 'Add a to-do');

    fireEvent.changeText(await screen.findByLabelText('Title'), '  Chapter 3 ');
    for (const option of ['Tomorrow', 'Strict', 'Weekly', 'Pink']) {
      await pressControl('radio', option);
    }
    await pressControl('button', 'Save');

    await screen.findByText('Upcoming · 1');
    expect(await readTodos(reader)).toMatchObject([
      {
        title: 'Chapter 3',
        dueDate: '2027-01-12',
        studyMode: 'strict',
        repeat: 'weekly',
        color: 'pink',
      },
    ]);
  });

  it('refuses a title of 61 characters and names the limit', async () => {
    await renderScreen();

    await submitNewTodo('📚'.repeat(61));

    expect(await screen.findByText('Use 1 to 60 characters.')).toBeOnTheScreen();
  });

  it('keeps the input and says why when storage is full', async () => {
    await renderScreen();
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk is full'));

    await submitNewTodo('Chapter 3');

    expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Chapter 3');
  });

  it('brings a deleted to-do back on Undo', async () => {
    await renderScreen({ todos: [buildTodo()] });
    fireEvent.press(await screen.findByText('Chapter 3'));
    await pressControl('button', 'Delete');
    await screen.findByText('What will you study first?');

    await pressControl('button', 'Undo');

    expect(await screen.findByText('Today · 1')).toBeOnTheScreen();
  });
});
