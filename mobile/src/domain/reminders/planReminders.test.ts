import { lightFormat } from 'date-fns';
import fc from 'fast-check';

import { DEFAULT_WINDOWS } from '../checkIns/windows';
import { addCalendarDays } from '../dates/localDate';
import { planReminders, type ReminderSources } from './planReminders';
import { DEFAULT_REMINDER_SETTINGS, type ReminderKind } from './reminderSettings';

const parseTime = (localTime: string) => new Date(localTime).getTime();

const NOW = parseTime('2027-01-11T06:00');
const SOURCES: ReminderSources = {
  settings: DEFAULT_REMINDER_SETTINGS,
  windows: DEFAULT_WINDOWS,
  checkIns: [],
  dueTodos: [],
  pinnedExam: null,
  focusInterval: null,
};

function listFireTimes(kind: ReminderKind, overrides: Partial<ReminderSources> = {}, now = NOW) {
  return planReminders({ ...SOURCES, ...overrides }, now)
    .filter((reminder) => reminder.kind === kind)
    .map((reminder) => lightFormat(reminder.fireAt, 'MM-dd HH:mm'));
}

function createSettings(wakeTime: string) {
  return { ...DEFAULT_REMINDER_SETTINGS, checkInTimes: { wake: wakeTime, sleep: null } };
}

function createFocusInterval(start: string, end: string) {
  return { startAt: parseTime(`2027-01-11T${start}`), endAt: parseTime(`2027-01-11T${end}`) };
}

describe('check-in reminders', () => {
  it('fire 30 minutes before the window closes by default', () => {
    expect(listFireTimes('wake')[0]).toBe('01-11 09:30');
    expect(listFireTimes('sleep')[0]).toBe('01-12 00:30');
  });

  it('keep the sleep reminder of the previous date after midnight', () => {
    expect(listFireTimes('sleep', {}, parseTime('2027-01-12T00:10'))[0]).toBe('01-12 00:30');
  });

  it('fire at the chosen time', () => {
    expect(listFireTimes('wake', { settings: createSettings('07:15') })[0]).toBe('01-11 07:15');
  });

  it('use the default when the chosen time is outside the window', () => {
    expect(listFireTimes('wake', { settings: createSettings('11:00') })[0]).toBe('01-11 09:30');
  });

  it('fire at the start of a window that is shorter than 30 minutes', () => {
    const windows = { ...DEFAULT_WINDOWS, wakeStart: '06:50', wakeEnd: '07:00' };

    expect(listFireTimes('wake', { windows })[0]).toBe('01-11 06:50');
  });

  it('skip a date that has its check-in', () => {
    const checkIns = [{ kind: 'wake' as const, localDate: '2027-01-11' }];

    expect(listFireTimes('wake', { checkIns })[0]).toBe('01-12 09:30');
  });

  it('are omitted when switched off', () => {
    const isEnabled = { ...DEFAULT_REMINDER_SETTINGS.isEnabled, wake: false };

    expect(listFireTimes('wake', { settings: { ...SOURCES.settings, isEnabled } })).toEqual([]);
  });
});

describe('to-do reminders', () => {
  it('fire once for each due date from today on', () => {
    const dueTodos = ['2027-01-10', '2027-01-13', '2027-01-11', '2027-01-13'].map((dueDate) => ({
      title: 'Chapter 3',
      dueDate,
    }));

    expect(listFireTimes('todo', { dueTodos })).toEqual(['01-11 08:00', '01-13 08:00']);
  });
});

describe('exam reminders', () => {
  it('fire 30, 7 and 1 days before the pinned exam', () => {
    const pinnedExam = { name: 'Gaokao', date: '2027-06-07' };

    expect(listFireTimes('exam', { pinnedExam })).toEqual([
      '05-08 18:00',
      '05-31 18:00',
      '06-06 18:00',
    ]);
  });

  it('omit the dates that have passed', () => {
    const pinnedExam = { name: 'Mock exam', date: '2027-01-14' };

    expect(listFireTimes('exam', { pinnedExam })).toEqual(['01-13 18:00']);
  });
});

describe('a reminder that is due during focus', () => {
  it('fires one minute after the session', () => {
    const focusInterval = createFocusInterval('09:15', '09:40');

    expect(listFireTimes('wake', { focusInterval })[0]).toBe('01-11 09:41');
  });

  it('is dropped when its window closes before the session ends', () => {
    const focusInterval = createFocusInterval('09:15', '10:10');

    expect(listFireTimes('wake', { focusInterval })[0]).toBe('01-12 09:30');
  });
});

describe('planReminders', () => {
  const busySources = {
    ...SOURCES,
    pinnedExam: { name: 'Mock exam', date: '2027-02-12' },
    dueTodos: Array.from({ length: 100 }, (_, index) => ({
      title: 'Chapter 3',
      dueDate: addCalendarDays('2027-01-11', index),
    })),
  };

  it('plans at most 31 reminders', () => {
    expect(planReminders(busySources, NOW)).toHaveLength(31);
  });

  it('plans none inside any focus interval', () => {
    const minutes = fc.integer({ min: 0, max: 48 * 60 });
    const property = fc.property(minutes, minutes, (offsetMinutes, durationMinutes) => {
      const startAt = NOW + offsetMinutes * 60_000;
      const endAt = startAt + durationMinutes * 60_000;

      const reminders = planReminders(
        { ...busySources, focusInterval: { startAt, endAt } },
        startAt,
      );

      expect(reminders.filter(({ fireAt }) => fireAt <= endAt)).toEqual([]);
    });

    fc.assert(property, { seed: 1 });
  });
});
