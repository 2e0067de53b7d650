import { LEVEL_UP_POINTS, MASTERY_POINTS } from '@secantly/domain/rules/points.js';
import { format } from 'date-fns/format';

import { AppText } from '@/Components/Common/AppText';
import { ListCard } from '@/Components/Common/ListCard';
import { Sheet } from '@/Components/Common/Sheet';

export function RankingRulesSheet({ resetsAt, onClose }) {
  return (
    <Sheet title="How ranking works" onClose={onClose}>
      <ListCard
        icon="trending-up"
        tone="success"
        title={`${LEVEL_UP_POINTS} points a level`}
        subtitle={`And ${MASTERY_POINTS} more when you master a concept.`}
      />
      <ListCard
        icon="school"
        tone="info"
        title="Schools rank by average"
        subtitle="Everyone who answers a question that week counts."
      />
      <ListCard
        icon="time"
        tone="energy"
        title="A fresh start every week"
        subtitle={`Points reset on ${format(resetsAt, "EEEE 'at' HH:mm")}, your time.`}
      />
      <AppText variant="secondary" color="textMuted">
        Your school sees only your display name. You can leave the leaderboards in Profile.
      </AppText>
    </Sheet>
  );
}
