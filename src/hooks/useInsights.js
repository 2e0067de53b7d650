import { useMutation, useQuery } from '@tanstack/react-query';

import {
  fetchInsights,
  fetchInsightsCell,
  fetchResultsCsv,
  fetchStudentResults,
  postFollowUp,
} from '@/services/insightsService';

import { useApiClient } from './useAccount';
import { useAdapters } from './useAdapters';
import { TEACHER_KEY, usePolledQueryOptions, useTeacherMutation } from './useTeacherQueries';

export const INSIGHTS_POLL_INTERVAL_MS = 3000;
const INSIGHTS_KEY = [TEACHER_KEY, 'insights'];
const MAX_CACHED_INSIGHTS_COUNT = 10;
const MAX_FILE_NAME_LENGTH = 60;

function usePolledQuery(options) {
  return useQuery({ ...usePolledQueryOptions(INSIGHTS_POLL_INTERVAL_MS), ...options });
}

/** Bounds the cache that is persisted on the device, by removing the least recently fetched entries. */
function evictInsights(queryClient) {
  const queryCache = queryClient.getQueryCache();
  queryCache
    .findAll({ queryKey: INSIGHTS_KEY, type: 'inactive' })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(MAX_CACHED_INSIGHTS_COUNT)
    .forEach((query) => queryCache.remove(query));
}

export function useInsights(assignmentId) {
  const apiClient = useApiClient();
  return usePolledQuery({
    queryKey: [...INSIGHTS_KEY, assignmentId],
    queryFn: ({ client }) => {
      evictInsights(client);
      return fetchInsights(apiClient, assignmentId);
    },
    meta: { isPersisted: true },
  });
}

export function useInsightsCell(assignmentId, { conceptId, misconceptionId }) {
  const apiClient = useApiClient();
  return usePolledQuery({
    queryKey: [TEACHER_KEY, 'cell', assignmentId, conceptId, misconceptionId],
    queryFn: () => fetchInsightsCell(apiClient, { assignmentId, conceptId, misconceptionId }),
  });
}

export function useStudentResults(assignmentId, studentId) {
  const apiClient = useApiClient();
  return usePolledQuery({
    queryKey: [TEACHER_KEY, 'studentResults', assignmentId, studentId],
    queryFn: () => fetchStudentResults(apiClient, { assignmentId, studentId }),
  });
}

export const useCreateFollowUp = () => useTeacherMutation(postFollowUp);

function formatFileName(title) {
  const characters = [...title.replace(/[\s\\/:*?"<>|#%.]+/g, ' ').trim()];
  return `${characters.slice(0, MAX_FILE_NAME_LENGTH).join('') || 'Assignment'} results.csv`;
}

/** The mutation takes an assignment, and opens the share sheet with its results as CSV. */
export function useExportResults() {
  const apiClient = useApiClient();
  const { sharing } = useAdapters();
  return useMutation({
    mutationFn: async ({ id, title }) =>
      sharing.shareTextFile({
        fileName: formatFileName(title),
        mimeType: 'text/csv',
        text: await fetchResultsCsv(apiClient, id),
      }),
  });
}
