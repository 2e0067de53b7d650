import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ConfirmSheet } from '@/Components/Common/ConfirmSheet';
import { IconButton } from '@/Components/Common/IconButton';
import { useDownloadChapter, useDownloadedChapters, useRemoveChapter } from '@/hooks/useChapters';
import { MIN_TARGET_SIZE } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

export function RemoveDownloadButton({ chapter, icon, color }) {
  const removal = useRemoveChapter();
  const [isConfirming, setIsConfirming] = useState(false);

  function removeChapter() {
    setIsConfirming(false);
    removal.mutate(chapter.id);
  }

  return (
    <>
      <IconButton
        icon={icon}
        color={color}
        label={`Remove the download of ${chapter.title}`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Remove this download?"
          message={`You’ll need a connection to open ${chapter.title} again. Your levels and mistakes stay.`}
          confirmLabel="Remove"
          onConfirm={removeChapter}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** Shows whether a chapter is on the phone, and downloads or removes it. */
export function DownloadButton({ chapter }) {
  const colors = useColors();
  const download = useDownloadChapter();
  const isDownloaded = useDownloadedChapters().data?.some(({ id }) => id === chapter.id);
  if (download.isPending)
    return (
      <ActivityIndicator color={colors.primary} aria-label="Downloading" style={styles.spinner} />
    );
  if (isDownloaded)
    return <RemoveDownloadButton chapter={chapter} icon="cloud-done" color="success" />;
  return (
    <IconButton
      icon="cloud-download-outline"
      label={`Download ${chapter.title}`}
      onPress={() => download.mutate(chapter)}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
});
