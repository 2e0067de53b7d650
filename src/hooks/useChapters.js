import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchChapterQuestions } from '@/services/contentService';
import { writeWithEviction } from '@/services/storage/chapterCache';
import { showErrorToast } from '@/utils/showToast';

import { useAccount } from './useAccount';
import { useAdapters } from './useAdapters';

const DOWNLOADS_KEY = ['downloads'];

function useInvalidateDownloads() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: DOWNLOADS_KEY });
}

/** Returns a chapter's questions from the device, downloading them when missing or outdated. */
export function useChapterContent(chapter) {
  const { apiClient, connectionStore, student } = useAccount();
  const { storage } = useAdapters();
  const invalidateDownloads = useInvalidateDownloads();

  async function downloadContent() {
    const content = await fetchChapterQuestions(apiClient, chapter.id);
    // Practice does not wait for the write, and goes on from memory if there is no room.
    writeWithEviction(storage, () => student.chapterCache.writeChapter(chapter, content))
      .catch(() => {})
      .then(invalidateDownloads);
    return content;
  }

  async function loadContent() {
    const cached = await student.chapterCache.readChapter(chapter.id);
    if (!cached) return downloadContent();
    const canUseCache =
      cached.revision === chapter.revision || !connectionStore.getState().isReachable;
    return canUseCache ? cached.content : downloadContent().catch(() => cached.content);
  }

  return useQuery({
    queryKey: ['chapter', chapter.id, chapter.revision],
    queryFn: loadContent,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useDownloadedChapters() {
  const { chapterCache } = useAccount().student;
  return useQuery({ queryKey: DOWNLOADS_KEY, queryFn: chapterCache.listChapters, staleTime: 0 });
}

/** A download by hand evicts nothing: it reports that there is no room. */
export function useDownloadChapter() {
  const { apiClient, student } = useAccount();
  return useMutation({
    mutationFn: async (chapter) =>
      student.chapterCache.writeChapter(
        chapter,
        await fetchChapterQuestions(apiClient, chapter.id),
      ),
    onError: showErrorToast,
    onSettled: useInvalidateDownloads(),
  });
}

export function useRemoveChapter() {
  const { chapterCache } = useAccount().student;
  return useMutation({
    mutationFn: chapterCache.removeChapter,
    onError: showErrorToast,
    onSettled: useInvalidateDownloads(),
  });
}
