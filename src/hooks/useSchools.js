import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import { fetchSchools, postSchool } from '@/services/schoolService';

import { useApiClient } from './useAccount';

export function useSchoolSearch(searchText) {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['schools', searchText],
    queryFn: async () => (await fetchSchools(apiClient, searchText)).schools,
    placeholderData: keepPreviousData,
  });
}

export function useAddSchool() {
  const apiClient = useApiClient();
  return useMutation({ mutationFn: (school) => postSchool(apiClient, school) });
}
