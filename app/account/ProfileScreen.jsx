import { SignOutButton } from '@/Components/Account/SignOutButton';
import { AppText } from '@/Components/Common/AppText';
import { Avatar } from '@/Components/Common/Avatar';
import { Card } from '@/Components/Common/Card';
import { ListCard } from '@/Components/Common/ListCard';
import { Screen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { Column, Row } from '@/Components/Common/Stack';
import { PlanCard } from '@/Components/Plans/PlanCard';
import { ClassSettings } from '@/Components/StudentWork/ClassSettings';
import { CURRICULUM_NAMES } from '@/constants/curricula';
import { useAccount } from '@/hooks/useAccount';
import { useCurrentUser } from '@/hooks/useSession';

export function ProfileScreen({ navigation }) {
  const user = useCurrentUser();
  const { refresh } = useAccount();
  const details = [user.email, CURRICULUM_NAMES[user.curriculum], user.schoolName].filter(Boolean);
  return (
    <Screen header={<ScreenHeader title="Profile" />} onRefresh={refresh}>
      <Card>
        <Row gap="lg">
          <Avatar name={user.displayName} size={64} />
          <Column isFlexible>
            <AppText variant="heading">{user.displayName}</AppText>
            {details.map((detail) => (
              <AppText key={detail} variant="secondary" color="textMuted">
                {detail}
              </AppText>
            ))}
          </Column>
        </Row>
      </Card>
      {user.role !== 'parent' && <PlanCard onPress={() => navigation.navigate('ManagePlan')} />}
      {user.role === 'student' && <ClassSettings />}
      {user.role === 'student' && (
        <ListCard
          icon="cloud-download"
          tone="info"
          title="Downloads"
          subtitle="Chapters that work offline"
          onPress={() => navigation.navigate('Downloads')}
        />
      )}
      <SignOutButton />
    </Screen>
  );
}
