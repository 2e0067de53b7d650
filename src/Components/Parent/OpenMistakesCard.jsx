import { RETRIES_TO_CLEAR } from '@secantly/domain/rules/mistakes.js';

import { AppText } from '@/Components/Common/AppText';
import { Column } from '@/Components/Common/Stack';
import { formatRelativeDay } from '@/utils/formatDates';
import { formatCount } from '@/utils/formatText';

import { ExpandableCard } from './ExpandableCard';

export function OpenMistakesCard({ mistakes, now }) {
  const renderMistake = ({ conceptTitle, label, questionCount, lastMissedAt }) => (
    <Column key={`${conceptTitle} ${label}`} accessible>
      <AppText variant="bodyBold">{label ?? 'Not quite the right position'}</AppText>
      <AppText variant="secondary" color="textMuted">
        {`${conceptTitle} · ${formatCount(questionCount, 'question')} · missed ${formatRelativeDay(lastMissedAt, now)}`}
      </AppText>
    </Column>
  );
  return (
    <ExpandableCard
      title="Still working on"
      description={`Mistakes are part of learning. Each clears after ${RETRIES_TO_CLEAR} correct retries.`}
      items={mistakes}
      renderItem={renderMistake}
    />
  );
}
