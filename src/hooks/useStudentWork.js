import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { applyLocalAnswers, isExam, isOpen } from '@/utils/studentWork';

import { useAccount } from './useAccount';

/** An open exam is polled, because the teacher can close it or give extra time. */
const EXAM_POLL_INTERVAL_MS = 15_000;

/** Returns a query whose `data` is the device's copy of the work, which the request updates. */
export function useStudentWork(assignmentId) {
  const { workStore } = useAccount().student;
  const savedWork = useStore(workStore, ({ worksById }) => worksById[assignmentId]);
  const localAnswers = useStore(workStore, (state) => state.localAnswers);
  const data = useMemo(
    () => savedWork && applyLocalAnswers(savedWork, localAnswers),
    [savedWork, localAnswers],
  );
  const isOpenExam = Boolean(data) && isExam(data.assignment) && isOpen(data.assignment);

  const { error, isFetching, refetch } = useQuery({
    queryKey: ['studentWork', assignmentId],
    async queryFn() {
      await workStore.getState().fetchWork(assignmentId);
      return null;
    },
    refetchInterval: isOpenExam && EXAM_POLL_INTERVAL_MS,
    staleTime: 0,
    gcTime: 0,
  });
  // The store drops work that the server no longer lists, as when the student leaves the class.
  const missingError = data || isFetching ? null : { code: 'not_found' };
  return { data, error: error ?? missingError, isFetching, refetch };
}

/** An exam starts once the queue is empty, so that no backlog delays its answers. */
export function useStartExam(assignmentId) {
  const { flushAttemptQueue, workStore } = useAccount().student;
  return useMutation({
    async mutationFn() {
      await flushAttemptQueue();
      await workStore.getState().startExam(assignmentId);
    },
  });
}

/** Answers that arrive after the submission are not scored, so the queue is sent first. */
export function useSubmitExam(assignmentId) {
  const { flushAttemptQueue, workStore } = useAccount().student;
  return useMutation({
    async mutationFn() {
      await flushAttemptQueue();
      await workStore.getState().submitExam(assignmentId);
    },
  });
}
