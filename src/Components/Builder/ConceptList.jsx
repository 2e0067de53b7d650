import { useState } from 'react';

import { AppText } from '@/Components/Common/AppText';
import { EmptyState } from '@/Components/Common/EmptyState';
import { ListCard } from '@/Components/Common/ListCard';
import { QueryState } from '@/Components/Common/LoadState';
import { ListScreen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { SearchField } from '@/Components/Common/SearchField';
import { Column } from '@/Components/Common/Stack';
import { getTopicAppearance } from '@/constants/topics';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useConcepts } from '@/hooks/useConcepts';
import { formatCount, matchesQuery } from '@/utils/formatText';
import { groupBy } from '@/utils/groupBy';

/**
 * A screen that finds a course's concepts by topic or by search.
 * @param {{ id: string, title: string }[]} [props.pinnedConcepts] listed above the topics
 */
export function ConceptList({
  title,
  curriculum,
  pinnedConcepts = [],
  renderConcept,
  footer,
  onBack,
}) {
  const conceptsQuery = useConcepts(curriculum);
  const [searchText, setSearchText] = useState('');
  const [topic, setTopic] = useState(null);
  const concepts = conceptsQuery.data ?? [];
  const isSearching = searchText.trim() !== '';
  const showsTopics = !isSearching && !topic;
  const visibleConcepts = concepts.filter((concept) =>
    isSearching
      ? matchesQuery(`${concept.title} ${concept.chapter}`, searchText)
      : concept.topic === topic,
  );
  const goBack = () => (topic ? setTopic(null) : onBack());
  useAndroidBack(true, goBack);

  const renderTopic = ({ item }) => (
    <ListCard
      {...getTopicAppearance(item.id)}
      title={item.id}
      subtitle={formatCount(item.conceptCount, 'concept')}
      onPress={() => setTopic(item.id)}
    />
  );
  const renderChapterConcept = ({ item, index }) => (
    <Column gap="sm">
      {item.chapterId !== visibleConcepts[index - 1]?.chapterId && (
        <AppText variant="caption" color="textMuted" role="heading">
          {item.chapter}
        </AppText>
      )}
      {renderConcept(item)}
    </Column>
  );
  const renderEmptyState = () => (
    <EmptyState
      illustration="search"
      title="No concept found"
      message={
        isSearching
          ? 'Try a shorter word, or browse by topic.'
          : 'This course’s questions are still being prepared.'
      }
      actionLabel="Clear search"
      onAction={isSearching ? () => setSearchText('') : undefined}
    />
  );
  const topics = groupBy(concepts, (concept) => concept.topic).map(([id, topicConcepts]) => ({
    id,
    conceptCount: topicConcepts.length,
  }));

  return (
    <ListScreen
      header={
        <>
          <ScreenHeader caption={isSearching ? null : topic} title={title} onBack={goBack} />
          <SearchField label="Search concepts" value={searchText} onChangeText={setSearchText} />
        </>
      }
      footer={footer}
      ListHeaderComponent={
        showsTopics && pinnedConcepts.length > 0 ? (
          <Column gap="md">{pinnedConcepts.map(renderConcept)}</Column>
        ) : null
      }
      data={showsTopics ? topics : visibleConcepts}
      renderItem={showsTopics ? renderTopic : renderChapterConcept}
      ListEmptyComponent={<QueryState query={conceptsQuery}>{renderEmptyState}</QueryState>}
    />
  );
}
