import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { fetchStudentAssignments } from '@/services/submissionService';
import { applyLocalAnswers } from '@/utils/studentWork';

import { useAccount } from './useAccount';

export const STUDENT_ASSIGNMENTS_KEY = ['studentAssignments'];

/** Lists the student's assignments, with the progress made on this device since the list came. */
export function useStudentAssignments({ refetchInterval } = {}) {
  const { apiClient, student } = useAccount();
  const { worksById, localAnswers } = useStore(student.workStore);

  async function loadAssignments() {
    const { assignments } = await fetchStudentAssignments(apiClient);
    student.workStore.getState().matchAssignments(assignments);
    return assignments;
  }

  const select = useCallback(
    (assignments) =>
      assignments.map((assignment) => {
        const work = worksById[assignment.id];
        return work ? applyLocalAnswers(work, localAnswers).assignment : assignment;
      }),
    [worksById, localAnswers],
  );

  return useQuery({
    queryKey: STUDENT_ASSIGNMENTS_KEY,
    queryFn: loadAssignments,
    meta: { isPersisted: true },
    refetchInterval,
    select,
  });
}
