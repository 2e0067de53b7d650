import { useNavigation } from '@react-navigation/native';

import { Badge } from '@/Components/Common/Badge';
import { ListCard } from '@/Components/Common/ListCard';
import { Notice } from '@/Components/Common/Notice';
import { ListScreen } from '@/Components/Common/Screen';
import { SectionHeader } from '@/Components/Common/SectionHeader';
import { Column } from '@/Components/Common/Stack';
import { StatTiles } from '@/Components/Progress/StatTiles';
import { SyncNotice } from '@/Components/Progress/SyncNotice';
import { formatCount } from '@/utils/formatText';
import { formatScore, listReviewItems } from '@/utils/studentWork';

import { AssignmentHeader } from './AssignmentHeader';
import { describeOutcome } from './describeOutcome';

function ResultsSummary({ work: { assignment, hiddenQuestionCount }, notice }) {
  const { submission } = assignment;
  return (
    <>
      <StatTiles
        stats={[
          { tone: 'success', value: formatScore(assignment), label: 'your score' },
          { tone: 'info', value: submission.answered, label: 'answered' },
        ]}
      />
      <SyncNotice />
      <Notice tone="energy">{notice}</Notice>
      <Notice>
        {submission.lateCount > 0 &&
          `Your score leaves out ${formatCount(submission.lateCount, 'late answer')}.`}
      </Notice>
      <Notice icon="eye-off">
        {hiddenQuestionCount > 0 &&
          `You’ll see ${formatCount(hiddenQuestionCount, 'more question')} once your other exam closes.`}
      </Notice>
    </>
  );
}

/** The score of homework or a closed exam, and a row per question that opens its review. */
export function AssignmentResults({ work, notice, footer, onRefresh }) {
  const navigation = useNavigation();
  const { assignment, concepts, misconceptions } = work;
  const items = listReviewItems(work);

  const renderItem = ({ item: { question, number, savedAnswer } }) => (
    <ListCard
      {...describeOutcome(savedAnswer, misconceptions)}
      caption={`Question ${number}`}
      subtitle={concepts.find(({ id }) => id === question.conceptId)?.title}
      trailing={savedAnswer?.isLate ? <Badge tone="energy" label="Late" /> : undefined}
      onPress={() =>
        navigation.navigate('Review', { assignmentId: assignment.id, questionId: question.id })
      }
    />
  );
  return (
    <ListScreen
      header={<AssignmentHeader assignment={assignment} />}
      footer={footer}
      data={items}
      keyExtractor={({ question }) => question.id}
      renderItem={renderItem}
      ListHeaderComponent={
        <Column gap="md">
          <ResultsSummary work={work} notice={notice} />
          {items.length > 0 && <SectionHeader title="Review" />}
        </Column>
      }
      onRefresh={onRefresh}
    />
  );
}
