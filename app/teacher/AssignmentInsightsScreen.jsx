import { useState } from 'react';

import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { EmptyState } from '@/Components/Common/EmptyState';
import { QueryState } from '@/Components/Common/LoadState';
import { ListScreen, Screen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { SegmentedControl } from '@/Components/Common/SegmentedControl';
import { Column } from '@/Components/Common/Stack';
import { CellSheet } from '@/Components/Insights/CellSheet';
import { CompletionCard } from '@/Components/Insights/CompletionCard';
import { FollowUpCard } from '@/Components/Insights/FollowUpCard';
import { FollowUpOutcomeCard } from '@/Components/Insights/FollowUpOutcomeCard';
import { HeatGrid } from '@/Components/Insights/HeatGrid';
import { HeatList } from '@/Components/Insights/HeatList';
import { InsightsHeader } from '@/Components/Insights/InsightsHeader';
import { QuestionResultCard } from '@/Components/Insights/QuestionResultCard';
import { StudentAnswersSheet } from '@/Components/Insights/StudentAnswersSheet';
import { sortByOutcome, StudentResultCard } from '@/Components/Insights/StudentResultCard';
import { useInsights } from '@/hooks/useInsights';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useAssignmentDetail } from '@/hooks/useTeacherAssignments';
import { formatCount } from '@/utils/formatText';
import { findFollowUpCell, findRowLabel, listGridBlocks } from '@/utils/heatGrid';

const SEGMENTS = [
  { value: 'misconceptions', label: 'Misconceptions' },
  { value: 'students', label: 'Students' },
  { value: 'questions', label: 'Questions' },
];
/** A block of the map has up to 36 cells, and two blocks fill a phone's screen. */
const BLOCKS_PER_BATCH = 2;
/** A poll can change every mounted row, so fewer stay mounted than the default 21 screens. */
const WINDOW_SCREEN_COUNT = 7;

export function AssignmentInsightsScreen({ navigation, route }) {
  const { assignmentId } = route.params;
  const insightsQuery = useInsights(assignmentId);
  const { data: detail } = useAssignmentDetail(assignmentId);
  const isLargeText = useIsLargeText();
  const [selectedSegment, setSelectedSegment] = useState(null);
  const [selectedCell, setSelectedCell] = useState(null);
  const [selectedStudent, setSelectedStudent] = useState(null);
  const insights = insightsQuery.data;

  if (!insights) {
    return (
      <Screen header={<ScreenHeader title="Insights" onBack={navigation.goBack} />}>
        <QueryState query={insightsQuery} />
      </Screen>
    );
  }

  const { assignment, completion, followUp, followUps } = insights;
  const segment = selectedSegment ?? (followUp ? 'students' : 'misconceptions');
  const followUpCell = segment === 'misconceptions' && findFollowUpCell(insights);
  const openQuestion = (questionId) =>
    navigation.navigate('AssignmentQuestions', { assignmentId, questionId });
  const openFollowUp = (id) => navigation.push('AssignmentInsights', { assignmentId: id });

  const HeatBlock = isLargeText ? HeatList : HeatGrid;
  const listPropsBySegment = {
    misconceptions: {
      data: listGridBlocks(insights),
      initialNumToRender: BLOCKS_PER_BATCH,
      maxToRenderPerBatch: BLOCKS_PER_BATCH,
      renderItem: ({ item, index }) => (
        <HeatBlock block={item} insights={insights} onCellPress={setSelectedCell}>
          {index === 0 && (
            <AppText variant="secondary" color="textMuted">
              Students per cell. Tap one to see who.
            </AppText>
          )}
        </HeatBlock>
      ),
    },
    students: {
      data: sortByOutcome(insights.students),
      renderItem: ({ item }) => (
        <StudentResultCard student={item} assignment={assignment} onSelect={setSelectedStudent} />
      ),
    },
    questions: {
      data: insights.questions,
      renderItem: ({ item }) => (
        <QuestionResultCard
          result={item}
          question={detail?.questions.find(({ id }) => id === item.id)}
          insights={insights}
          onPress={() => openQuestion(item.id)}
        />
      ),
    },
  };
  const emptyState =
    completion.total === 0 ? (
      <EmptyState
        illustration="waiting"
        title="Now invite your students"
        message="They see this work as soon as they join the class."
        actionLabel="Show the join code"
        onAction={() =>
          navigation.navigate('Class', { classId: assignment.classId }, { pop: true })
        }
      />
    ) : (
      <EmptyState
        illustration="search"
        title="No misconceptions so far"
        message="Each wrong answer appears here within seconds."
      />
    );

  return (
    <>
      <ListScreen
        header={<InsightsHeader query={insightsQuery} onBack={navigation.goBack} />}
        footer={
          followUpCell && (
            <Button
              label={
                isLargeText
                  ? 'Follow up'
                  : `Assign a follow-up to ${formatCount(followUpCell.studentCount, 'student')}`
              }
              onPress={() => setSelectedCell(followUpCell)}
            />
          )
        }
        ListHeaderComponent={
          <Column gap="md">
            {followUp && (
              <FollowUpOutcomeCard followUp={followUp} isClosed={assignment.state === 'closed'} />
            )}
            <CompletionCard query={insightsQuery} />
            {followUps.map((summary) => (
              <FollowUpCard
                key={summary.id}
                followUp={summary}
                onPress={() => openFollowUp(summary.id)}
              />
            ))}
            <SegmentedControl segments={SEGMENTS} value={segment} onChange={setSelectedSegment} />
          </Column>
        }
        {...listPropsBySegment[segment]}
        windowSize={WINDOW_SCREEN_COUNT}
        ListEmptyComponent={emptyState}
        onRefresh={insightsQuery.refetch}
      />
      {selectedCell && (
        <CellSheet
          assignmentId={assignmentId}
          cell={selectedCell}
          title={findRowLabel(insights, selectedCell.misconceptionId)}
          onOpenQuestion={openQuestion}
          onOpenFollowUp={openFollowUp}
          onClose={() => setSelectedCell(null)}
        />
      )}
      {selectedStudent && (
        <StudentAnswersSheet
          assignmentId={assignmentId}
          student={selectedStudent}
          onOpenQuestion={openQuestion}
          onClose={() => setSelectedStudent(null)}
        />
      )}
    </>
  );
}
