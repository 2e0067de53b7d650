import { gradeAnswer } from '@secantly/domain/questions/gradeAnswer.js';
import { applyAttempt } from '@secantly/domain/rules/applyAttempt.js';
import { hasUnlimitedEnergy } from '@secantly/domain/rules/plans.js';
import { createStore } from 'zustand/vanilla';

const MAX_DURATION_MS = 3_600_000;
const RECENT_QUESTION_COUNT = 200;

const EMPTY_CHECKPOINT = { snapshot: null, lastAcknowledgedSequenceNumber: 0, clockOffsetMs: 0 };

/** An entry holds the request's `attempt`, and the `outcome` that replays it without its chapter. */
const applyEntry = (progress, { attempt, outcome }) =>
  applyAttempt(progress, { ...attempt, ...outcome });

function replayEntries(snapshot, entries) {
  return (
    snapshot && entries.reduce((progress, entry) => applyEntry(progress, entry).progress, snapshot)
  );
}

/** `progress` is always the last server snapshot with the queued `entries` applied. */
export function createProgressStore({ adapters: { clock, random }, attemptQueue, onStorageError }) {
  return createStore((set, get) => {
    function setQueueState(checkpoint, entries) {
      set({ checkpoint, entries, progress: replayEntries(checkpoint.snapshot, entries) });
      get().refreshClock();
    }

    function createEntry(question, { durationMs, ...attemptFields }) {
      const { checkpoint, entries, localDate, isUnlimited, getNow } = get();
      const lastSequenceNumber =
        entries.at(-1)?.sequenceNumber ?? checkpoint.lastAcknowledgedSequenceNumber;
      return {
        sequenceNumber: lastSequenceNumber + 1,
        attempt: {
          ...attemptFields,
          id: random.createUuid(),
          questionId: question.id,
          at: getNow().toISOString(),
          durationMs: Math.min(Math.max(0, Math.round(durationMs)), MAX_DURATION_MS),
          timeZone: clock.getTimeZone(),
        },
        outcome: {
          ...gradeAnswer(question, attemptFields.answer),
          conceptId: question.conceptId,
          level: question.level,
          localDate,
          isFree: isUnlimited,
        },
      };
    }

    return {
      checkpoint: EMPTY_CHECKPOINT,
      entries: [],
      progress: null,
      localDate: null,
      isUnlimited: false,
      recentQuestionIds: [],
      syncError: null,

      getNow: () => new Date(clock.getNow().getTime() + get().checkpoint.clockOffsetMs),

      /** Updates what depends on the time, so that midnight and expiry show while the app is open. */
      refreshClock() {
        const { progress, getNow } = get();
        set({
          localDate: clock.getLocalDate(getNow()),
          isUnlimited: progress !== null && hasUnlimitedEnergy(progress, getNow()),
        });
      },

      async load() {
        const { checkpoint, entries } = await attemptQueue.load();
        setQueueState(checkpoint ?? EMPTY_CHECKPOINT, entries);
      },

      /**
       * @param {{ answer: object, source: string, durationMs: number }} attemptFields
       * @returns {{ correct: boolean, misconceptionId: string | null, effects: object }}
       */
      recordAnswer(question, attemptFields) {
        get().refreshClock();
        const entry = createEntry(question, attemptFields);
        const { progress, effects } = applyEntry(get().progress, entry);
        set(({ entries, recentQuestionIds }) => ({
          progress,
          entries: [...entries, entry],
          recentQuestionIds: [...recentQuestionIds.slice(-RECENT_QUESTION_COUNT), question.id],
        }));
        attemptQueue.appendEntry(entry).catch(onStorageError);
        return {
          correct: entry.outcome.correct,
          misconceptionId: entry.outcome.misconceptionId,
          effects,
        };
      },

      /** `acknowledgedEntries` are the first entries of the queue, which `snapshot` includes. */
      async acceptSnapshot(snapshot, acknowledgedEntries) {
        const { checkpoint: previous, entries } = get();
        const checkpoint = {
          snapshot: snapshot.revision < previous.snapshot?.revision ? previous.snapshot : snapshot,
          lastAcknowledgedSequenceNumber:
            acknowledgedEntries.at(-1)?.sequenceNumber ?? previous.lastAcknowledgedSequenceNumber,
          clockOffsetMs: Date.parse(snapshot.serverTime) - clock.getNow().getTime(),
        };
        setQueueState(checkpoint, entries.slice(acknowledgedEntries.length));
        // If this fails, a restart sends the entries again and the server reports duplicates.
        await attemptQueue.saveCheckpoint(checkpoint, acknowledgedEntries).catch(() => {});
      },
    };
  });
}
