import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import {
  closeAssignment,
  copyAssignment,
  deleteDraft,
  extendAssignment,
  fetchAssignment,
  fetchAssignments,
  patchAssignmentQuestion,
  publishDraft,
  saveDraft,
} from '@/services/teacherAssignmentService';

import { useApiClient } from './useAccount';
import {
  LIST_POLL_INTERVAL_MS,
  TEACHER_KEY,
  usePolledQueryOptions,
  useTeacherMutation,
} from './useTeacherQueries';

const mergePages = ({ pages }) => ({
  assignments: pages.flatMap(({ assignments }) => assignments),
  usage: pages[0].usage,
});

/** Lists the assignments of `classId`, or of every unarchived class. The data is `{ assignments, usage }`. */
export function useAssignmentList(classId) {
  const apiClient = useApiClient();
  return useInfiniteQuery({
    ...usePolledQueryOptions(LIST_POLL_INTERVAL_MS),
    queryKey: [TEACHER_KEY, 'assignments', { classId }],
    queryFn: ({ pageParam }) => fetchAssignments(apiClient, { classId, cursor: pageParam }),
    initialPageParam: 0,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    meta: { isPersisted: true },
    select: mergePages,
  });
}

export function useAssignmentDetail(assignmentId) {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: [TEACHER_KEY, 'assignment', assignmentId],
    queryFn: () => fetchAssignment(apiClient, assignmentId),
  });
}

/** The builder reads its initial values once, so a draft is not cached after the builder closes. */
export function useDraft(draftId) {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['draft', draftId],
    queryFn: () => fetchAssignment(apiClient, draftId),
    enabled: Boolean(draftId),
    gcTime: 0,
  });
}

export const useSaveDraft = () => useTeacherMutation(saveDraft);
export const usePublishDraft = () => useTeacherMutation(publishDraft);
export const useDeleteDraft = () => useTeacherMutation(deleteDraft);
export const useCopyAssignment = () => useTeacherMutation(copyAssignment);
export const useExtendAssignment = () => useTeacherMutation(extendAssignment);
export const useCloseAssignment = () => useTeacherMutation(closeAssignment);
export const useSetQuestionDropped = () => useTeacherMutation(patchAssignmentQuestion);
