import { LEVEL_UP_POINTS, MASTERY_POINTS } from '@secantly/domain/rules/points.js';
import { format } from 'date-fns/format';
import { useState } from 'react';

import { AppText } from '@/Components/Common/AppText';
import { Badge } from '@/Components/Common/Badge';
import { ListCard } from '@/Components/Common/ListCard';
import { PressableArea } from '@/Components/Common/PressableArea';
import { Sheet } from '@/Components/Common/Sheet';
import { useAccount } from '@/hooks/useAccount';
import { formatTimeToReset } from '@/utils/formatRanking';

/** The time until the weekly reset. It opens a sheet that explains the ranking. */
export function ResetBadge({ resetsAt }) {
  const { getNow } = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  const label = formatTimeToReset(resetsAt, getNow());
  return (
    <>
      <PressableArea aria-label={`${label}. How ranking works`} onPress={() => setIsOpen(true)}>
        <Badge icon="time-outline" label={label} />
      </PressableArea>
      {isOpen && (
        <Sheet title="How ranking works" onClose={() => setIsOpen(false)}>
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
      )}
    </>
  );
}
