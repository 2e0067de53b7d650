import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { deleteEnrollment, fetchJoinedClasses, postJoinClass } from '@/services/enrollmentService';

import { useAccount, useApiClient } from './useAccount';
import { STUDENT_ASSIGNMENTS_KEY } from './useStudentAssignments';

const JOINED_CLASSES_KEY = ['joinedClasses'];
const EXPLAINED_JOIN_ERROR_CODES = ['class_full', 'too_many_requests'];

function useInvalidateClasses() {
  const queryClient = useQueryClient();
  return () =>
    Promise.all(
      [JOINED_CLASSES_KEY, STUDENT_ASSIGNMENTS_KEY].map((queryKey) =>
        queryClient.invalidateQueries({ queryKey }),
      ),
    );
}

/** Every other 4xx is reported beside the code as "Code not found". */
function convertJoinError(error) {
  const isClientError = error.status >= 400 && error.status < 500;
  if (!isClientError || EXPLAINED_JOIN_ERROR_CODES.includes(error.code)) return error;
  return Object.assign(error, { code: 'class_code_not_found', field: 'code' });
}

export function useJoinedClasses() {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: JOINED_CLASSES_KEY,
    queryFn: async () => (await fetchJoinedClasses(apiClient)).classes,
    meta: { isPersisted: true },
  });
}

export function useJoinClass() {
  const apiClient = useApiClient();
  return useMutation({
    mutationFn: (fields) =>
      postJoinClass(apiClient, fields).catch((error) => Promise.reject(convertJoinError(error))),
    onSuccess: useInvalidateClasses(),
  });
}

/** Queued answers are sent first, because the server rejects them once the student has left. */
export function useLeaveClass() {
  const { apiClient, student } = useAccount();
  return useMutation({
    async mutationFn(classId) {
      await student.flushAttemptQueue();
      await deleteEnrollment(apiClient, classId);
    },
    onSuccess: useInvalidateClasses(),
  });
}
