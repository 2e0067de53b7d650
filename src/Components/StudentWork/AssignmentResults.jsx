import { useNavigation } from '@react-navigation/native';

import { Badge } from '@/Components/Common/Badge';
import { ListCard } from '@/Components/Common/ListCard';
import { Notice } from '@/Components/Common/Notice';
import { ListScreen } from '@/Components/Common/Screen';
import { SectionHeader } from '@/Components/Common/SectionHeader';
import { Column, Row } from '@/Components/Common/Stack';
import { StatTile } from '@/Components/Common/StatTile';
import { SyncNotice } from '@/Components/Progress/SyncNotice';
import { findMisconception } from '@/constants/misconceptions';
import { formatCount } from '@/utils/formatText';
import { formatScore, listReviewItems } from '@/utils/studentWork';

import { AssignmentHeader } from './AssignmentHeader';

/** Returns the `title`, `icon` and `tone` for a saved answer, which is undefined if none was given. */
export function describeOutcome(savedAnswer, misconceptions) {
  if (!savedAnswer) return { title: 'Not answered', icon: 'remove', tone: 'neutral' };
  if (savedAnswer.correct) return { title: 'Correct', icon: 'checkmark', tone: 'success' };
  const { label } = findMisconception(misconceptions, savedAnswer.misconceptionId);
  return { title: label, icon: 'close', tone: 'danger' };
}

function ResultsSummary({ work: { assignment, hiddenQuestionCount }, notice }) {
  const { submission } = assignment;
  return (
    <>
      <Row gap="sm">
        <StatTile tone="success" value={formatScore(assignment)} label="your score" />
        <StatTile tone="info" value={submission.answered} label="answered" />
      </Row>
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
