import * as fc from 'fast-check';

import { applyAttempt } from '../rules/applyAttempt.js';

const TODAY = '2027-03-10';
const SEEDED = { seed: 20270310, numRuns: 200 };

function createProgress({ balance = 40, level, streak = 0, correctRetries } = {}) {
  return {
    energy: { balance, lastRefillDate: TODAY },
    concepts: level ? [{ conceptId: 'c', level, streak, lastPracticedAt: null }] : [],
    mistakes:
      correctRetries === undefined
        ? []
        : [{ questionId: 'q', conceptId: 'c', misconceptionId: 'old', correctRetries }],
  };
}

function createAttempt(overrides) {
  return {
    questionId: 'q',
    conceptId: 'c',
    level: 1,
    source: 'practice',
    correct: true,
    misconceptionId: null,
    at: `${TODAY}T10:00:00.000Z`,
    localDate: TODAY,
    isFree: false,
    ...overrides,
  };
}

const apply = (state, attempt) => applyAttempt(createProgress(state), createAttempt(attempt));
const applyAll = (progress, attempts) =>
  attempts.reduce((current, attempt) => applyAttempt(current, attempt).progress, progress);

describe('energy', () => {
  it.each([
    ['a practice answer costs 1', { balance: 40 }, {}, 39],
    ['the balance stops at 0', { balance: 0 }, {}, 0],
    ['a paid plan spends nothing', { balance: 20 }, { isFree: true }, 20],
    ['an assignment costs nothing', { balance: 20 }, { source: 'assignment' }, 20],
    ['a retry costs 1', { balance: 20, correctRetries: 0 }, { source: 'mistake' }, 19],
    ['a clearing retry adds 5', { balance: 30, correctRetries: 2 }, { source: 'mistake' }, 35],
    ['a clearing retry stops at 40', { balance: 38, correctRetries: 2 }, { source: 'mistake' }, 40],
    ['a retry without an entry costs nothing', { balance: 20 }, { source: 'mistake' }, 20],
    ['a later date refills first', { balance: 3 }, { localDate: '2027-03-11' }, 39],
    ['an earlier date changes nothing', { balance: 20 }, { localDate: '2027-03-09' }, 20],
  ])('%s', (name, state, attempt, expectedBalance) => {
    expect(apply(state, attempt).progress.energy.balance).toBe(expectedBalance);
  });
});

describe('levels', () => {
  it.each([
    ['a correct answer extends the streak', { level: 1, streak: 1 }, {}, [1, 2]],
    ['the third correct answer raises the level', { level: 1, streak: 2 }, {}, [2, 0]],
    [
      'a wrong answer resets the streak only',
      { level: 3, streak: 2 },
      { level: 3, correct: false },
      [3, 0],
    ],
    ['a lower-level question moves nothing', { level: 3, streak: 2 }, { level: 2 }, [3, 2]],
    ['a retry moves nothing', { level: 1, streak: 2 }, { source: 'mistake' }, [1, 2]],
    ['an assignment moves nothing', { level: 1, streak: 2 }, { source: 'assignment' }, [1, 2]],
    ['a mastered concept stays mastered', { level: 6 }, { level: 5 }, [6, 0]],
  ])('%s', (name, state, attempt, [level, streak]) => {
    expect(apply(state, attempt).progress.concepts).toMatchObject([{ level, streak }]);
  });

  it.each([
    [1, 10],
    [5, 60],
  ])('leaving level %i awards %i points', (level, points) => {
    expect(apply({ level, streak: 2 }, { level }).effects.points).toBe(points);
  });
});

describe('mistakes', () => {
  const wrong = { correct: false, misconceptionId: 'new' };

  it.each([
    ['a wrong answer opens an entry', {}, wrong, [0]],
    ['a wrong assignment answer opens an entry', {}, { ...wrong, source: 'assignment' }, [0]],
    ['a wrong practice answer keeps the retry count', { correctRetries: 2 }, wrong, [2]],
    ['a correct practice answer is not a retry', { correctRetries: 1 }, {}, [1]],
    ['a correct retry adds 1', { correctRetries: 1 }, { source: 'mistake' }, [2]],
    ['a wrong retry resets to 0', { correctRetries: 2 }, { ...wrong, source: 'mistake' }, [0]],
    ['the third correct retry clears the entry', { correctRetries: 2 }, { source: 'mistake' }, []],
    [
      'any answer clears the entry of a voided question',
      { correctRetries: 0 },
      { ...wrong, isVoided: true },
      [],
    ],
    ['a voided question opens no entry', {}, { ...wrong, isVoided: true }, []],
  ])('%s', (name, state, attempt, expectedCounts) => {
    const { mistakes } = apply(state, attempt).progress;
    expect(mistakes.map(({ correctRetries }) => correctRetries)).toEqual(expectedCounts);
  });

  it('shows the latest misconception', () => {
    expect(apply({ correctRetries: 1 }, wrong).progress.mistakes[0].misconceptionId).toBe('new');
  });
});

describe('any sequence of attempts', () => {
  const attemptSequences = fc.array(
    fc
      .record({
        questionId: fc.constantFrom('q1', 'q2'),
        level: fc.integer({ min: 1, max: 5 }),
        source: fc.constantFrom('practice', 'practice', 'mistake', 'assignment'),
        correct: fc.constantFrom(true, true, true, false),
        localDate: fc.constantFrom('2027-03-09', TODAY, TODAY, '2027-03-11'),
      })
      .map(createAttempt),
    { maxLength: 300, size: 'max' },
  );

  function listStates(attempts) {
    const states = [createProgress({ level: 1 })];
    for (const attempt of attempts) states.push(applyAttempt(states.at(-1), attempt).progress);
    return states;
  }

  it('keeps the balance from 0 to 40', () => {
    const isInRange = ({ energy }) => energy.balance >= 0 && energy.balance <= 40;
    fc.assert(
      fc.property(attemptSequences, (attempts) => listStates(attempts).every(isInRange)),
      SEEDED,
    );
  });

  it('never lowers a level', () => {
    fc.assert(
      fc.property(attemptSequences, (attempts) => {
        const levels = listStates(attempts).map(({ concepts }) => concepts[0].level);
        expect(levels).toEqual([...levels].sort());
      }),
      SEEDED,
    );
  });

  it('gives the same state for any split into batches, with the snapshot serialised between them', () => {
    fc.assert(
      fc.property(attemptSequences, fc.array(fc.nat(300)), (attempts, splitIndexes) => {
        const bounds = [0, ...splitIndexes.sort((first, second) => first - second), Infinity];
        const batched = bounds
          .slice(1)
          .map((end, index) => attempts.slice(bounds[index], end))
          .reduce(
            (progress, batch) => JSON.parse(JSON.stringify(applyAll(progress, batch))),
            createProgress(),
          );
        expect(batched).toEqual(applyAll(createProgress(), attempts));
      }),
      SEEDED,
    );
  });
});
