import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  createStaticNavigation,
  NavigationIndependentTree,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Text } from 'react-native';

import { buildTodo } from '../../../../dev/testing/rows';
import { seedRows } from '../../../../dev/testing/seedRows';
import { createTestApp } from '../../../../dev/testing/testApp';
import { ActiveTimerBar } from '../../components/timer/ActiveTimerBar';
import { FocusGate } from '../../components/timer/FocusGate';
import { TimerHost } from '../../components/timer/TimerHost';
import { timerRoutes } from '../../navigation/routes/timer';
import { useTimerPreferencesStore } from '../../store/timerPreferencesStore';
import { useTimerStore } from '../../store/timerStore';
import { FocusScreen } from './FocusScreen';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const EmptyScreen = () => null;
const NotesScreen = () => (
  <FocusGate>
    <Text>The feed</Text>
  </FocusGate>
);

const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: () => <ActiveTimerBar />,
  screens: { Focus: FocusScreen, Home: EmptyScreen, Todos: EmptyScreen, Notes: NotesScreen },
});
const Navigation = createStaticNavigation(
  createNativeStackNavigator({
    screenOptions: { headerShown: false },
    layout: ({ children }) => (
      <>
        {children}
        <TimerHost />
      </>
    ),
    screens: { Tabs, ...timerRoutes, PostEditor: EmptyScreen },
  }),
);

const navigation = createNavigationContainerRef();
const onCommit = jest.fn();
const getRouteName = () => navigation.getCurrentRoute().name;
let app;
let database;

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

async function openFocusTab(todoFields?) {
  const todo = buildTodo(todoFields);
  app = createTestApp();
  database = await seedRows(app, { todos: [todo] });
  jest.useFakeTimers();
  await app.render(
    <Profiler id="app" onRender={onCommit}>
      <NavigationIndependentTree>
        <Navigation ref={navigation} />
      </NavigationIndependentTree>
    </Profiler>,
  );
  if (!todoFields) return;
  await act(async () =>
    navigation.navigate('Tabs', { screen: 'Focus', params: { todoId: todo.id } }),
  );
  await screen.findByText(todo.title);
}

async function startSession(todoFields?) {
  await openFocusTab(todoFields);
  await pressButton('Start focus');
}

async function tickAfter(seconds) {
  await act(async () => {
    app.actions.advanceClock(seconds);
    jest.advanceTimersByTime(1015);
  });
}

beforeEach(() => useTimerPreferencesStore.setState(useTimerPreferencesStore.getInitialState()));
afterEach(() => jest.useRealTimers());

describe('the Focus tab', () => {
  it("starts with the to-do's preset", async () => {
    await startSession({ timingMode: 'countdown', targetMinutes: 45 });

    expect(screen.getByRole('timer')).toHaveTextContent('45:00');
    expect(await screen.findByRole('heading', { name: 'Chapter 3' })).toBeOnTheScreen();
  });

  it('names the range when the typed minutes are outside it', async () => {
    await openFocusTab({ timingMode: 'countdown', targetMinutes: 45 });
    await pressButton('45 minutes, change length');

    await fireEventAsync.changeText(screen.getByLabelText('Minutes'), '241');
    await pressButton('Set length');

    expect(screen.getByText('Enter a whole number from 1 to 240.')).toBeOnTheScreen();
  });
});

describe('the running timer', () => {
  it('commits once a second', async () => {
    await startSession();
    await tickAfter(1);
    onCommit.mockClear();

    for (let second = 0; second < 5; second += 1) await tickAfter(1);

    expect(onCommit).toHaveBeenCalledTimes(5);
  });

  it('dims after 30 s without a touch, until it is tapped', async () => {
    await startSession();
    await act(async () => jest.advanceTimersByTime(30_000));

    await pressButton('Tap to show the timer');

    expect(screen.queryByText('Tap to show the timer')).toBeNull();
  });

  it('says what ending early will credit', async () => {
    await startSession();
    await tickAfter(2700);

    await pressButton('End');

    expect(screen.getByText(/so you keep 25 min/)).toBeOnTheScreen();
  });

  it('returns from the minimised bar', async () => {
    await startSession();
    await pressButton('Minimise');

    await pressButton('Open the running timer');

    expect(getRouteName()).toBe('RunningTimer');
  });

  it('opens the Summary when a minimised session ends', async () => {
    await startSession();
    await pressButton('Minimise');

    await tickAfter(3300);

    expect(getRouteName()).toBe('SessionSummary');
  });

  it('tells of a void Pomodoro without leaving a study room', async () => {
    await openFocusTab();
    await act(async () => useTimerStore.setState({ isInRoom: true }));
    await fireEventAsync.press(screen.getByRole('radio', { name: 'Top student' }));
    await pressButton('Start focus');

    await act(async () => app.actions.simulateBackground('appSwitched', 15));

    expect(screen.getByText(/^Pomodoro void/)).toBeOnTheScreen();
    expect(getRouteName()).toBe('Focus');
  });

  it('holds Notes in top-student mode until the break', async () => {
    await startSession({ studyMode: 'top' });
    await act(async () => navigation.navigate('Tabs', { screen: 'Notes' }, { pop: true }));
    expect(screen.queryByText('The feed')).toBeNull();

    await tickAfter(1500);

    expect(screen.getByText('The feed')).toBeOnTheScreen();
  });

  it('asks before Back abandons a strict session', async () => {
    await startSession({ studyMode: 'strict' });

    await act(async () => navigation.goBack());

    expect(screen.getByText('End this session?')).toBeOnTheScreen();
  });

  it('closes a screen that a link opens over a strict session', async () => {
    await startSession({ studyMode: 'strict' });

    await act(async () => navigation.navigate('PostEditor'));

    expect(getRouteName()).toBe('RunningTimer');
  });
});

describe('the Summary', () => {
  it.each([
    [{ studyMode: 'strict' }, 'Todos'],
    [undefined, 'Home'],
  ])('after a session on to-do %j, leads to %s', async (todoFields, expected) => {
    await startSession(todoFields);
    await tickAfter(3300);

    await pressButton('Done');

    expect(getRouteName()).toBe(expected);
  });

  it('returns to the screen that was open when a minimised session ended', async () => {
    await startSession();
    await pressButton('Minimise');
    await act(async () => navigation.navigate('PostEditor'));
    await tickAfter(3300);

    await pressButton('Done');

    expect(getRouteName()).toBe('PostEditor');
  });

  it('replaces the running timer also when another screen covers it', async () => {
    await startSession();
    await act(async () => navigation.navigate('PostEditor'));

    await tickAfter(3300);

    expect(navigation.getRootState().routes.map(({ name }) => name)).toEqual([
      'Tabs',
      'PostEditor',
      'SessionSummary',
    ]);
  });

  it('saves the note on Back', async () => {
    await startSession();
    await tickAfter(3300);
    await fireEventAsync.changeText(screen.getByLabelText(/What did you get done/), ' 第3章 ');

    await act(async () => navigation.goBack());

    await waitFor(() => expect(getRouteName()).toBe('Focus'));
    expect(await database.query('SELECT note FROM sessions', [])).toEqual([{ note: '第3章' }]);
  });

  it('saves the note at a pause in typing', async () => {
    await startSession();
    await tickAfter(3300);

    await fireEventAsync.changeText(screen.getByLabelText(/What did you get done/), '第3章');
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(await database.query('SELECT note FROM sessions', [])).toEqual([{ note: '第3章' }]);
  });

  it('stays open and names the limit when the note is too long', async () => {
    await startSession();
    await tickAfter(3300);
    await fireEventAsync.changeText(
      screen.getByLabelText(/What did you get done/),
      'a'.repeat(2001),
    );

    await pressButton('Done');

    expect(await screen.findByText('Use at most 2000 characters.')).toBeOnTheScreen();
  });

  it('completes the to-do', async () => {
    await startSession({});
    await tickAfter(3300);

    await fireEventAsync.press(await screen.findByRole('checkbox', { name: 'Complete to-do' }));

    expect(await screen.findByRole('checkbox', { name: 'To-do completed' })).toBeChecked();
  });
});
