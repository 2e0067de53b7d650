import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { fetchConcepts } from '@/services/contentService';
import { addConceptProgress } from '@/utils/conceptSummaries';

import { useApiClient } from './useAccount';
import { useProgress } from './useProgress';
import { useCurrentUser } from './useSession';

/** Lists the concepts of `curriculum` in teaching order. */
export function useConcepts(curriculum, { select } = {}) {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['concepts', curriculum],
    queryFn: async () => (await fetchConcepts(apiClient, curriculum)).concepts,
    meta: { isPersisted: true },
    select,
  });
}

/** Lists the concepts of the student's course, each with their level and streak. */
export function useStudentConcepts() {
  const conceptProgress = useProgress(({ progress }) => progress.concepts);
  const select = useCallback(
    (concepts) => addConceptProgress(concepts, conceptProgress),
    [conceptProgress],
  );
  return useConcepts(useCurrentUser().curriculum, { select });
}

/** Returns a function from a concept's id to its title, which suits a concept of another course too. */
export function useConceptTitles() {
  const { data: concepts } = useConcepts(useCurrentUser().curriculum);
  return (conceptId) =>
    concepts?.find(({ id }) => id === conceptId)?.title ?? 'From another course';
}
