import { useQuery } from '@tanstack/react-query';

import {
  deleteClassStudent,
  fetchClass,
  fetchClasses,
  fetchClassQuestions,
  patchClass,
  patchClassStudent,
  postClass,
  postJoinCode,
} from '@/services/teacherClassService';

import { useApiClient } from './useAccount';
import {
  LIST_POLL_INTERVAL_MS,
  TEACHER_KEY,
  useFocusedQueryOptions,
  usePolledQueryOptions,
  useTeacherMutation,
} from './useTeacherQueries';

const splitClasses = ({ classes, usage }) => ({
  activeClasses: classes.filter(({ isArchived }) => !isArchived),
  archivedClasses: classes.filter(({ isArchived }) => isArchived),
  usage,
});

/** The data is `{ activeClasses, archivedClasses, usage }`. */
export function useClasses() {
  const apiClient = useApiClient();
  return useQuery({
    ...useFocusedQueryOptions(),
    queryKey: [TEACHER_KEY, 'classes'],
    queryFn: () => fetchClasses(apiClient),
    meta: { isPersisted: true },
    select: splitClasses,
  });
}

/** Polls, so that students appear on the roster as they enter the join code. */
export function useClass(classId) {
  const apiClient = useApiClient();
  return useQuery({
    ...usePolledQueryOptions(LIST_POLL_INTERVAL_MS),
    queryKey: [TEACHER_KEY, 'classes', classId],
    queryFn: () => fetchClass(apiClient, classId),
    meta: { isPersisted: true },
  });
}

export function useClassQuestions({ classId, conceptId, type }) {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: [TEACHER_KEY, 'questions', classId, conceptId, type],
    queryFn: () => fetchClassQuestions(apiClient, { classId, conceptId, type }),
  });
}

export const useCreateClass = () => useTeacherMutation(postClass);
export const useUpdateClass = () => useTeacherMutation(patchClass);
export const useReplaceJoinCode = () => useTeacherMutation(postJoinCode);
export const useUpdateExtraTime = () => useTeacherMutation(patchClassStudent);
export const useRemoveStudent = () => useTeacherMutation(deleteClassStudent);
