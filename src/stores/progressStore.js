import { gradeAnswer } from '@secantly/domain/questions/gradeAnswer.js';
import { applyAttempt } from '@secantly/domain/rules/applyAttempt.js';
import { hasUnlimitedEnergy } from '@secantly/domain/rules/plans.js';
import { createStore } from 'zustand/vanilla';

const MAX_DURATION_MS = 3_600_000;
const RECENT_QUESTION_COUNT = 200;

const EMPTY_CHECKPOINT = { snapshot: null, lastAcknowledgedSequenceNumber: 0, clockOffsetMs: 0 };

/**
 * An entry holds the request's `attempt`, and the `outcome` that replays it without its chapter.
 * An exam answer is not graded on the device, so its `outcome` is null and it changes nothing.
 */
const applyEntry = (progress, { attempt, outcome }) =>
  outcome ? applyAttempt(progress, { ...attempt, ...outcome }) : { progress };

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

    const getClockOffsetMs = (serverTime) => Date.parse(serverTime) - clock.getNow().getTime();

    function gradeOutcome(question, answer) {
      const { localDate, isUnlimited } = get();
      return {
        ...gradeAnswer(question, answer),
        conceptId: question.conceptId,
        level: question.level,
        localDate,
        isFree: isUnlimited,
      };
    }

    function createEntry(question, { durationMs, ...attemptFields }, outcome) {
      const { checkpoint, entries, getNow } = get();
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
        outcome,
      };
    }

    function queueAnswer(question, attemptFields, outcome) {
      const entry = createEntry(question, attemptFields, outcome);
      const { progress, effects } = applyEntry(get().progress, entry);
      set(({ entries, recentQuestionIds }) => ({
        progress,
        entries: [...entries, entry],
        recentQuestionIds: [...recentQuestionIds.slice(-RECENT_QUESTION_COUNT), question.id],
      }));
      attemptQueue.appendEntry(entry).catch(onStorageError);
      return { entry, effects };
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
       * @returns {{ entry: object, effects: object }}
       */
      recordAnswer(question, attemptFields) {
        get().refreshClock();
        return queueAnswer(question, attemptFields, gradeOutcome(question, attemptFields.answer));
      },

      recordUngradedAnswer: (question, attemptFields) => queueAnswer(question, attemptFields, null),

      /** Corrects `getNow` by a response's `serverTime`. The next snapshot stores the offset. */
      setServerTime(serverTime) {
        set({ checkpoint: { ...get().checkpoint, clockOffsetMs: getClockOffsetMs(serverTime) } });
      },

      /** `acknowledgedEntries` are the first entries of the queue, which `snapshot` includes. */
      async acceptSnapshot(snapshot, acknowledgedEntries) {
        const { checkpoint: previous, entries } = get();
        const checkpoint = {
          snapshot: snapshot.revision < previous.snapshot?.revision ? previous.snapshot : snapshot,
          lastAcknowledgedSequenceNumber:
            acknowledgedEntries.at(-1)?.sequenceNumber ?? previous.lastAcknowledgedSequenceNumber,
          clockOffsetMs: getClockOffsetMs(snapshot.serverTime),
        };
        setQueueState(checkpoint, entries.slice(acknowledgedEntries.length));
        // If this fails, a restart sends the entries again and the server reports duplicates.
        await attemptQueue.saveCheckpoint(checkpoint, acknowledgedEntries).catch(() => {});
      },
    };
  });
}
