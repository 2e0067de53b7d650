import { EmptyState } from '@/Components/Common/EmptyState';
import { ListCard } from '@/Components/Common/ListCard';
import { QueryState } from '@/Components/Common/LoadState';
import { ListScreen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { Row } from '@/Components/Common/Stack';
import { RemoveDownloadButton } from '@/Components/Practice/DownloadButton';
import { useDownloadedChapters } from '@/hooks/useChapters';
import { useIsLargeText } from '@/hooks/useIsLargeText';

const BYTES_PER_KILOBYTE = 1000;

function DownloadCard({ chapter }) {
  const isLargeText = useIsLargeText();
  const removeButton = <RemoveDownloadButton chapter={chapter} icon="trash-outline" />;
  return (
    <ListCard
      icon="cloud-done"
      tone="success"
      title={chapter.title}
      subtitle={`${Math.ceil(chapter.length / BYTES_PER_KILOBYTE)} kB`}
      trailing={!isLargeText && removeButton}
      footer={isLargeText && <Row>{removeButton}</Row>}
    />
  );
}

export function DownloadsScreen({ navigation }) {
  const downloadsQuery = useDownloadedChapters();
  const openPractice = () => navigation.popTo('Tabs', { screen: 'Practice' });
  return (
    <ListScreen
      header={<ScreenHeader title="Downloads" onBack={navigation.goBack} />}
      data={downloadsQuery.data}
      renderItem={({ item: chapter }) => <DownloadCard chapter={chapter} />}
      ListEmptyComponent={
        <QueryState query={downloadsQuery}>
          {() => (
            <EmptyState
              title="Nothing downloaded yet"
              message="Chapters you open are saved here, so they work without a connection."
              actionLabel="Go to Practice"
              onAction={openPractice}
            />
          )}
        </QueryState>
      }
    />
  );
}
