import { StyleSheet } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { Card } from '@/Components/Common/Card';
import { Icon } from '@/Components/Common/Icon';
import { Notice } from '@/Components/Common/Notice';
import { RequestErrorNotice } from '@/Components/Common/RequestErrorNotice';
import { Screen } from '@/Components/Common/Screen';
import { Row } from '@/Components/Common/Stack';
import { StatTiles } from '@/Components/Progress/StatTiles';
import { AssignmentHeader } from '@/Components/StudentWork/AssignmentHeader';
import { useNow } from '@/hooks/useServerTime';
import { useStartExam } from '@/hooks/useStudentWork';
import { formatDeadline } from '@/utils/formatDeadlines';
import { formatCount } from '@/utils/formatText';

const MS_PER_MINUTE = 60_000;

const INSTRUCTIONS = [
  { icon: 'timer-outline', text: 'The timer keeps running if you leave the app.' },
  { icon: 'swap-horizontal', text: 'Answer in any order, and change answers until you submit.' },
  { icon: 'wifi', text: 'Stay connected. Answers count once they reach us.' },
  { icon: 'paper-plane-outline', text: 'When time is up, your exam is submitted for you.' },
  { icon: 'bulb-outline', text: 'Your score and explanations appear when the exam closes.' },
];

export function ExamInstructions({ assignment }) {
  const { id, teacherName, questionCount, timeLimitMin, extraTimePercent, dueAt } = assignment;
  const now = useNow();
  const startExam = useStartExam(id);
  const minutesUntilDue = Math.floor((Date.parse(dueAt) - now) / MS_PER_MINUTE);

  const footer = (
    <>
      <RequestErrorNotice error={startExam.error} />
      <Button label="Start exam" isLoading={startExam.isPending} onPress={startExam.mutate} />
    </>
  );
  return (
    <Screen header={<AssignmentHeader assignment={assignment} />} footer={footer}>
      <StatTiles
        stats={[
          {
            tone: 'primary',
            value: Number(timeLimitMin.toFixed(1)),
            label: timeLimitMin === 1 ? 'minute' : 'minutes',
          },
          {
            tone: 'info',
            value: questionCount,
            label: questionCount === 1 ? 'question' : 'questions',
          },
        ]}
      />
      <AppText color="textMuted">{`Set by ${teacherName}. Finish ${formatDeadline(dueAt, now)} at the latest.`}</AppText>
      <Notice tone="success" icon="add-circle">
        {extraTimePercent > 0 && `This includes your ${extraTimePercent}% extra time.`}
      </Notice>
      <Notice tone="energy" icon="alarm">
        {minutesUntilDue < Math.floor(timeLimitMin) &&
          `The exam ends soon, so starting now gives you ${minutesUntilDue < 1 ? 'less than a minute' : formatCount(minutesUntilDue, 'minute')}.`}
      </Notice>
      <Card>
        <AppText variant="subheading" role="heading">
          Before you start
        </AppText>
        {INSTRUCTIONS.map(({ icon, text }) => (
          <Row key={icon}>
            <Icon name={icon} color="primaryText" />
            <AppText style={styles.instruction}>{text}</AppText>
          </Row>
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  instruction: { flex: 1 },
});
