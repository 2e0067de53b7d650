import { useMutation } from '@tanstack/react-query';

import {
  deleteCurrentUser,
  fetchDataExport,
  patchCurrentUser,
  putPassword,
} from '@/services/userService';

import { useAccount } from './useAccount';
import { useAdapters } from './useAdapters';
import { useSession } from './useSession';

/** `sendRequest(apiClient, variables)` resolves to the updated user. */
function useUserMutation(sendRequest) {
  const { apiClient, queryClient } = useAccount();
  const updateUser = useSession((state) => state.updateUser);
  return useMutation({
    mutationFn: (variables) => sendRequest(apiClient, variables),
    onSuccess(user) {
      updateUser(user);
      // Leaderboards and classes show the name and school too.
      queryClient.invalidateQueries();
    },
  });
}

export function useUpdateProfile() {
  return useUserMutation(patchCurrentUser);
}

export function useChangePassword() {
  return useUserMutation(putPassword);
}

export function useExportData() {
  const { apiClient, student } = useAccount();
  const { sharing } = useAdapters();
  return useMutation({
    async mutationFn() {
      await student?.syncProgress();
      const text = JSON.stringify(await fetchDataExport(apiClient), null, 2);
      await sharing.shareTextFile({
        fileName: 'secantly-data.json',
        mimeType: 'application/json',
        text,
      });
    },
  });
}

/** Deletes the account on the server, then everything of it on the device, and signs out. */
export function useDeleteAccount() {
  const { apiClient, erase } = useAccount();
  return useMutation({
    mutationFn: (ownerProof) => deleteCurrentUser(apiClient, ownerProof),
    onSuccess: erase,
  });
}
