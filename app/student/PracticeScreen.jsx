import { useState } from 'react';

import { EmptyState } from '@/Components/Common/EmptyState';
import { ListCard } from '@/Components/Common/ListCard';
import { QueryState } from '@/Components/Common/LoadState';
import { ListScreen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { SearchField } from '@/Components/Common/SearchField';
import { TopicCard } from '@/Components/Practice/TopicCard';
import { useStartPractice } from '@/Components/Practice/useStartPractice';
import { LevelBadge } from '@/Components/Progress/LevelBadge';
import { SyncNotice } from '@/Components/Progress/SyncNotice';
import { useAccount } from '@/hooks/useAccount';
import { useStudentConcepts } from '@/hooks/useConcepts';
import { listTopics } from '@/utils/conceptSummaries';
import { matchesQuery } from '@/utils/formatText';

export function PracticeScreen({ navigation }) {
  const { refresh } = useAccount();
  const conceptsQuery = useStudentConcepts();
  const { startPractice, energySheet } = useStartPractice();
  const [searchText, setSearchText] = useState('');
  const concepts = conceptsQuery.data ?? [];
  const isSearching = searchText.trim() !== '';

  const renderTopic = ({ item: topic }) => (
    <TopicCard topic={topic} onPress={() => navigation.navigate('Topic', { topic: topic.title })} />
  );
  const renderConcept = ({ item: concept }) => (
    <ListCard
      title={concept.title}
      subtitle={concept.chapter}
      trailing={<LevelBadge level={concept.level} />}
      onPress={() => startPractice(concept)}
    />
  );
  const renderEmptyState = () =>
    isSearching ? (
      <EmptyState
        illustration="search"
        title="No concept found"
        message="Try a shorter word, or browse by topic."
        actionLabel="Clear search"
        onAction={() => setSearchText('')}
      />
    ) : (
      <EmptyState
        illustration="waiting"
        title="No topics yet"
        message="Your course’s questions are still being prepared."
        actionLabel="Check again"
        onAction={refresh}
      />
    );

  return (
    <ListScreen
      header={
        <>
          <ScreenHeader title="Practice" />
          <SyncNotice />
          <SearchField label="Search concepts" value={searchText} onChangeText={setSearchText} />
          {energySheet}
        </>
      }
      data={
        isSearching
          ? concepts.filter(({ title, chapter }) => matchesQuery(`${title} ${chapter}`, searchText))
          : listTopics(concepts)
      }
      keyExtractor={({ id, title }) => id ?? title}
      renderItem={isSearching ? renderConcept : renderTopic}
      ListEmptyComponent={<QueryState query={conceptsQuery}>{renderEmptyState}</QueryState>}
      onRefresh={refresh}
    />
  );
}
