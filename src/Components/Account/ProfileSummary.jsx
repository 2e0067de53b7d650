import { AppText } from '@/Components/Common/AppText';
import { Avatar } from '@/Components/Common/Avatar';
import { Card } from '@/Components/Common/Card';
import { Column, Row } from '@/Components/Common/Stack';
import { CURRICULUM_NAMES } from '@/constants/curricula';

const ADULT_ROLE_NAMES = { teacher: 'Teacher', parent: 'Parent' };

export function ProfileSummary({ user }) {
  const details = [user.schoolName, user.email].filter(Boolean);
  return (
    <Card>
      <Row gap="lg">
        <Avatar name={user.displayName} size={64} />
        <Column isFlexible accessible>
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
      </Row>
    </Card>
  );
}
