import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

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
import { InsightsHeader } from '@/Components/Insights/InsightsHeader';
import { QuestionResultCard } from '@/Components/Insights/QuestionResultCard';
import { StudentAnswersSheet } from '@/Components/Insights/StudentAnswersSheet';
import { sortByOutcome, StudentResultCard } from '@/Components/Insights/StudentResultCard';
import { useInsights } from '@/hooks/useInsights';
import { useAssignmentDetail } from '@/hooks/useTeacherAssignments';
import { formatCount } from '@/utils/formatText';
import { findFollowUpCell, findRowLabel, listGridBlocks } from '@/utils/heatGrid';

const SEGMENTS = [
  { value: 'misconceptions', label: 'Misconceptions' },
  { value: 'students', label: 'Students' },
  { value: 'questions', label: 'Questions' },
];

export function AssignmentInsightsScreen({ navigation, route }) {
  const { assignmentId } = route.params;
  const insightsQuery = useInsights(assignmentId);
  const { data: detail } = useAssignmentDetail(assignmentId);
  // A sheet draws above every screen, so it is unmounted while another screen has focus.
  const isFocused = useIsFocused();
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

  const listPropsBySegment = {
    misconceptions: {
      data: listGridBlocks(insights),
      renderItem: ({ item, index }) => (
        <HeatGrid
          block={item}
          isFirst={index === 0}
          insights={insights}
          onCellPress={setSelectedCell}
        />
      ),
    },
    students: {
      data: sortByOutcome(insights.students),
      renderItem: ({ item }) => (
        <StudentResultCard
          student={item}
          questionCount={assignment.questionCount}
          onPress={() => setSelectedStudent(item)}
        />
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
              label={`Assign a follow-up to ${formatCount(followUpCell.studentCount, 'student')}`}
              onPress={() => setSelectedCell(followUpCell)}
            />
          )
        }
        ListHeaderComponent={
          <Column gap="md">
            {followUp && (
              <FollowUpOutcomeCard followUp={followUp} isClosed={assignment.state === 'closed'} />
            )}
            <CompletionCard insights={insights} />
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
        ListEmptyComponent={emptyState}
        onRefresh={insightsQuery.refetch}
      />
      {isFocused && selectedCell && (
        <CellSheet
          assignmentId={assignmentId}
          cell={selectedCell}
          title={findRowLabel(insights, selectedCell.misconceptionId)}
          onOpenQuestion={openQuestion}
          onOpenFollowUp={openFollowUp}
          onClose={() => setSelectedCell(null)}
        />
      )}
      {isFocused && selectedStudent && (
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
