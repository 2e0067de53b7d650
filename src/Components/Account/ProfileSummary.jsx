import { AppText } from '@/Components/Common/AppText';
import { Avatar } from '@/Components/Common/Avatar';
import { Card } from '@/Components/Common/Card';
import { Column, Row } from '@/Components/Common/Stack';
import { CURRICULUM_NAMES } from '@/constants/curricula';
import { useIsLargeText } from '@/hooks/useIsLargeText';

const ADULT_ROLE_NAMES = { teacher: 'Teacher', parent: 'Parent' };
const MAX_INLINE_NAME_LENGTH = 24;

export function ProfileSummary({ user }) {
  const details = [user.schoolName, user.email].filter(Boolean);
  const isStacked = useIsLargeText() || user.displayName.length > MAX_INLINE_NAME_LENGTH;
  const Layout = isStacked ? Column : Row;
  return (
    <Card>
      <Layout gap="lg">
        <Avatar name={user.displayName} size={64} />
        <Column isFlexible={!isStacked} accessible>
          <AppText variant="caption" color="primaryText">
            {ADULT_ROLE_NAMES[user.role] ?? CURRICULUM_NAMES[user.curriculum]}
          </AppText>
          <AppText variant="heading">{user.displayName}</AppText>
          {details.map((detail) => (
            <AppText key={detail} variant="secondary" color="textMuted">
              {detail}
            </AppText>
          ))}
        </Column>
      </Layout>
    </Card>
  );
}
