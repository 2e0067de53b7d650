import { formatCountdown, formatDeadline, formatDeadlineDay } from '@/utils/formatDeadlines';
import { listReminders, MAX_REMINDER_COUNT } from '@/utils/listReminders';

/** Returns a local time in March 2027, whose first day is a Monday. */
const getInstant = (day, hour) => new Date(2027, 2, day, hour).toISOString();
const NOW = new Date(getInstant(1, 9));

function createAssignment(overrides) {
  return {
    id: 'assignment',
    type: 'homework',
    title: 'Chain rule practice',
    className: 'Year 12',
    state: 'published',
    dueAt: getInstant(3, 16),
    timeLimitMin: null,
    submission: { state: 'not_started', startedAt: null, deadlineAt: null },
    ...overrides,
  };
}

const listTimes = (overrides, clockOffsetMs = 0) =>
  listReminders([createAssignment(overrides)], NOW, clockOffsetMs).map(({ at }) => at);

describe('listReminders', () => {
  it('reminds the evening before and with an hour left', () => {
    expect(listTimes()).toEqual([getInstant(2, 18), getInstant(3, 15)]);
  });

  it('words the due date from the time of each reminder', () => {
    expect(listReminders([createAssignment()], NOW, 0).map(({ body }) => body)).toEqual([
      'Due tomorrow at 16:00 · Year 12',
      'Due today at 16:00 · Year 12',
    ]);
  });

  it('leaves out a reminder at night', () => {
    expect(listTimes({ dueAt: getInstant(2, 0) })).toEqual([getInstant(1, 18)]);
  });

  it('leaves out a reminder in the past', () => {
    expect(listTimes({ dueAt: getInstant(1, 16) })).toEqual([getInstant(1, 15)]);
  });

  it("counts back from an exam's latest full-length start", () => {
    expect(listTimes({ type: 'exam', timeLimitMin: 120 }).at(-1)).toBe(getInstant(3, 13));
  });

  it('shifts the times for a device clock that is an hour behind', () => {
    expect(listTimes({}, 3_600_000)).toEqual([getInstant(2, 17), getInstant(3, 14)]);
  });

  it('stays within the limit of scheduled notifications', () => {
    const assignments = Array.from({ length: 100 }, (_, id) => createAssignment({ id }));
    expect(listReminders(assignments, NOW, 0)).toHaveLength(MAX_REMINDER_COUNT);
  });
});

describe('deadline text', () => {
  it('gives midnight to the day that it ends', () => {
    expect(formatDeadline(getInstant(2, 0), NOW)).toBe('today at midnight');
  });

  it.each([
    [getInstant(2, 0), 'Today'],
    [getInstant(5, 16), 'Fri'],
    [getInstant(8, 16), '8 Mar'],
  ])('labels %s as %s', (instant, expected) => {
    expect(formatDeadlineDay(instant, NOW)).toBe(expected);
  });

  it.each([
    [9, '00:09'],
    [1800, '30:00'],
    [3900, '1:05:00'],
  ])('formats %i seconds as %s', (seconds, expected) => {
    expect(formatCountdown(seconds)).toBe(expected);
  });
});
