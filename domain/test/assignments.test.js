import { checkDueAt, listAssignmentProblems, listRepeatDates } from '../rules/assignmentFields.js';
import { normalizeCode } from '../rules/codes.js';
import { getExamClosesAt, getExamDeadline, isExamAnswerLate } from '../rules/examTiming.js';

const EXAM = { timeLimitMin: 40, dueAt: '2027-03-10T09:40:00.000Z' };
const TIME = { now: '2027-03-10T09:00:00.000Z', localDate: '2027-03-10' };

describe('exam timing', () => {
  it.each([
    ['08:00', 0, '08:40'],
    ['08:00', 25, '08:50'],
    ['09:00', 0, '09:40'],
    ['09:00', 25, '09:50'],
    ['09:30', 25, '09:50'],
  ])('ends a start at %s with %i%% extra time at %s', (start, extraTimePercent, expected) => {
    const startedAt = `2027-03-10T${start}:00.000Z`;
    expect(getExamDeadline(EXAM, { startedAt, extraTimePercent })).toBe(
      `2027-03-10T${expected}:00.000Z`,
    );
  });

  it('closes 30 seconds after the last deadline', () => {
    expect(getExamClosesAt(EXAM, 25)).toBe('2027-03-10T09:50:30.000Z');
  });

  it.each([
    ['09:40:30.000', false],
    ['09:40:30.001', true],
  ])('marks an answer received at %s with isLate %s', (time, expected) => {
    const submission = {
      deadlineAt: EXAM.dueAt,
      submittedAt: null,
      closesAt: getExamClosesAt(EXAM, 25),
    };
    expect(isExamAnswerLate(submission, `2027-03-10T${time}Z`)).toBe(expected);
  });
});

describe('assignment fields', () => {
  it('lists every problem of an empty exam form', () => {
    expect(listAssignmentProblems({ type: 'exam', title: ' ', conceptIds: [] }, TIME)).toEqual([
      { field: 'title', code: 'title_required' },
      { field: 'conceptIds', code: 'no_questions' },
      { field: 'dueAt', code: 'due_date_required' },
      { field: 'timeLimitMin', code: 'invalid_time_limit' },
    ]);
  });

  it.each([
    ['2028-03-10T09:00:00.000Z', null],
    ['2028-03-10T09:00:00.001Z', 'due_date_too_late'],
  ])('checks the due date %s, at the limit of 366 days, as %s', (dueAt, expected) => {
    expect(checkDueAt(dueAt, TIME.now)).toBe(expected);
  });

  it('needs no due date for a check-in', () => {
    const fields = { type: 'checkin', title: 'Daily', conceptIds: ['chain-rule'] };
    expect(listAssignmentProblems(fields, TIME)).toEqual([]);
  });

  it('repeats from the first date to the last, inclusive, with Sunday as 7', () => {
    expect(listRepeatDates({ weekdays: [3, 7], until: '2027-03-17' }, '2027-03-10')).toEqual([
      '2027-03-10',
      '2027-03-14',
      '2027-03-17',
    ]);
  });
});

describe('code entry', () => {
  it('ignores case, spaces and hyphens', () => {
    expect(normalizeCode(' ab3 - k9\u2011z ')).toBe('AB3K9Z');
  });
});
