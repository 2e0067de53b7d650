import { useMutation } from '@tanstack/react-query';

import { postQuestionReport } from '@/services/reportService';

import { useApiClient } from './useAccount';

export function useReportQuestion() {
  const apiClient = useApiClient();
  return useMutation({ mutationFn: (report) => postQuestionReport(apiClient, report) });
}
