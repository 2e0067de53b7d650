import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { Card } from '@/Components/Common/Card';
import { Notice } from '@/Components/Common/Notice';
import { RequestErrorNotice } from '@/Components/Common/RequestErrorNotice';
import { Column } from '@/Components/Common/Stack';
import { useAccount } from '@/hooks/useAccount';
import { formatDeadline } from '@/utils/formatDeadlines';
import { formatCount } from '@/utils/formatText';
import { getErrorMessage } from '@/utils/getErrorMessage';

/** Says what a follow-up would assign, or why there can be none. */
export function FollowUpOffer({ offer, mutation, onAssign, onChangeDueAt }) {
  const { getNow } = useAccount();
  const { blocker, questionCount, studentCount, dueAt } = offer;
  if (blocker) return <Notice>{getErrorMessage({ code: blocker })}</Notice>;
  return (
    <Card backgroundColor="panelBackground">
      <Column gap="xs">
        <AppText variant="subheading">Follow up</AppText>
        <AppText variant="secondary">
          {`${formatCount(questionCount, 'question')} on this misconception, unseen ones first, for these students only. Due ${formatDeadline(dueAt, getNow())}.`}
        </AppText>
      </Column>
      <RequestErrorNotice error={mutation.error} />
      <Column>
        <Button
          label={`Assign to ${formatCount(studentCount, 'student')}`}
          isLoading={mutation.isPending}
          onPress={onAssign}
        />
        <Button label="Change due date" variant="link" onPress={onChangeDueAt} />
      </Column>
    </Card>
  );
}
