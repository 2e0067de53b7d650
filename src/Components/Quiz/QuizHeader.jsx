import { AppText } from '@/Components/Common/AppText';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { Row } from '@/Components/Common/Stack';
import { EnergyBadge } from '@/Components/Progress/EnergyMeter';

/** `status` is a few words, such as "Level 3". The children, such as streak dots, follow it. */
export function QuizHeader({ title, status, onClose, action = <EnergyBadge />, children }) {
  return (
    <ScreenHeader title={title} onClose={onClose} action={action}>
      <Row gap="sm">
        <AppText variant="label" color="textMuted">
          {status}
        </AppText>
        {children}
      </Row>
    </ScreenHeader>
  );
}
