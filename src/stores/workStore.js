import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { createWorkCache } from '@/services/storage/workCache';
import {
  fetchStudentWork,
  postStartAssignment,
  postSubmitExam,
} from '@/services/submissionService';
import { isExam, isOpen } from '@/utils/studentWork';

const MAX_PREFETCH_COUNT = 20;

/** @param {object} entry the attempt queue's entry. An exam's has no `outcome`. */
function createLocalAnswer({ sequenceNumber, attempt, outcome }, worksById) {
  const { assignmentId, questionId, answer, at } = attempt;
  return {
    sequenceNumber,
    assignmentId,
    questionId,
    answer,
    isLate: Date.parse(at) >= Date.parse(worksById[assignmentId]?.assignment.closesAt),
    correct: outcome?.correct ?? null,
    misconceptionId: outcome?.misconceptionId ?? null,
  };
}

/**
 * Holds the server's last copy of each assignment in `worksById`, and in `localAnswers` the answers
 * given since. `applyLocalAnswers` combines the two.
 */
export function createWorkStore({ adapters, apiClient, userId, progressStore }) {
  const cache = createWorkCache(adapters, userId);
  const savedSequenceNumbersById = new Map();
  let mutationCount = 0;

  return createStore((set, get) => {
    function removeLocalAnswers(isRemoved) {
      if (!get().localAnswers.some(isRemoved)) return;
      set({ localAnswers: get().localAnswers.filter((answer) => !isRemoved(answer)) });
      cache.writeLocalAnswers(get().localAnswers);
    }

    function saveWork(newWork) {
      const { id } = newWork.assignment;
      const { worksById } = get();
      const work = replaceEqualDeep(worksById[id], newWork);
      if (work === worksById[id]) return;
      set({ worksById: { ...worksById, [id]: work } });
      cache.writeWork(work);
    }

    /**
     * The response includes every attempt that was acknowledged before the request was sent. It is
     * discarded if, when it arrives, `isStale()` is true or the saved copy includes later attempts.
     */
    async function requestWork(sendRequest, assignmentId, isStale = () => false) {
      const { lastAcknowledgedSequenceNumber } = progressStore.getState().checkpoint;
      const { serverTime, ...work } = await sendRequest(apiClient, assignmentId);
      const isSuperseded =
        lastAcknowledgedSequenceNumber < (savedSequenceNumbersById.get(assignmentId) ?? 0);
      if (isStale() || isSuperseded) return;
      savedSequenceNumbersById.set(assignmentId, lastAcknowledgedSequenceNumber);
      progressStore.getState().setServerTime(serverTime);
      saveWork(work);
      removeLocalAnswers(
        (answer) =>
          answer.assignmentId === assignmentId &&
          answer.sequenceNumber <= lastAcknowledgedSequenceNumber,
      );
    }

    async function mutateWork(sendRequest, assignmentId) {
      await requestWork(sendRequest, assignmentId);
      mutationCount += 1;
    }

    function removeUnlistedWorks(assignments) {
      const listedIds = new Set(assignments.map(({ id }) => id));
      const entries = Object.entries(get().worksById);
      if (entries.every(([id]) => listedIds.has(id))) return;
      set({ worksById: Object.fromEntries(entries.filter(([id]) => listedIds.has(id))) });
      cache.removeWorks(entries.map(([id]) => id).filter((id) => !listedIds.has(id)));
      removeLocalAnswers(({ assignmentId }) => !listedIds.has(assignmentId));
    }

    function isOutdated(assignment) {
      const savedAssignment = get().worksById[assignment.id]?.assignment;
      if (!savedAssignment) return isOpen(assignment) && !isExam(assignment);
      return replaceEqualDeep(savedAssignment, assignment) !== savedAssignment;
    }

    return {
      worksById: {},
      localAnswers: [],

      /** Call it after `progressStore` has loaded. The queue restores answers that the cache has lost. */
      async load() {
        const { works, localAnswers } = await cache.load();
        const worksById = Object.fromEntries(works.map((work) => [work.assignment.id, work]));
        const lastSequenceNumber = localAnswers.at(-1)?.sequenceNumber ?? 0;
        const restoredAnswers = progressStore
          .getState()
          .entries.filter(
            ({ attempt, sequenceNumber }) =>
              attempt.assignmentId && sequenceNumber > lastSequenceNumber,
          )
          .map((entry) => createLocalAnswer(entry, worksById));
        set({ worksById, localAnswers: [...localAnswers, ...restoredAnswers] });
      },

      addLocalAnswer(entry) {
        set({ localAnswers: [...get().localAnswers, createLocalAnswer(entry, get().worksById)] });
        cache.writeLocalAnswers(get().localAnswers);
      },

      /** A read that overlaps a start or a submit may hold the state from before it. */
      fetchWork(assignmentId) {
        const initialMutationCount = mutationCount;
        const isStale = () => mutationCount !== initialMutationCount;
        return requestWork(fetchStudentWork, assignmentId, isStale);
      },

      startExam: (assignmentId) => mutateWork(postStartAssignment, assignmentId),
      submitExam: (assignmentId) => mutateWork(postSubmitExam, assignmentId),

      /**
       * Downloads the open homework of the server's list and updates changed copies. Closed work
       * leaves the device's storage. A failed download is tried again with the next list.
       */
      async matchAssignments(assignments) {
        removeUnlistedWorks(assignments);
        for (const { id } of assignments.filter(isOutdated).slice(0, MAX_PREFETCH_COUNT)) {
          await get()
            .fetchWork(id)
            .catch(() => {});
        }
        const closedWorks = Object.values(get().worksById).filter(
          ({ assignment }) => !isOpen(assignment),
        );
        cache.removeWorks(closedWorks.map(({ assignment }) => assignment.id));
      },
    };
  });
}
