import { AppText } from '@/Components/Common/AppText';
import { Card } from '@/Components/Common/Card';
import { IconList } from '@/Components/Common/IconList';

export function BenefitsCard({ title, benefits }) {
  return (
    <Card backgroundColor="panelBackground" borderColor="panelBackground">
      {title && <AppText variant="subheading">{title}</AppText>}
      <IconList icon="checkmark-circle" color="success" items={benefits} />
    </Card>
  );
}
