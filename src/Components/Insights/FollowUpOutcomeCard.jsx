import { AppText } from '@/Components/Common/AppText';
import { Badge } from '@/Components/Common/Badge';
import { Card } from '@/Components/Common/Card';
import { Column, Row } from '@/Components/Common/Stack';
import { ProgressRing } from '@/Components/Progress/ProgressRing';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { formatResolvedCount } from './FollowUpCard';

export function FollowUpOutcomeCard({ followUp, isClosed }) {
  const { label, resolvedCount, persistingCount, pendingCount } = followUp;
  const studentCount = resolvedCount + persistingCount + pendingCount;
  const isLargeText = useIsLargeText();
  const share = resolvedCount / Math.max(studentCount, 1);
  const percentText = `${Math.round(100 * share)}%`;
  return (
    <Card borderColor="success">
      <Row gap="lg" wraps={isLargeText}>
        <ProgressRing share={share} color="success" size={72} strokeWidth={8} label={percentText}>
          <AppText variant="subheading" color="success" allowFontScaling={false}>
            {percentText}
          </AppText>
        </ProgressRing>
        <Column gap="xs" isFlexible={!isLargeText} style={isLargeText && { width: '100%' }}>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
          <AppText variant="subheading">{formatResolvedCount(resolvedCount, studentCount)}</AppText>
        </Column>
      </Row>
      {persistingCount + pendingCount > 0 && (
        <Row gap="sm" wraps>
          {persistingCount > 0 && (
            <Badge tone="danger" icon="repeat" label={`${persistingCount} made it again`} />
          )}
          {pendingCount > 0 && (
            <Badge
              icon="time-outline"
              label={`${pendingCount} ${isClosed ? 'didn’t finish' : 'still to finish'}`}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
