import { EmptyState } from '@/Components/Common/EmptyState';
import { QueryState } from '@/Components/Common/LoadState';
import { Screen } from '@/Components/Common/Screen';
import { ExamView } from '@/Components/Exam/ExamView';
import { AssignmentHeader } from '@/Components/StudentWork/AssignmentHeader';
import { HomeworkView } from '@/Components/StudentWork/HomeworkView';
import { useStudentWork } from '@/hooks/useStudentWork';
import { isExam } from '@/utils/studentWork';

export function AssignmentScreen({ route }) {
  const workQuery = useStudentWork(route.params.assignmentId);
  const work = workQuery.data;
  if (!work || work.assignment.questionCount === 0) {
    return (
      <Screen header={<AssignmentHeader assignment={work?.assignment} />}>
        <QueryState query={workQuery}>
          {() => (
            <EmptyState title="Nothing to answer" message="Its questions have been withdrawn." />
          )}
        </QueryState>
      </Screen>
    );
  }
  const WorkView = isExam(work.assignment) ? ExamView : HomeworkView;
  return <WorkView key={work.assignment.id} work={work} onRefresh={workQuery.refetch} />;
}
