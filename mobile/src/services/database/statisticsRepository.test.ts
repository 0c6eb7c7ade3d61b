/** @jest-environment ./dev/testing/timeZoneEnvironment.js */
import fc from 'fast-check';

import { createStandInDatabase } from '../../../../dev/standIns/database';
import { buildSession, buildTodo } from '../../../../dev/testing/rows';
import { addCalendarDays, toLocalDate } from '../../domain/dates/localDate';
import { getCreditedSeconds } from '../../domain/sessions/focusSession';
import { containsDate, getCalendarRange } from '../../domain/statistics/dateRange';
import { sumSeconds } from '../../domain/statistics/rangeStatistics';
import { createBarPages, createTrendBuckets } from '../../domain/statistics/series';
import { createPieSlices } from '../../domain/statistics/todoSlices';
import { migrateDatabase } from './migrations';
import { readRangeStatistics } from './statisticsRepository';
import { mergeRows } from './syncedTables';

// Havana changes its clocks at midnight, and Lord Howe by half an hour.
const TIME_ZONES = [
  'Asia/Shanghai',
  'America/Los_Angeles',
  'America/Havana',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];
const TODAY = '2027-01-10';
const WEEK = getCalendarRange('week', TODAY);

async function readStatistics({ sessions, todos = [], range = WEEK }) {
  const connection = await createStandInDatabase().open('test');
  await migrateDatabase(connection);
  await mergeRows(connection, 'sessions', sessions);
  await mergeRows(connection, 'todos', todos);
  return readRangeStatistics(connection, range);
}

function buildCountUp(localTime, minutes, overrides = {}) {
  const start = new Date(localTime);
  return buildSession({
    timingMode: 'countup',
    startedAt: start.toISOString(),
    endedAt: new Date(start.getTime() + minutes * 60_000).toISOString(),
    localDate: toLocalDate(start),
    focusSeconds: minutes * 60,
    pomodorosCompleted: 0,
    ...overrides,
  });
}

const dateArbitrary = fc.nat(500).map((offset) => addCalendarDays('2026-01-01', offset));
const rangeArbitrary = fc.oneof(
  fc
    .tuple(fc.constantFrom('day', 'week', 'month', 'quarter', 'year'), dateArbitrary)
    .map(([kind, date]) => getCalendarRange(kind, date)),
  fc
    .tuple(dateArbitrary, fc.nat(365))
    .map(([start, length]) => ({ kind: 'custom', start, end: addCalendarDays(start, length) })),
);
const sessionArbitrary = fc.record({
  dayOffset: fc.oneof(fc.integer({ min: -1, max: 7 }), fc.nat(370)),
  hour: fc.nat(23),
  focusSeconds: fc.integer({ min: 60, max: 43_200 }),
  state: fc.constantFrom('completed', 'abandoned'),
  todoId: fc.option(fc.nat(50).map(String)),
});

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeAll(() => setTimeZone(timeZone));

  it('runs in that time zone', () => {
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
  });

  it('counts a session at 07:00 on 11 January on the 11th, in hour 7', async () => {
    const sessions = [buildCountUp('2027-01-11T07:00', 25)];

    const tenth = await readStatistics({ sessions, range: getCalendarRange('day', '2027-01-10') });
    const eleventh = await readStatistics({
      sessions,
      range: getCalendarRange('day', '2027-01-11'),
    });

    expect(tenth.totalSeconds).toBe(0);
    expect(eleventh.hourlySeconds[7]).toBe(1500);
  });

  it('totals 60 minutes for 3, 4 and 10 January in the week viewed on the 10th', async () => {
    const sessions = ['03', '04', '10'].map((day) => buildCountUp(`2027-01-${day}T09:00`, 30));

    const statistics = await readStatistics({ sessions, range: getCalendarRange('week', TODAY) });

    expect(statistics.totalSeconds).toBe(3600);
  });

  it('counts a session that crosses midnight whole on its first date', async () => {
    const statistics = await readStatistics({ sessions: [buildCountUp('2027-01-10T23:30', 90)] });

    expect(statistics.dailySeconds).toEqual({ '2027-01-10': 5400 });
  });

  it('draws each of the 365 days of a year with clock changes once', async () => {
    const range = getCalendarRange('year', TODAY);

    const bars = createBarPages(await readStatistics({ sessions: [], range })).flat();

    expect(bars).toHaveLength(365);
    expect(new Set(bars.map(({ start }) => start)).size).toBe(365);
  });

  it('gives the pie, bar and line of any range the same total', async () => {
    const property = fc.asyncProperty(
      rangeArbitrary,
      fc.array(sessionArbitrary, { maxLength: 40, size: 'max' }),
      async (range, drafts) => {
        const sessions = drafts.map(({ dayOffset, hour, ...fields }) =>
          buildCountUp(
            `${addCalendarDays(range.start, dayOffset)}T${String(hour).padStart(2, '0')}:37`,
            fields.focusSeconds / 60,
            { ...fields, pomodorosCompleted: Math.floor(fields.focusSeconds / 1500) },
          ),
        );
        const expectedSeconds = sessions
          .filter(({ localDate }) => containsDate(range, localDate))
          .reduce((sum, session) => sum + getCreditedSeconds(session), 0);

        const statistics = await readStatistics({ sessions, range });

        expect([
          statistics.totalSeconds,
          sumSeconds(createPieSlices(statistics.todoTotals)),
          sumSeconds(createBarPages(statistics).flat()),
          sumSeconds(createTrendBuckets(statistics)),
        ]).toEqual(Array(4).fill(expectedSeconds));
      },
    );
    await fc.assert(property, { seed: timeZone.length, numRuns: 20 });
  });
});

it('credits only the whole Pomodoros of an abandoned session', async () => {
  const session = buildSession({ localDate: TODAY, state: 'abandoned', focusSeconds: 2400 });

  const statistics = await readStatistics({ sessions: [session] });

  expect(statistics).toMatchObject({ totalSeconds: 1500, pomodoroCount: 1 });
});

it('leaves out a deleted session', async () => {
  const session = buildSession({ localDate: TODAY, deletedAt: '2027-01-10T12:00:00.000Z' });

  expect((await readStatistics({ sessions: [session] })).totalSeconds).toBe(0);
});

it("keeps a deleted to-do's sessions under its last title", async () => {
  const todo = buildTodo({ title: 'Renamed', deletedAt: '2027-01-10T12:00:00.000Z' });
  const session = buildSession({ localDate: TODAY, todoId: todo.id, todoTitle: 'Original' });

  const { todoTotals } = await readStatistics({ sessions: [session], todos: [todo] });

  expect(todoTotals).toMatchObject([{ title: 'Renamed', seconds: 1500 }]);
});

it('uses the recorded title of a to-do that has not arrived yet', async () => {
  const session = buildSession({ localDate: TODAY, todoId: 'unknown', todoTitle: 'Essay' });

  const { todoTotals } = await readStatistics({ sessions: [session] });

  expect(todoTotals).toMatchObject([{ title: 'Essay' }]);
});

it('reads a range from the date index alone, without the table', async () => {
  const connection = await createStandInDatabase().open('test');
  await migrateDatabase(connection);
  const steps = [];
  const query = async (sql, parameters) => {
    const plan = await connection.query(`EXPLAIN QUERY PLAN ${sql}`, parameters);
    steps.push(plan.find(({ detail }) => detail.includes(' sessions ')).detail);
    return [];
  };

  await readRangeStatistics({ query }, getCalendarRange('day', TODAY));

  expect(steps).toEqual(Array(3).fill(expect.stringContaining('COVERING INDEX sessionsByDate')));
});
